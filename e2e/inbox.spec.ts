import {
  expect,
  inboxRow,
  inboxRows,
  markAll,
  openInbox,
  setVisible,
  stopUndoClock,
  swipeByMouse,
  swipeByTouch,
  test,
} from './support';

const SENT = {timeout: 15_000};
const button = (page, name) => page.getByRole('button', {name, exact: true});
const seed = (world, count, fields = {}) =>
  Array.from(
    {length: count},
    (_, i) =>
      world.notify('ana', {
        title: `Thread ${i + 1}`,
        at: world.clock.ago(`${i + 1}m`),
        ...fields,
      }).id,
  );

for (const [by, swipe, way] of [
  ['touch', swipeByTouch, 'left'],
  ['mouse', swipeByMouse, 'right'],
] as const) {
  test(`acceptance 2: a swipe by ${by} marks one of three read`, async ({
    page,
    github,
  }) => {
    const [first, second, third] = seed(github.world, 3);
    await openInbox(page, github, 3);

    const {x} = await inboxRow(page, second).boundingBox();
    await swipe(inboxRow(page, second), way, 0.1);
    await expect
      .poll(async () => (await inboxRow(page, second).boundingBox()).x)
      .toBe(x);
    await expect(inboxRows(page)).toHaveCount(3);

    await swipe(inboxRow(page, second), way);
    await expect(inboxRow(page, second)).toBeHidden();
    await expect(page.getByTestId('unread-count')).toHaveText('2');
    await expect(page.getByTestId('timeline')).toBeHidden();
    await expect
      .poll(() => github.world.unreadIds('ana'), SENT)
      .toEqual([first, third]);

    await button(page, 'Refresh').click();
    await page.reload();
    await expect(inboxRows(page)).toHaveCount(2);
    await expect(inboxRow(page, second)).toBeHidden();
  });
}

test('acceptance 3: mark all reaches inbox zero', async ({page, github}) => {
  seed(github.world, 5);
  await openInbox(page, github, 5);
  await markAll(page, 'Mark 5 as read?');
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await expect(page.getByTestId('inbox-list').locator('canvas')).toBeVisible();
  await expect(page.getByTestId('unread-count')).toHaveText('0');
  await expect.poll(() => github.world.unreadIds('ana'), SENT).toEqual([]);
  expect(github.requests.find({method: 'PUT'})).toHaveLength(1);
});

test('inbox zero shows a still picture if its player cannot be fetched', async ({
  page,
  github,
}) => {
  await page.route('**/lottiePlayer-*', route => route.abort());
  seed(github.world, 1);
  await openInbox(page, github, 1);
  await markAll(page);
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await expect(
    page.getByTestId('inbox-list').locator('[aria-hidden]').last(),
  ).toHaveCSS('font-family', 'ionicons');
});

