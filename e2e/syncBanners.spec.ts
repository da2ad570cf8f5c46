import {expect, inboxRows, markAll, openInbox, test} from './support';

const SENT = {timeout: 30_000};
const button = (page, name) => page.getByRole('button', {name, exact: true});

test('after a 502, "Mark all" waits behind a banner and is sent again', async ({
  page,
  github,
}) => {
  github.world.populate('ana', 60);
  const outage = github.faults.on({method: 'PUT'}, 502);
  await openInbox(page, github, 60);
  await markAll(page);
  const banner = page.getByText(
    'GitHub is having trouble. 60 changes will be retried.',
  );
  await expect(banner).toBeVisible(SENT);
  await expect(inboxRows(page)).toHaveCount(0);
  outage.remove();
  await expect(banner).toBeHidden(SENT);
  expect(github.world.unreadIds('ana')).toEqual([]);
});

test('an incomplete list says so, and never claims to be caught up', async ({
  page,
  github,
}) => {
  github.world.populate('ana', 120);
  github.faults.on(
    {path: '/notifications', where: call => Number(call.query.page) > 1},
    502,
  );
  await openInbox(page, github, 50);
  await expect(page.getByText(/The list is incomplete\./)).toBeVisible();
  await markAll(page, 'what has not loaded stays unread');
  await expect(page.getByText('More to load')).toBeVisible();

  github.faults.clear();
  await expect(page.getByTestId('unread-count')).toHaveText('70', SENT);
  await expect(page.getByText(/incomplete/)).toBeHidden();
});

test('details that fail are named in a banner', async ({page, github}) => {
  github.world.notify('ana');
  github.faults.on({operation: 'RowDetails'}, 500);
  await openInbox(page, github, 1);
  const banner = page.getByText(/details of some rows could not be loaded/);
  await expect(banner).toBeVisible();
  github.faults.clear();
  await expect(banner).toBeHidden(SENT);
});

test('signing in with the OAuth app says once that organisations may hide rows', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(button(page, 'Grant access')).toBeVisible(SENT);
  await page.reload();
  await expect(page.getByTestId('inbox-list')).toBeVisible();
  await expect(button(page, 'Grant access')).toBeHidden();
});
