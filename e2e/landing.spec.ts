import {expect, signIn, test} from './support';
import {seedReviewedPull, watchDivider} from './support/landing';

const AT_REST = {inset: 0, moved: 0};
const inList = (page, text) =>
  page.getByTestId('timeline').getByText(text, {exact: true});
const rowOf = (page, id) => page.getByTestId(`inbox-row-${id}`);

async function goBack(page) {
  await page.getByRole('button', {name: 'Back'}).last().click();
  await expect(page.getByTestId('timeline')).toHaveCount(0);
}

function seedIssue(world, comments: number, fields = {}) {
  const at = world.clock.ago('2d');
  const topic = world.addIssue('harbor/engine', {number: 1, at, ...fields});
  for (let n = 0; n < comments; n++)
    world.addComment(topic, {at, body: `Comment ${n}`});
  return topic;
}

test('a link lands on its comment, and an added comment comes into view', async ({
  page,
  github: {world},
}) => {
  const long = world.addIssue('harbor/engine', {number: 1});
  const comments = Array.from({length: 200}, (_, n) =>
    world.addComment(long, {body: `Comment ${n}`}),
  );
  const url = `{{web}}/harbor/engine/issues/1#issuecomment-${comments[90]!.databaseId}`;
  const topic = world.addIssue('harbor/engine', {body: `[Earlier](${url})`});
  const {id} = world.notify('ana', {topic});
  await signIn(page, world.addToken('ana'));
  await page.getByTestId(`inbox-row-${id}`).click();
  await page.getByRole('link', {name: 'Earlier'}).click();
  const inThread = text =>
    page.getByTestId('timeline').last().getByText(text, {exact: true});
  await expect(inThread('Comment 90')).toBeInViewport();
  await expect(inThread('Comment 88')).not.toBeInViewport();

  await page.getByRole('button', {name: 'Write a comment'}).last().click();
  await page.getByRole('textbox', {name: 'Comment'}).fill('My answer');
  await page.getByRole('button', {name: 'Send'}).click();
  await expect(inThread('My answer')).toBeInViewport();
});

test('the divider is drawn at the top and never moves, on a slow phone with late pictures', async ({
  page,
  context,
  github: {world},
}) => {
  const ids = [0, 1, 8, 11].map(variant => seedReviewedPull(world, variant).id);
  await page.route('**/images/*', route =>
    setTimeout(() => route.continue().catch(() => {}), 300),
  );
  await signIn(page, world.addToken('ana'));
  const cdp = await context.newCDPSession(page);
  await cdp.send('Emulation.setCPUThrottlingRate', {rate: 4});
  for (const id of ids) {
    expect(await watchDivider(page, () => rowOf(page, id).click())).toEqual(
      AT_REST,
    );
    await expect(inList(page, '13 new')).toBeInViewport();
    await goBack(page);
  }
});

test('old replies are folded, and once the user scrolls the list is theirs', async ({
  page,
  github: {world},
}) => {
  const {id} = seedReviewedPull(world, 8);
  await signIn(page, world.addToken('ana'));
  await watchDivider(page, () => rowOf(page, id).click(), 1);
  await expect(inList(page, '3 earlier replies')).toBeInViewport();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -1200);
  const jump = page.getByRole('button', {name: 'Jump to 13 new'});
  await expect(jump).toBeVisible();
  await expect(inList(page, '13 new')).not.toBeInViewport();
  await jump.click();
  await expect(inList(page, '13 new')).toBeInViewport();
  expect(await watchDivider(page, async () => {})).toEqual(AT_REST);
});

test('one scroll to the very end lets go of the divider', async ({
  page,
  github: {world},
}) => {
  const {id} = seedReviewedPull(world, 11);
  await signIn(page, world.addToken('ana'));
  await watchDivider(page, () => rowOf(page, id).click(), 20);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  const last = page.getByTestId('timeline').getByText(/added the “label 9”/);
  await expect(last).toBeInViewport();
  // The list lays out again, which would undo the scroll if it were still held.
  await page.setViewportSize({width: 390, height: 880});
  const {inset} = await watchDivider(page, async () => {}, 20);
  expect(inset).toBeGreaterThan(100);
});

test('a thread read here before lands on its new comment, past an outdated copy', async ({
  page,
  github: {world, faults},
}) => {
  world.inbox.lastReadShare = 0;
  const {id} = world.notify('ana', {topic: seedIssue(world, 30)});
  await signIn(page, world.addToken('ana'));
  await rowOf(page, id).click();
  await expect.poll(() => world.unreadIds('ana')).toEqual([]);
  await goBack(page);

  faults.on({operation: 'Thread'}, 'drop');
  world.bump(id, {body: 'The new one'});
  await page.reload();
  await expect(rowOf(page, id)).toBeVisible();
  await rowOf(page, id).click();
  await expect(inList(page, 'Comment 29')).toBeInViewport();

  faults.clear();
  const retry = page.getByTestId('thread-banner').getByRole('button');
  expect(await watchDivider(page, () => retry.click())).toEqual(AT_REST);
  await expect(inList(page, '1 new')).toBeInViewport();
  await expect(inList(page, 'The new one')).toBeInViewport();
});

test('an outdated copy moves to the new comment when that arrives 2.5 seconds later', async ({
  page,
  github: {world, faults},
}) => {
  const {id} = world.notify('ana', {topic: seedIssue(world, 30)});
  await signIn(page, world.addToken('ana'));
  await rowOf(page, id).click();
  await expect.poll(() => world.unreadIds('ana')).toEqual([]);
  await goBack(page);

  world.bump(id, {body: 'The new one'});
  faults.latency = 2500;
  await page.reload();
  await rowOf(page, id).click();
  await expect(page.getByTestId('thread-banner')).toContainText('Updating…');
  await expect(inList(page, 'Comment 29')).toBeInViewport();
  expect(await watchDivider(page, async () => {})).toEqual(AT_REST);
  await expect(inList(page, 'The new one')).toBeInViewport();
});

test("a link into the same thread's gap scrolls there, and opens no second copy", async ({
  page,
  github: {world},
}) => {
  const topic = seedIssue(world, 200);
  const url = `{{web}}/harbor/engine/issues/1#issuecomment-${topic.timeline[70].databaseId}`;
  world.addComment(topic, {body: `[As I said](${url})`});
  const {id} = world.notify('ana', {topic, lastReadAt: world.clock.ago('1d')});
  await signIn(page, world.addToken('ana'));
  await rowOf(page, id).click();
  await page.getByRole('link', {name: 'As I said'}).click();
  await expect(inList(page, 'Comment 70')).toBeInViewport();
  await expect(inList(page, 'Comment 69')).not.toBeInViewport();
  await expect(page.getByTestId('timeline')).toHaveCount(1);
  await page.getByRole('button', {name: 'Jump to 1 new'}).click();
  await page.getByRole('link', {name: 'As I said'}).click();
  await expect(inList(page, 'Comment 70')).toBeInViewport();
});

test('a picture that failed offline loads when the connection returns', async ({
  page,
  context,
  github: {world},
}) => {
  const topic = seedIssue(world, 0, {body: '![Trace]({{web}}/images/a.png)'});
  const {id} = world.notify('ana', {topic});
  const prefetched = page.waitForResponse(response =>
    /query Thread\b/.test(response.request().postData() ?? ''),
  );
  await signIn(page, world.addToken('ana'));
  await (await prefetched).finished();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await rowOf(page, id).click();
  await expect(page.getByText(/Could not load|Tap to load/)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByTestId('image').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});
