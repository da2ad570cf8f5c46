import {addMorning} from 'test/morning';

import {
  expect,
  inboxRow,
  inboxRows,
  markAll,
  openInbox,
  setVisible,
  signIn,
  swipeByTouch,
  test,
} from './support';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const count = page => page.getByTestId('unread-count');
const longPress = control => control.click({delay: 700});

function seedIssue(world, title: string, fields = {}) {
  const at = world.clock.ago('1h');
  const topic = world.addIssue('harbor/engine', {
    title,
    body: `About ${title}`,
    at,
  });
  return world.notify('ana', {topic, at, ...fields}).id;
}

test('three taps leave what is for me, and the rest can be found and put back offline', async ({
  page,
  github,
  context,
}) => {
  addMorning(github.world);
  await openInbox(page, github, 300);
  await button(page, 'Everything else 286').click();
  await markAll(page, 'The 14 for you stay, and so does anything newer.');
  await expect(count(page)).toHaveText('14');
  await expect(inboxRows(page).first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: 'Sending to GitHub'}),
  ).toBeVisible({timeout: 20_000});

  await button(page, 'Recently cleared').click();
  await expect(page.getByText(/· Everything else, 286$/)).toBeVisible();
  await context.setOffline(true);
  await page
    .getByLabel('Search titles and repositories')
    .fill(' NIGHTLY fix-111 ');
  await button(page, 'Put back Nightly failed on fix-111').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'For me 15').click();
  await context.setOffline(false);
  await page.reload();
  await expect(count(page)).toHaveText('15');
  await inboxRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(inboxRows(page).filter({hasText: 'fix-111'})).toContainText(
      'Put back',
      {timeout: 500},
    );
  }).toPass();
});

test("a thread's Actions put it back, snooze it and mark it done", async ({
  page,
  github,
}) => {
  const id = seedIssue(github.world, 'Crash');
  await openInbox(page, github, 1);
  async function act(name: string) {
    await button(page, 'Actions').click();
    await button(page, name).click();
  }
  await inboxRow(page, id).click();
  await expect.poll(() => github.world.unreadIds('ana')).toEqual([]);
  await act('Put back');
  await button(page, 'Back').click();
  await inboxRow(page, id).click();

  await act('Snooze');
  await button(page, 'Tomorrow').click();
  await button(page, 'Back').click();
  await expect(count(page)).toHaveText('0');
  await button(page, 'Snoozed 1').click();
  await expect(inboxRow(page, id)).toContainText(/Until \w+ 9:00/);
  await inboxRow(page, id).click();
  await act('Done');
  await setVisible(page, false);
  await expect.poll(() => github.world.notification(id).isDone).toBe(true);
});

test('a thread opened from Recently cleared has no Next', async ({
  page,
  github,
}) => {
  const cleared = seedIssue(github.world, 'Cleared');
  seedIssue(github.world, 'Unread');
  await openInbox(page, github, 2);
  await swipeByTouch(inboxRow(page, cleared));
  await button(page, 'Recently cleared').click();
  await button(page, /^Cleared, /).click();
  await expect(button(page, 'Write a comment')).toBeVisible();
  await expect(button(page, /^Next/)).toBeHidden();
});

test('Snoozed is in sight after a restart, and nothing under it sweeps', async ({
  page,
  github,
}) => {
  const snoozed = ['One', 'Two'].map(title => seedIssue(github.world, title));
  seedIssue(github.world, 'Unread');
  await openInbox(page, github, 3);
  for (const id of snoozed) {
    await longPress(inboxRow(page, id));
    await button(page, 'Snooze').click();
    await button(page, 'Next week').click();
  }
  await button(page, 'Snoozed 2').click();
  await expect(button(page, 'harbor/engine, 2 snoozed')).toBeVisible();
  await expect(button(page, /^(Clear harbor|Mark all)/)).toHaveCount(0);
  await inboxRows(page).first().click();
  await button(page, 'Next · 1').click();
  await button(page, 'Next').click();
  await expect(button(page, 'Back')).toBeHidden();
  await page.reload();
  await expect(button(page, 'Snoozed 2')).toBeInViewport({ratio: 1});
  expect(github.world.unreadIds('ana')).toHaveLength(3);
});

test("a card's menu adds a rule that Settings removes, and unwatches", async ({
  page,
  github,
}) => {
  const {world} = github;
  seedIssue(world, 'Noise');
  const mine = seedIssue(world, 'Mine', {reason: 'mention'});
  await openInbox(page, github, 2);
  await expect(inboxRows(page).first()).toContainText('About');
  await longPress(button(page, 'Fold harbor/engine'));
  await button(page, 'Always clear these').click();
  await expect(inboxRows(page)).toHaveText([/Mine/]);
  await longPress(button(page, 'harbor/engine, 1 unread'));
  await button(page, 'Unwatch').click();
  await expect(
    page.getByText('You no longer watch harbor/engine'),
  ).toBeVisible();
  expect(world.addRepo('harbor/engine').unwatchedBy).toEqual(['ana']);

  await page.getByRole('tab', {name: 'Settings'}).click();
  await button(page, 'Snoozes until tomorrow').click();
  await button(
    page,
    'Remove rule: Clear everything that is not for you in harbor/engine',
  ).click();
  await expect(page.getByText(/^None yet/)).toBeVisible();
  await page.getByRole('tab', {name: 'Inbox'}).click();
  await swipeByTouch(inboxRow(page, mine), 'right');
  await expect(button(page, 'Snoozed 1')).toBeVisible();
});

test("a repository's header sticks, folds, and says what its tick cleared", async ({
  page,
  github,
}) => {
  for (let i = 0; i < 30; i++)
    seedIssue(github.world, `Thread ${i}`, i < 2 ? {reason: 'assign'} : {});
  await openInbox(page, github, 30);
  const fold = button(page, 'Fold harbor/engine');
  await expect(fold).toHaveCount(1);
  await inboxRows(page).first().hover();
  await page.mouse.wheel(0, 1600);
  await expect(page.getByText('Thread 0', {exact: true})).not.toBeInViewport();
  await expect(fold.last()).toBeInViewport();
  await fold.last().click();
  await expect(inboxRows(page)).toHaveCount(0);
  await expect(button(page, 'Unfold harbor/engine')).toHaveCount(1);
  await button(page, 'Clear harbor/engine').click();
  await expect(page.getByText('30 in harbor/engine, 2 for you')).toBeVisible();
});

test('Next ends after one pass though no thread can load', async ({
  page,
  github,
}) => {
  ['One', 'Two'].forEach(title => seedIssue(github.world, title));
  github.faults.on('/graphql', 500);
  await openInbox(page, github, 2);
  await inboxRows(page).first().click();
  await button(page, 'Next · 1').click();
  await button(page, 'Next').click();
  await expect(inboxRows(page).first()).toBeInViewport();
  await expect(button(page, 'Back')).toBeHidden();
  await expect(count(page)).toHaveText('2');
});

test("the account switcher shows each account's unread count", async ({
  page,
  github,
}) => {
  github.world.populate('ana', 3);
  github.world.populate('ben', 7);
  await openInbox(page, github, 3);
  await page.getByRole('button', {name: /^Switch account/}).click();
  await button(page, 'Add account').click();
  await signIn(page, github.world.addToken('ben'));
  await expect(count(page)).toHaveText('7');
  github.world.notify('ana');
  await page.reload();
  await page.getByRole('button', {name: /^Switch account/}).click();
  await expect(page.getByRole('radio')).toHaveText([
    /ana4 unread/,
    /ben7 unread/,
  ]);
});
