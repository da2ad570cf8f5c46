import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {expect, signIn, test} from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const choice = (page: Page, name: string) =>
  page.getByRole('checkbox', {name, exact: true});
const sheet = (page: Page) => page.getByRole('dialog');
const names = (items: any[]) =>
  items.map(one => one.login ?? one.slug ?? one.name);

/** Signs `ana` in with one pull request by `bo` in her inbox. */
async function start(page: Page, {world}, seed = {}, repoSeed = {}) {
  const repo = world.addRepo('harbor/engine', repoSeed);
  const pull = world.addPull(repo, {
    number: 7,
    title: 'Retry uploads',
    author: 'bo',
    ...seed,
  });
  const {id} = world.notify('ana', {topic: pull});
  await signIn(page, world.addToken('ana'));
  return {repo, pull, open: () => page.getByTestId(`inbox-row-${id}`).click()};
}

async function act(page: Page, name: string) {
  await button(page, 'Actions').click();
  await sheet(page).getByRole('button', {name, exact: true}).click();
}

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(sheet(page)).toHaveCount(0);
}

async function expectAccessible(page: Page) {
  const axe = new AxeBuilder({page}).include('[role=dialog]');
  expect(
    (await axe.withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);
}

test('acceptance 6: an own comment is edited, marked as edited, and deleted', async ({
  page,
  github,
}) => {
  const {pull, open} = await start(page, github);
  const comment = github.world.addComment(pull, {author: 'ana', body: 'Frist'});
  const timeline = page.getByTestId('timeline');
  await open();
  await button(page, "Menu for bo's comment").click();
  await expect(button(page, 'Share link')).toBeVisible();
  await expect(button(page, 'Edit').or(button(page, 'Delete'))).toHaveCount(0);
  await button(page, 'Dismiss').click();

  await button(page, "Menu for ana's comment").click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Comment'}).fill('First');
  await page.getByRole('button', {name: /^(Save|Send)$/}).click();
  await expect(timeline.getByText(/edited/)).toBeVisible();
  expect(comment.body).toBe('First');

  await timeline.getByText('First', {exact: true}).last().click({delay: 700});
  await button(page, 'Delete').click();
  await expect(button(page, 'Cancel')).toBeVisible();
  expect(pull.timeline).toContain(comment);
  await button(page, 'Delete comment').click();
  await expect(page.getByText('Comment deleted')).toBeVisible();
  await expect(timeline.getByText('First', {exact: true})).toHaveCount(0);
  expect(pull.timeline).not.toContain(comment);
});

test('acceptance 7: a tap toggles the default reaction', async ({
  page,
  github,
}) => {
  const {pull, open} = await start(page, github);
  const comment = github.world.addComment(pull, {
    author: 'cy',
    body: 'Nice',
    reactions: {HEART: ['bo']},
  });
  const hearts = () =>
    comment.reactions.map(({content, user}) => `${content} ${user.login}`);
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('radio', {name: 'Heart'}).click();
  await page.getByRole('tab', {name: /Inbox/}).click();
  await open();
  await expect(button(page, 'Heart 1')).toBeVisible();

  await button(page, 'React').last().click();
  await expect(button(page, 'Heart 2')).toHaveAttribute('aria-pressed', 'true');
  await expect.poll(hearts).toEqual(['HEART bo', 'HEART ana']);
  await button(page, 'React').last().click();
  await expect(button(page, 'Heart 1')).toHaveAttribute(
    'aria-pressed',
    'false',
  );
  await expect.poll(hearts).toEqual(['HEART bo']);
});

test('a long press offers all eight reactions, and a refused one is rolled back', async ({
  page,
  github,
}) => {
  const {pull, open} = await start(page, github);
  await open();
  await button(page, 'React').click({delay: 700});
  await expect(sheet(page).getByRole('checkbox')).toHaveCount(8);
  await choice(page, 'Rocket').click();
  await expect.poll(() => pull.reactions).toMatchObject([{content: 'ROCKET'}]);

  github.faults.once(
    {operation: 'RemoveReaction'},
    {status: 403, message: 'Blocked'},
  );
  await button(page, 'Rocket 1').click();
  await expect(
    page.getByText('Could not react. No permission: Blocked'),
  ).toBeVisible();
  await expect(button(page, 'Rocket 1')).toBeVisible();
  expect(pull.reactions).toHaveLength(1);
});

test('acceptance 8: a squash merge shows as merged, and hides Merge', async ({
  page,
  github,
}) => {
  const {pull, open} = await start(
    page,
    github,
    {},
    {mergeMethods: ['MERGE', 'SQUASH']},
  );
  await open();
  await act(page, 'Merge');
  await expect(sheet(page).getByRole('radio')).toHaveCount(2);
  await page.getByRole('radio', {name: 'Squash'}).click();
  await expect(page.getByLabel('Commit title')).toHaveValue(
    'Retry uploads (#7)',
  );
  await expectAccessible(page);
  await page.getByLabel('Commit title').fill(' Retry once ');
  await button(page, 'Confirm merge').dblclick();

  await expect(page.getByTestId('thread-state')).toHaveText(/merged/i);
  expect(pull.mergedWith).toEqual({method: 'SQUASH', title: 'Retry once'});
  expect(github.requests.find({method: 'PUT'})).toMatchObject([
    {body: {sha: pull.headRefOid}},
  ]);
  await button(page, 'Actions').click();
  await expect(button(page, 'Lock conversation')).toBeVisible();
  await expect(button(page, 'Merge')).toHaveCount(0);
});

test('the Merge sheet waits for GitHub, and never merges a commit unseen', async ({
  page,
  github,
}) => {
  const {pull, open} = await start(page, github);
  await open();
  await expect(page.getByTestId('timeline')).toBeVisible();
  pull.unknownReads = 1;
  await act(page, 'Merge');
  await expect(sheet(page)).toContainText('still working out');
  await page.getByLabel('Commit title').fill('Mine');
  github.world.push(pull, 'One more');
  await button(page, 'Confirm merge').click();
  await expect(sheet(page)).toContainText('Head branch was modified');
  await expect(button(page, 'Confirm merge')).toBeDisabled();
  await expect(page.getByLabel('Commit title')).toHaveValue('Mine');
  expect(pull.state).toBe('OPEN');
});

test('the label picker pages, searches, and keeps a change made meanwhile', async ({
  page,
  github,
}) => {
  const {repo, pull, open} = await start(page, github, {labels: ['bug']});
  for (let n = 100; n < 160; n++) github.world.addLabel(repo, `area ${n}`);
  const late = github.world.addLabel(repo, 'late');
  await open();
  await act(page, 'Labels');
  await expect(button(page, 'Save')).toBeDisabled();
  await choice(page, 'bug').click();
  await expectAccessible(page);
  await page.getByTestId('choices').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(choice(page, 'area 159')).toBeInViewport({timeout: 300});
  }).toPass();
  await choice(page, 'area 159').click();
  await page.getByLabel('Search labels').fill(' AREA 120 ');
  await expect(sheet(page).getByRole('checkbox')).toHaveCount(1);
  await choice(page, 'area 120').click();
  pull.labels.push(late);
  await save(page);

  expect(names(pull.labels)).toEqual(['late', 'area 159', 'area 120']);
  await button(page, 'Actions').click();
  await expect(button(page, 'Labels')).toContainText(
    'late, area 159, area 120',
  );
});

