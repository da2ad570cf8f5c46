import {expect, signIn, test} from './support';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const account = (page, name) => page.getByRole('radio', {name, exact: true});
const openSwitcher = page =>
  page.getByRole('button', {name: /^Switch account/}).click();

async function addAccount(page, token) {
  await openSwitcher(page);
  await button(page, 'Add account').click();
  await signIn(page, token);
}

test.beforeEach(async ({page, github: {world}}) => {
  world.notify('ana', {title: 'For Ana'});
  world.notify('bo', {title: 'For Bo'});
  await signIn(page, world.addToken('ana'));
});

test('two accounts keep their own inboxes, and each can be removed', async ({
  page,
  github,
}) => {
  await addAccount(page, github.world.addToken('bo'));
  await expect(page.getByText('For Bo')).toBeVisible();
  await expect(page.getByText('For Ana')).toHaveCount(0);

  await openSwitcher(page);
  await expect(account(page, 'bo')).toBeChecked();
  await account(page, 'ana').click();
  await expect(page.getByText('For Ana')).toBeVisible();
  await expect(page.getByText('For Bo')).toHaveCount(0);

  await page.getByRole('tab', {name: 'Settings'}).click();
  await button(page, 'Remove ana').click();
  await expect(page.getByRole('dialog')).toContainText('drafts, bookmarks');
  await expect(button(page, 'Revoke access on GitHub')).toBeVisible();
  await button(page, 'Remove account').click();
  await expect(page.getByText('For Bo')).toBeVisible();

  await openSwitcher(page);
  await button(page, 'Remove bo').click();
  await button(page, 'Remove account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate('JSON.stringify([localStorage, sessionStorage])'))
    .not.toMatch(/ghp_|For (Ana|Bo)/);
});

test('"Add account" can be left by Back, or by the account already active', async ({
  page,
  github,
}) => {
  await openSwitcher(page);
  await button(page, 'Add account').click();
  await button(page, 'Back').click();
  await addAccount(page, github.world.addToken('ana'));
  await expect(button(page, 'Continue')).toHaveCount(0);
  await openSwitcher(page);
  await expect(page.getByRole('radio')).toHaveCount(1);
});

test('a 401 names the account, and offers the others and a way back', async ({
  page,
  github,
}) => {
  await addAccount(page, github.world.addToken('bo'));
  github.world.revoke('bo');
  await page.reload();
  await expect(page.getByText('bo was signed out.')).toBeVisible();
  await expect(button(page, 'Remove bo')).toBeVisible();
  await account(page, 'ana').click();
  await expect(page.getByText('For Ana')).toBeVisible();

  await openSwitcher(page);
  await expect(account(page, 'bo')).toContainText('Signed out');
  await account(page, 'bo').click();
  await signIn(page, github.world.addToken('bo'));
  await expect(page.getByText('For Bo')).toBeVisible();
});
