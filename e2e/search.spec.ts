import AxeBuilder from '@axe-core/playwright';

import {expect, signIn, test} from './support';

const field = page => page.getByRole('textbox', {name: 'Search repositories'});

async function search(page, text: string) {
  await field(page).fill(text);
  await field(page).press('Enter');
}

test.beforeEach(async ({page, github}) => {
  for (let n = 1; n <= 70; n++) {
    github.world.addRepo(`tide/react-${n}`, {stargazerCount: 1000 - n});
  }
  await signIn(page, github.world.addToken('ana'));
  await page.getByRole('tab', {name: 'Search'}).click();
});

test('acceptance 12: searching "react" twice leaves one recent search, at the top', async ({
  page,
}) => {
  for (const text of ['react', 'engine', 'react']) await search(page, text);
  await expect(page.getByText('tide/react-1', {exact: true})).toBeVisible();
  await page.getByRole('button', {name: 'Clear', exact: true}).click();
  const recent = page
    .getByTestId('recent-searches')
    .getByRole('button', {name: /^(?!Remove)/});
  await expect(recent).toHaveText([/react$/, /engine$/]);
  await page.getByRole('button', {name: 'Remove react'}).click();
  await expect(recent).toHaveText([/engine$/]);
});

test('results load page by page, and a new search starts at the top', async ({
  page,
  github,
}) => {
  const results = page.getByTestId('search-results');
  const named = name => results.getByText(name, {exact: true});
  await search(page, 'react');
  await expect(named('tide/react-1')).toBeVisible();
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
  await results.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(named('tide/react-70')).toBeInViewport({timeout: 300});
  }).toPass();
  expect(github.requests.find({operation: 'SearchRepositories'})).toHaveLength(
    3,
  );

  await search(page, 'tide');
  await expect(named('tide/react-1')).toBeInViewport();
  await named('tide/react-2').click();
  await expect(page.getByRole('heading', {name: 'tide/react-2'})).toBeVisible();
});