test('assignees, reviewers and the milestone are set', async ({
  page,
  github,
}) => {
  const {world} = github;
  const {repo, pull, open} = await start(page, github, {
    reviewers: ['cy'],
    milestone: 'v1',
  });
  world.addTeam('harbor/core');
  world.addMilestone(repo, 'v2');
  await open();
  await act(page, 'Assignees');
  await page.getByLabel('Search people').fill('@Bo');
  await expect(sheet(page).getByRole('checkbox')).toHaveCount(1);
  await choice(page, 'bo').click();
  await save(page);
  expect(names(pull.assignees)).toEqual(['bo']);

  await act(page, 'Reviewers');
  await choice(page, 'harbor/core').click();
  await expect(choice(page, 'bo')).toHaveCount(0);
  await choice(page, 'cy').click();
  await choice(page, 'ana').click();
  await save(page);
  expect(names(pull.reviewers)).toEqual(['ana', 'core']);

  await act(page, 'Milestone');
  await page.getByRole('radio', {name: 'v2'}).click();
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(1);
  await save(page);
  expect(pull.milestone.title).toBe('v2');
});

test('a thread is closed, reopened and locked, but only bookmarked offline', async ({
  page,
  context,
  github,
}) => {
  const {pull, open} = await start(page, github);
  const state = page.getByTestId('thread-state');
  await open();
  await act(page, 'Close pull request');
  await expect(state).toHaveText('Closed');
  expect(pull.state).toBe('CLOSED');
  await act(page, 'Reopen pull request');
  await expect(state).toHaveText('Open');
  await act(page, 'Lock conversation');
  await expect(sheet(page)).toHaveCount(0);
  expect(pull).toMatchObject({state: 'OPEN', locked: true});

  await context.setOffline(true);
  await expect(button(page, 'React')).toBeDisabled();
  await act(page, 'Bookmark');
  await button(page, 'Actions').click();
  await expect(button(page, 'Remove bookmark')).toBeEnabled();
  for (const name of ['Merge', 'Labels', 'Unlock conversation']) {
    await expect(button(page, name)).toBeDisabled();
  }
});

test('a read-only account is offered no change', async ({page, github}) => {
  const {open} = await start(page, github, {}, {permission: 'READ'});
  await open();
  await button(page, 'Actions').click();
  await expect(
    sheet(page).getByRole('button').filter({hasText: /\w/}),
  ).toHaveText([
    /Put back/,
    /Snooze/,
    /Done/,
    /Mute/,
    /Review/,
    /Bookmark/,
    /Share/,
    /Open on GitHub/,
  ]);
});
