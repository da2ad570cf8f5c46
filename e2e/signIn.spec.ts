import {expect, signIn, test} from './support';

const button = (page, name) => page.getByRole('button', {name, exact: true});

test('acceptance 1: sign in, see the inbox and one active account', async ({
  page,
  github,
  context,
}) => {
  github.world.device.logins = ['ana'];
  const {id} = github.world.notify('ana', {title: 'Crash on start'});
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const approval = github.faults.hold('/login/oauth/access_token');
  await page.goto('/');
  await button(page, 'Sign in').click();

  const code = await page.getByText(/^\w{4}-\w{4}$/).textContent();
  await expect(page.getByText('It expires in 15 minutes.')).toBeVisible();
  await button(page, 'Copy code').click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(code);
  const opened = context.waitForEvent('page');
  await button(page, 'Open GitHub').click();
  await expect(await opened).toHaveURL(`${github.host.webUrl}/login/device`);
  await (await opened).close();
  approval.release();

  await expect(page.getByTestId(`inbox-row-${id}`)).toContainText(
    'Crash on start',
    {timeout: 15_000},
  );
  await page.getByRole('tab', {name: 'Settings'}).click();
  const accounts = page.getByRole('radiogroup', {name: 'Accounts'});
  await expect(accounts.getByRole('radio')).toHaveCount(1);
  await expect(accounts.getByRole('radio', {name: 'ana'})).toBeChecked();
});

test.describe('with no OAuth app', () => {
  test.use({demo: true});

  test('"Sign in" leads to the demo, marked as such', async ({page}) => {
    await page.goto('/');
    await expect(page.getByText(/opens a demo/)).toBeVisible();
    await button(page, 'Sign in').click();
    await expect(page.getByTestId('unread-count')).toHaveText('42', {
      timeout: 15_000,
    });
    await page.getByRole('tab', {name: 'Settings'}).click();
    await expect(page.getByRole('radio', {name: 'demo'})).toContainText(
      'Demo account',
    );
  });
});

test('denied, expired and a backend that is down each leave a way on', async ({
  page,
  github,
}) => {
  await page.goto('/');
  for (const [reply, words] of [
    ['access_denied', 'Access was denied'],
    ['expired_token', 'The code expired'],
  ]) {
    github.world.device.replies = [reply!];
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText(words!);
  }
  await page.route('**/auth/*', route => route.abort());
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('did not answer');
  await signIn(page, github.world.addToken('ana'));
});

test('a code can be cancelled, and outlasts a lost connection', async ({
  page,
  github,
  context,
}) => {
  github.world.device.replies = [];
  await page.route('**/auth/poll', route => route.abort());
  await page.goto('/');
  await button(page, 'Sign in').click();
  await button(page, 'Cancel').click();
  await button(page, 'Sign in').click();
  await expect(page.getByText('Connection lost')).toBeVisible();
  await page.unroute('**/auth/poll');
  await expect(page.getByTestId('inbox-list')).toBeVisible();
  expect(
    JSON.stringify(await context.storageState({indexedDB: true})),
  ).not.toMatch(/gh[or]_/);
});

test('a token is explained when wrong, and kept out of lasting storage', async ({
  page,
  github,
  context,
}) => {
  // As much of a small phone as its keyboard leaves.
  await page.setViewportSize({width: 320, height: 320});
  await page.goto('/');
  await button(page, 'Use a token').click();
  const field = page.getByLabel('Token');
  await field.fill('ghp_wrong');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('does not accept');
  await expect(field).toHaveValue('ghp_wrong');

  const token = github.world.addToken('ana', {scopes: ['repo', 'read:org']});
  await field.fill(` Bearer ${token} `);
  await field.press('Enter');
  await expect(page.getByText(/merge workflow changes/)).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('inbox-list')).toBeVisible();
  await expect(page.getByText(/merge workflow changes/)).toBeHidden();
  const lasting = JSON.stringify(await context.storageState({indexedDB: true}));
  expect(lasting).toContain('ana');
  expect(lasting).not.toContain(token);
});