test('acceptance 4: an offline swipe is sent on reconnecting', async ({
  page,
  github,
  context,
}) => {
  const [first, second] = seed(github.world, 2);
  await openInbox(page, github, 2);
  await context.setOffline(true);
  await swipeByTouch(inboxRow(page, first));
  await expect(inboxRow(page, first)).toBeHidden();
  await expect(page.getByTestId('offline-banner')).toContainText(
    '1 change will be sent',
  );
  await expect(button(page, 'Undo')).toBeHidden(SENT);
  expect(github.world.unreadIds('ana')).toEqual([first, second]);

  await context.setOffline(false);
  await expect
    .poll(() => github.world.unreadIds('ana'), SENT)
    .toEqual([second]);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test('Undo takes back the last swipe and names it, then the one before', async ({
  page,
  github,
}) => {
  const ids = seed(github.world, 4);
  await openInbox(page, github, 4);
  await stopUndoClock(page);
  await swipeByTouch(inboxRow(page, ids[0]));
  await expect(inboxRow(page, ids[0])).toBeHidden();
  await swipeByTouch(inboxRow(page, ids[2]), 'right');
  for (const title of ['Thread 3', 'Thread 1']) {
    await expect(page.getByText(`“${title}”`, {exact: true})).toBeVisible();
    await button(page, 'Undo').click();
    await expect(page.getByText(`Undone: “${title}”`)).toBeVisible();
  }

  await expect(inboxRows(page)).toHaveCount(4);
  const boxes = await Promise.all(
    ids.map(id => inboxRow(page, id).boundingBox()),
  );
  expect(new Set(boxes.map(box => box.x)).size).toBe(1);
  expect(boxes.map(box => box.y)).toEqual(
    boxes.map(box => box.y).sort((a, b) => a - b),
  );
  // A later clear is sent, so the undone ones would have been by then.
  await swipeByTouch(inboxRow(page, ids[3]));
  await expect(button(page, 'Undo')).toBeVisible();
  await setVisible(page, false);
  await expect
    .poll(() => github.world.unreadIds('ana'), SENT)
    .toEqual(ids.slice(0, 3));
});

test('leaving the app sends at once, and a kill loses nothing', async ({
  page,
  github,
}) => {
  const [first, second, third] = seed(github.world, 3);
  await openInbox(page, github, 3);
  await swipeByTouch(inboxRow(page, first));
  await expect(button(page, 'Undo')).toBeVisible();
  await setVisible(page, false);
  await expect
    .poll(() => github.world.unreadIds('ana'), {timeout: 3000})
    .toEqual([second, third]);

  await setVisible(page, true);
  await swipeByTouch(inboxRow(page, second));
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect(inboxRows(page)).toHaveCount(1);
  await expect.poll(() => github.world.unreadIds('ana'), SENT).toEqual([third]);
});

test('a refused swipe brings the row back with a toast', async ({
  page,
  github,
}) => {
  const [id] = seed(github.world, 2);
  github.faults.on({method: 'PATCH'}, 403);
  await openInbox(page, github, 2);
  await swipeByTouch(inboxRow(page, id));
  await expect(page.getByText(/Could not mark as read/)).toBeVisible(SENT);
  await page.reload();
  await expect(page.getByText(/Could not mark as read/)).toBeVisible();
  await expect(inboxRow(page, id)).toBeVisible();
});

test('details fill in without moving a row', async ({page, github}) => {
  const {world, faults} = github;
  const pull = world.addPull('harbor/engine', {
    checks: [{name: 'unit', state: 'FAILURE'}],
  });
  world.addComment(pull, {
    author: 'ines',
    body: '**Ready** for `review`\n\nMore',
  });
  const [older] = seed(world, 1, {repo: 'harbor/engine'});
  const {id} = world.notify('ana', {topic: pull});
  const held = faults.hold({operation: 'RowDetails'});
  await openInbox(page, github, 2);
  const before = await inboxRow(page, older).boundingBox();
  held.release();

  await expect(inboxRow(page, id)).toContainText('ines Ready for review');
  await expect(inboxRow(page, id)).toHaveAccessibleName(
    /Open pull request.*Checks fail/,
  );
  expect(await inboxRow(page, older).boundingBox()).toEqual(before);
});

test('three taps sweep what is finished, and nothing else', async ({
  page,
  github,
}) => {
  const {world} = github;
  const open = seed(world, 2, {repo: 'harbor/engine'});
  for (const repo of ['harbor/engine', 'lantern/docs', 'lantern/docs']) {
    const topic = world.addPull(repo);
    world.merge(topic);
    world.notify('ana', {topic, at: world.clock.ago('9m')});
  }
  await openInbox(page, github, 5);
  await button(page, 'Finished 3').click();
  await markAll(page, 'Mark 3 finished as read?');
  await expect.poll(() => world.unreadIds('ana'), SENT).toEqual(open);
  expect(
    github.requests.find({
      method: 'PUT',
      path: '/repos/lantern/docs/notifications',
    }),
  ).toHaveLength(1);
  await button(page, 'Show the other 2').click();
  await expect(inboxRows(page)).toHaveCount(2);
});

test('a card header clears its repository, with undo', async ({
  page,
  github,
}) => {
  seed(github.world, 3, {repo: 'harbor/engine'});
  const others = seed(github.world, 1, {repo: 'lantern/docs'});
  await openInbox(page, github, 4);
  await button(page, 'Clear harbor/engine').click();
  await expect(inboxRows(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(inboxRows(page)).toHaveCount(4);
  await button(page, 'Clear harbor/engine').click();
  await expect.poll(() => github.world.unreadIds('ana'), SENT).toEqual(others);
});

test('a long press offers done and mute, and only mute needs a connection', async ({
  page,
  github,
  context,
}) => {
  const [done, muted, kept] = seed(github.world, 3);
  await openInbox(page, github, 3);
  for (const [id, name] of [
    [done, 'Done'],
    [muted, 'Mute'],
  ]) {
    await inboxRow(page, id).click({delay: 700});
    await button(page, name).click();
    await expect(button(page, 'Undo')).toBeVisible();
  }
  await expect.poll(() => github.world.unreadIds('ana'), SENT).toEqual([kept]);
  expect(github.world.notification(done)).toMatchObject({
    isDone: true,
    isMuted: false,
  });
  expect(github.world.notification(muted)).toMatchObject({
    isDone: false,
    isMuted: true,
  });

  await context.setOffline(true);
  await inboxRow(page, kept).click({delay: 700});
  await expect(button(page, 'Done')).toBeEnabled();
  await expect(button(page, 'Mute')).toBeDisabled();
  await expect(button(page, 'Mark read')).toBeEnabled();
});

test('an arrival waits below the rows being swiped, then takes its place', async ({
  page,
  github,
}) => {
  const [first, second] = seed(github.world, 3, {repo: 'harbor/engine'});
  await openInbox(page, github, 3);
  await swipeByTouch(inboxRow(page, first));
  await expect(inboxRow(page, first)).toBeHidden();
  const {y} = await inboxRow(page, second).boundingBox();

  const {id} = github.world.notify('ana', {repo: 'harbor/engine'});
  await setVisible(page, false);
  await setVisible(page, true);
  await expect(inboxRow(page, id)).toBeVisible();
  expect((await inboxRow(page, second).boundingBox()).y).toBe(y);
  await expect
    .poll(async () => (await inboxRow(page, id).boundingBox())?.y, SENT)
    .toBe(y);
});

test('a discussion with no address opens a search on GitHub and is marked read', async ({
  page,
  github,
  context,
}) => {
  const {id} = github.world.notify('ana', {
    type: 'Discussion',
    path: null,
    title: 'Ideas',
    repo: 'lantern/docs',
  });
  await openInbox(page, github, 1);
  const opened = context.waitForEvent('page');
  await inboxRow(page, id).click();
  await expect(await opened).toHaveURL(
    /lantern\/docs\/discussions\?discussions_q=%22Ideas%22/,
  );
  await expect.poll(() => github.world.unreadIds('ana'), SENT).toEqual([]);
});

test('an inbox that has never had a notification says why that may be', async ({
  page,
  github,
}) => {
  await openInbox(page, github, 0);
  await expect(
    page.getByText(/web notifications.*restricts apps/),
  ).toBeVisible();
});

test('a realistic inbox of 300 goes to zero, and the host agrees', async ({
  page,
  github,
}) => {
  test.setTimeout(180_000);
  const {world} = github;
  world.populate('ana', 300);
  await openInbox(page, github, 300);
  expect(await inboxRows(page).count()).toBeLessThan(30);
  for (let left = 299; left > 296; left--) {
    await swipeByTouch(inboxRows(page).first());
    await expect(page.getByTestId('unread-count')).toHaveText(String(left));
  }
  for (const filter of [/^Finished [1-9]/, /^Bots [1-9]/, /^All [1-9]/]) {
    await page.getByRole('button', {name: filter}).click();
    await markAll(page);
  }
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await expect
    .poll(() => world.unreadIds('ana'), {timeout: 60_000})
    .toEqual([]);
  await page.reload();
  await expect(page.getByText('Inbox zero')).toBeVisible();
  expect(github.requests.maxInFlight).toBeLessThanOrEqual(8);
});

test.describe('in the demo', () => {
  test.use({demo: true});

  test('a swipe reaches the host', async ({page}) => {
    await page.goto('/');
    await button(page, 'Sign in').click();
    await expect(page.getByTestId('unread-count')).toHaveText('42', SENT);
    const marked = page.waitForResponse(
      reply => reply.request().method() === 'PATCH',
    );
    await swipeByTouch(inboxRows(page).first());
    expect((await marked).status()).toBe(205);
    await expect(page.getByTestId('unread-count')).toHaveText('41');
  });
});
