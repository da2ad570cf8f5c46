import {type Page, expect} from '@playwright/test';

/** Signs in with a pasted token, opening the app first if it is not open. */
export async function signIn(page: Page, token: string): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('button', {name: 'Use a token'}).click();
  await page.getByLabel('Token', {exact: true}).fill(token);
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByTestId('inbox-list')).toBeVisible();
}
