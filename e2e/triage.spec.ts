import {expect, inboxRow, inboxRows, openInbox, test} from './support';

const SENT = {timeout: 15_000};
const next = page => page.getByRole('button', {name: /^Next/});

function seedIssue(world, body: string, minutes: number, fields = {}) {
  const at = world.clock.ago(`${minutes}m`);
  const topic = world.addIssue('harbor/engine', {body, at});
  return world.notify('ana', {topic, at, ...fields}).id;
}

test('Next goes through every unread row and ends on Inbox zero', async ({
  page,
  github,
}) => {
  const {world} = github;
  seedIssue(world, 'First body', 1);
  const second = seedIssue(world, 'Second body', 2);
  world.notify('ana', {
    type: 'RepositoryAdvisory',
    at: world.clock.ago('3m'),
  });
  const subject = world.addRelease(undefined, {body: 'Release notes'});
  world.notify('ana', {subject, at: world.clock.ago('4m')});
  await openInbox(page, github, 4);

  await inboxRow(page, second).click();
  await expect(page.getByTestId('timeline')).toContainText('Second body');
  await expect(next(page)).toHaveText('Next · 3');
  await next(page).click();
  await expect(
    page.getByRole('button', {name: 'Open on GitHub'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Next · 2'}).click();
  await expect(page.getByTestId('timeline')).toContainText('Release notes');
  await page.getByRole('button', {name: 'Next · 1'}).click();
  await expect(page.getByTestId('timeline')).toContainText('First body');
  await page.getByRole('button', {name: 'Next', exact: true}).click();

  await expect(page.getByText('Inbox zero')).toBeVisible();
  await expect.poll(() => world.unreadIds('ana'), SENT).toEqual([]);
});

test('Next keeps to the filter', async ({page, github}) => {
  const {world} = github;
  const first = seedIssue(world, 'Mine', 1, {reason: 'mention'});
  const other = seedIssue(world, 'Not mine', 2);
  seedIssue(world, 'Also mine', 3, {reason: 'assign'});
  await openInbox(page, github, 3);
  await page.getByRole('button', {name: 'For me 2'}).click();
  await inboxRow(page, first).click();
  await expect(page.getByTestId('timeline')).toContainText('Mine');
  await page.getByRole('button', {name: 'Next · 1'}).click();
  await expect(
    page.getByTestId('timeline').getByText('Also mine'),
  ).toBeVisible();
  await expect.poll(() => world.unreadIds('ana'), SENT).toEqual([other]);
});

test('threads that were never opened can be read on the train', async ({
  page,
  github,
  context,
}) => {
  const {world, requests} = github;
  const ids = [1, 2, 3].map(n => seedIssue(world, `Body ${n}\n\nRest ${n}`, n));
  await openInbox(page, github, 3);
  await expect
    .poll(() => requests.find('/graphql').filter(call => call.status).length)
    .toBe(4);
  await expect
    .poll(() =>
      page.evaluate(
        () =>
          Object.keys(localStorage).filter(key => /:thread-\d/.test(key))
            .length,
      ),
    )
    .toBe(3);
  expect(world.unreadIds('ana')).toEqual(ids);

  await context.setOffline(true);
  await inboxRow(page, ids[1]).click();
  await expect(page.getByTestId('timeline')).toContainText('Rest 2');
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(inboxRows(page)).toHaveCount(2);
  await context.setOffline(false);
  await expect
    .poll(() => world.unreadIds('ana'), SENT)
    .toEqual([ids[0], ids[2]]);
});
