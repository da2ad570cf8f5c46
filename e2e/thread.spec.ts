import {expect, signIn, test} from './support';

const REPO = 'harbor/engine';

/** An issue with a comment a minute; the last `unread` of them are unread. */
function seedIssue({world}, comments, unread?) {
  const ago = minutes => world.clock.ago(`${minutes}m`);
  const topic = world.addIssue(REPO, {
    title: 'Crash on start',
    body: 'The opening post',
    at: ago(comments + 9),
  });
  for (let n = 1; n <= comments; n++) {
    const at = ago(comments + 1 - n);
    world.addComment(topic, {author: 'mira', body: `Comment ${n}`, at});
  }
  const lastReadAt = unread && topic.timeline.at(-unread - 1).createdAt;
  return {topic, id: world.notify('ana', {topic, lastReadAt}).id};
}

async function open(page, {world}, id) {
  await signIn(page, world.addToken('ana'));
  await page.getByTestId(`inbox-row-${id}`).click();
}

/** Unlike its notification, a link fetches only a long thread's newest items. */
async function openFromLink(page, {world}, {number}) {
  const topic = world.addIssue(REPO, {body: `See #${number}`});
  await open(page, {world}, world.notify('ana', {topic}).id);
  await page.getByRole('link', {name: `#${number}`}).click();
}

const text = (page, words) =>
  page.getByTestId('timeline').getByText(words, {exact: true});
const button = (page, name) => page.getByRole('button', {name});
const topOf = async locator => (await locator.boundingBox())?.y;

test('opens at the first unread item, pages back, and mounts few rows', async ({
  page,
  github,
}) => {
  const {id} = seedIssue(github, 2000, 250);
  await open(page, github, id);
  await expect(text(page, '250 new')).toBeInViewport();
  await expect(text(page, 'Comment 1751')).toBeInViewport();
  await expect(text(page, 'Comment 1749')).not.toBeInViewport();
  expect(await text(page, /^Comment \d+$/).count()).toBeLessThan(40);
  await expect.poll(() => github.world.unreadIds('ana')).toEqual([]);
});

test('the gap is counted, and loads from either end without moving the text', async ({
  page,
  github,
}) => {
  await openFromLink(page, github, seedIssue(github, 300).topic);
  await expect(text(page, '260 more items here')).toBeInViewport();
  const opening = await topOf(text(page, 'The opening post'));
  await button(page, 'Show oldest').click();
  await expect(text(page, 'Comment 1')).toBeInViewport();
  expect(await topOf(text(page, 'The opening post'))).toBeCloseTo(opening, -1);
});

test('the tail holds still when the items before it load', async ({
  page,
  github,
}) => {
  await openFromLink(page, github, seedIssue(github, 300).topic);
  const tail = text(page, 'Comment 261');
  await expect(tail).toBeInViewport();
  const top = await topOf(tail);
  await button(page, 'Show newest').click();
  await expect(text(page, 'Comment 260')).toBeInViewport();
  await expect.poll(() => topOf(tail)).toBeCloseTo(top, -1);
});

test('a review shows its threads, and an old one with a new reply counts as new', async ({
  page,
  github,
}) => {
  const {world} = github;
  const ago = span => world.clock.ago(span);
  const topic = world.addPull(REPO, {
    at: ago('9h'),
    checks: [
      {name: 'lint', state: 'SUCCESS'},
      {name: 'test', state: 'FAILURE'},
    ],
  });
  world.addReview(topic, {
    state: 'CHANGES_REQUESTED',
    at: ago('5h'),
    threads: [
      {path: 'a.ts', body: 'Settled point', isResolved: true},
      {path: 'b.ts', body: 'Open point', isResolved: true},
    ],
  });
  world.addReply(topic.reviewThreads[1], {body: 'Late answer', at: ago('1h')});
  await open(
    page,
    github,
    world.notify('ana', {topic, lastReadAt: ago('2h')}).id,
  );

  await expect(text(page, '1 new')).toBeInViewport();
  await expect(
    page.getByTestId('diff-line').filter({hasText: 'after'}),
  ).toBeInViewport();
  await expect(text(page, 'Late answer')).toBeInViewport();
  await expect(text(page, 'Settled point')).toHaveCount(0);
  await button(page, 'Resolved thread on a.ts, line 1').click();
  await expect(text(page, 'Settled point')).toBeVisible();

  await button(page, 'Checks fail').last().click();
  await expect(page.getByRole('dialog').getByText(/^CI \//)).toHaveText([
    /test/,
    /lint/,
  ]);
});

test('an older copy is readable offline after a restart, and marks nothing', async ({
  page,
  github,
  context,
}) => {
  const {world, faults} = github;
  const {id} = seedIssue(github, 2);
  await open(page, github, id);
  await expect(text(page, 'Comment 2')).toBeVisible();
  await expect.poll(() => world.unreadIds('ana')).toEqual([]);

  faults.on({operation: 'Thread'}, 'drop');
  world.bump(id, {body: 'Unseen'});
  await page.reload();
  const row = page.getByTestId(`inbox-row-${id}`);
  await expect(row).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await row.click();
  await expect(text(page, 'Comment 2')).toBeVisible();
  await expect(page.getByTestId('thread-banner')).toContainText('stays unread');
  expect(world.unreadIds('ana')).toEqual([id]);

  faults.clear();
  await context.setOffline(false);
  await expect(text(page, 'Unseen')).toBeVisible();
  await expect.poll(() => world.unreadIds('ana')).toEqual([]);
});

for (const [fault, message] of [
  [{graphqlError: 'NOT_FOUND'}, 'Not found or no access'],
  ['hang', 'The request timed out.'],
] as const) {
  test(`"${message}" leaves the notification unread, and Retry loads it`, async ({
    page,
    github,
  }) => {
    const {id} = seedIssue(github, 1);
    github.faults.on({operation: 'Thread'}, fault);
    await open(page, github, id);
    await expect(page.getByText(message).last()).toBeVisible({timeout: 20_000});
    await expect(button(page, 'Next')).toBeVisible();
    expect(github.world.unreadIds('ana')).toEqual([id]);
    github.faults.clear();
    await button(page, 'Retry').last().click();
    await expect(text(page, 'Comment 1')).toBeVisible();
  });
}

test('a bubble keeps its padding in a discussion that takes no replies', async ({
  page,
  github,
}) => {
  const {world} = github;
  world.addRepo(REPO, {permission: 'READ'});
  const subject = world.addDiscussion(REPO, {body: 'How?', locked: true});
  world.addDiscussionComment(subject, {body: 'Like so'});
  await open(page, github, world.notify('ana', {subject}).id);
  const spaceBelow = words =>
    text(page, words).evaluate(
      line =>
        line.closest('[tabindex="-1"]').getBoundingClientRect().bottom -
        line.getBoundingClientRect().bottom,
    );
  expect(await spaceBelow('How?')).toBe(12);
  expect(await spaceBelow('Like so')).toBe(12);
});
