import {expect, signIn, test} from './support';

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
