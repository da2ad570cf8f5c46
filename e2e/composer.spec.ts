import type {Page} from '@playwright/test';

import type {startStandIn} from 'standin/index';

import {expect, signIn, test} from './support';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const field = (page: Page) => page.getByRole('textbox', {name: 'Comment'});

async function signInWithIssue(page: Page, {world}: StandIn) {
  const repo = world.addRepo('harbor/engine');
  world.addIssue(repo, {number: 12, title: 'Crash on start'});
  world.addIssue(repo, {number: 21, title: 'Slow uploads'});
  const issue = world.addIssue(repo, {number: 30, title: 'Plan the release'});
  const {id} = world.notify('ana', {topic: issue});
  await signIn(page, world.addToken('ana'));
  return {repo, issue, id, row: page.getByTestId(`inbox-row-${id}`)};
}

async function openComposer(page: Page, github: StandIn) {
  const seeded = await signInWithIssue(page, github);
  await seeded.row.click();
  await button(page, 'Write a comment').click();
  await expect(field(page)).toBeFocused();
  return seeded;
}

test('acceptance 5: a comment is sent and appears with bold text', async ({
  page,
  github,
}) => {
  const {issue} = await openComposer(page, github);
  await page.keyboard.type('**hi**');
  await button(page, 'Preview').click();
  await expect(page.getByTestId('preview')).toHaveText('hi');
  await button(page, 'Send').dblclick();
  await expect(
    page.getByTestId('timeline').getByText('hi', {exact: true}).last(),
  ).toHaveCSS('font-weight', /600|700/);
  await expect(button(page, 'Write a comment')).toBeVisible();
  expect(issue.timeline).toMatchObject([
    {body: '**hi**', author: {login: 'ana'}},
  ]);
});

test('acceptance 9: typing #1 offers #12, and choosing it inserts it', async ({
  page,
  github,
}) => {
  const {issue} = await openComposer(page, github);
  await page.keyboard.type('See #1');
  await expect(page.getByTestId('suggestions').getByRole('button')).toHaveCount(
    1,
  );
  await button(page, '#12 Crash on start').click();
  await expect(field(page)).toHaveValue('See #12 ');
  await page.keyboard.type('and #UPLO');
  await button(page, '#21 Slow uploads').click();
  await button(page, 'Send').click();
  await expect
    .poll(() => issue.timeline)
    .toMatchObject([{body: 'See #12 and #21'}]);
});

test('acceptance 10: a new issue needs a title, and opens once sent', async ({
  page,
  github,
}) => {
  const {repo} = await signInWithIssue(page, github);
  await page
    .getByRole('button', {name: 'harbor/engine, 1 unread'})
    .first()
    .click();
  await button(page, 'New issue').click();
  await page.getByRole('textbox', {name: 'Description'}).fill('It stops.');
  await expect(button(page, 'Send')).toBeDisabled();
  await page.getByRole('textbox', {name: 'Title'}).fill(' Upload stalls ');
  await button(page, 'Send').click();
  await expect(page.getByTestId('timeline')).toContainText('It stops.');
  await expect(
    page.getByRole('heading', {name: 'Upload stalls'}),
  ).toBeVisible();
  expect(repo.topics.get(31)).toMatchObject({
    title: 'Upload stalls',
    body: 'It stops.',
  });
});

test('a draft survives a reload straight after the last key', async ({
  page,
  github,
}) => {
  const {id, row} = await openComposer(page, github);
  await page.keyboard.type('Half a thought');
  await page.reload();
  github.world.bump(id);
  await page.reload();
  await row.click();
  await button(page, 'Continue your draft').click();
  await page.keyboard.type(', and the rest');
  await expect(field(page)).toHaveValue('Half a thought, and the rest');
});

test('shortcuts act on the selection and keep the cursor in the text', async ({
  page,
  github,
}) => {
  await openComposer(page, github);
  await page.keyboard.type('make it so');
  await page.keyboard.press('Shift+ArrowLeft');
  await page.keyboard.press('Shift+ArrowLeft');
  await button(page, 'Bold').click();
  await button(page, 'Link').click();
  await page.keyboard.type('https://a.example');
  await button(page, 'List').click();
  await page.keyboard.type('/b');
  await expect(field(page)).toHaveValue(
    '- make it **[so](https://a.example/b)**',
  );
});

test('Bold ends at a second tap, and Preview keeps the cursor', async ({
  page,
  github,
}) => {
  await openComposer(page, github);
  await button(page, 'Bold').click();
  await page.keyboard.type('strong');
  await button(page, 'Bold').click();
  await page.keyboard.type(' plain');
  for (let left = 0; left < 5; left++) await page.keyboard.press('ArrowLeft');
  await button(page, 'Preview').click();
  await button(page, 'Write').click();
  await expect(field(page)).toBeFocused();
  await page.keyboard.type('and ');
  await expect(field(page)).toHaveValue('**strong** and plain');
});

test('a late answer never fills the list for a newer term', async ({
  page,
  github,
}) => {
  await openComposer(page, github);
  const {reached, release} = github.faults.hold({
    operation: 'TitledReferences',
  });
  await page.keyboard.type('#crash');
  await reached;
  await field(page).fill('#slow');
  const answered = page.waitForResponse(
    async reply =>
      (await reply.text()).includes('"pulls"') &&
      (await reply.text()).includes('Crash'),
  );
  release();
  await answered;
  await expect(page.getByTestId('suggestions').getByRole('button')).toHaveText([
    /Slow uploads/,
  ]);
});
