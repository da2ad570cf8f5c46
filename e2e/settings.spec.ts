import AxeBuilder from '@axe-core/playwright';

import {version} from '../package.json';
import {expect, signIn, test} from './support';

const openSettings = page => page.getByRole('tab', {name: 'Settings'}).click();

test.beforeEach(({page, github}) => signIn(page, github.world.addToken('ana')));

test('the reaction and the badge switch outlast a reload', async ({page}) => {
  const reactions = page.getByRole('radiogroup', {name: 'Default reaction'});
  const chosen = reactions.getByRole('radio', {checked: true});
  const badge = page.getByRole('switch', {name: 'App icon badge'});
  await openSettings(page);
  await expect(reactions.getByRole('radio')).toHaveCount(8);
  await expect(chosen).toHaveAccessibleName('Thumbs up');
  await expect(badge).toBeChecked();
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expect(page.getByRole('link', {name: 'Source code'})).toHaveCount(0);

  await reactions.getByRole('radio', {name: 'Heart'}).click();
  await badge.click();
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .toMatch(/badgeEnabled\W+false/);
  await page.reload();
  await openSettings(page);
  await expect(chosen).toHaveAccessibleName('Heart');
  await expect(badge).not.toBeChecked();
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});

test('API status copes with an outage and a new indicator, and sends no token', async ({
  page,
  github,
}) => {
  const row = page.getByRole('button', {name: 'API status'});
  const outage = github.faults.on('/status.json', 503);
  await openSettings(page);
  await expect(row).toContainText('Could not reach the status page');
  outage.remove();
  await row.click();
  await expect(row).toContainText('All Systems Operational');
  Object.assign(github.world.status, {
    indicator: 'novel',
    description: 'Under review',
  });
  await row.click();
  await expect(row).toContainText('Under review');

  const sent = github.requests.find('/status.json');
  expect(new Set(sent.map(({headers}) => headers.authorization))).toEqual(
    new Set([undefined]),
  );
});
