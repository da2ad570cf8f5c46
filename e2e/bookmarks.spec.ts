import AxeBuilder from '@axe-core/playwright';

import {expect, signIn, swipeByTouch, test} from './support';

const EMPTY = 'Tap the bookmark icon on any repository, issue or pull request';
const button = (page, name) => page.getByRole('button', {name, exact: true});
const openTab = (page, name) => page.getByRole('tab', {name}).click();

test.beforeEach(async ({page, github}) => {
  github.world.addRepo('tide/charts', {contents: {'README.md': 'Draws tides'}});
  await signIn(page, github.world.addToken('ana'));
  await openTab(page, 'Bookmarks');
  await expect(page.getByText(EMPTY)).toBeVisible();
  await openTab(page, 'Search');
  await page.getByRole('textbox', {name: 'Search repositories'}).fill('charts');
  await page.getByRole('button', {name: 'tide/charts'}).click();
  await button(page, 'Bookmark').click();
  await button(page, 'Back').click();
});

test('acceptance 11: a bookmarked repository is listed until it is swiped away', async ({
  page,
}) => {
  await openTab(page, 'Bookmarks');
  const row = button(page, 'tide/charts, Repository');
  await expect(row).toBeVisible();
  await expect(page.getByText(EMPTY)).toBeHidden();
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
  await swipeByTouch(row);
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('a bookmark outlasts a reload, and opens after a rename', async ({
  page,
  github,
}) => {
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .toMatch(/nodeId/);
  github.world.renameRepo(github.world.addRepo('tide/charts'), 'tide/graphs');
  await page.reload();
  await openTab(page, 'Bookmarks');
  await button(page, 'tide/graphs, Repository').click();
  await expect(page.getByText('Draws tides')).toBeVisible();
});
