import type {Page} from '@playwright/test';

/** Opens a repository through Search, and then one of its tabs. */
export async function openRepository(
  page: Page,
  repo: string,
  tab = 'README',
): Promise<void> {
  await page.getByRole('tab', {name: 'Search'}).click();
  await page.getByLabel('Search repositories').fill(repo);
  await page
    .getByRole('button', {name: new RegExp(`^${repo}`)})
    .first()
    .click();
  await page.getByRole('tab', {name: tab}).click();
}
