import AxeBuilder from '@axe-core/playwright';

import {picture} from 'standin/web/pictures';

import {expect, signIn, test} from './support';
import {openRepository} from './support/repository';

const button = (page, name) => page.getByRole('button', {name, exact: true});

test.beforeEach(({page, github}) => signIn(page, github.world.addToken('ana')));

test("a private README's pictures load without the token, and its links open here", async ({
  page,
  github,
}) => {
  github.world.addRepo('acme/app', {
    isPrivate: true,
    contents: {
      'docs/README.md':
        '# App\n\n![Chart](<art/a chart.png>)\n\n![Badge](https://badges.example/ok.png)\n\n[Guide](../C%23/guide.md)',
      'docs/art/a chart.png': picture('chart'),
      'C#/guide.md': 'Step one',
    },
  });
  await openRepository(page, 'acme/app');
  for (const address of ['chart.png?jwt=', '/camo/']) {
    const image = page.getByTestId('readme').locator(`img[src*="${address}"]`);
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }
  const pictures = github.requests.all.filter(({path}) =>
    /\/(raw|camo)\//.test(path),
  );
  expect(pictures.length).toBeGreaterThan(1);
  const [token] = github.world.tokens.keys();
  expect(JSON.stringify(pictures)).not.toContain(token);

  await page.getByRole('link', {name: 'Guide'}).click();
  await expect(page.getByTestId('markdown-file')).toContainText('Step one');
});

test('issues are paged, filtered and searched within the repository', async ({
  page,
  github,
}) => {
  const {world} = github;
  world.addIssue('acme/app', {
    title: 'Oldest crash',
    at: world.clock.ago('9d'),
  });
  for (let n = 0; n < 70; n++) world.addIssue('acme/app', {title: `Task ${n}`});
  world.addIssue('acme/app', {title: 'Mended crash', state: 'CLOSED'});
  world.addIssue('other/app', {title: 'Foreign crash'});
  await openRepository(page, 'acme/app', 'Issues');
  const list = page.getByTestId('issue-list');
  await button(page, 'Task 69').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, 'Oldest crash')).toBeVisible({timeout: 300});
  }).toPass();

  await page.getByLabel('Search issues').fill('crash');
  await expect(list.getByRole('button')).toHaveText([/Oldest crash/]);
  await button(page, 'Closed').click();
  await expect(list.getByRole('button')).toHaveText([/Mended crash/]);
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);

  await button(page, 'Open').click();
  await page.getByLabel('Search issues').fill('crash repo:other/app OR crash');
  await expect(list).toContainText('No open issues match');
});

test('a new issue is in the list on the way back', async ({page, github}) => {
  github.world.addRepo('acme/app');
  await openRepository(page, 'acme/app', 'Issues');
  await expect(page.getByText('No open issues')).toBeVisible();
  await button(page, 'New issue').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('It leaks');
  await button(page, 'Send').click();
  await expect(page.getByTestId('timeline')).toBeVisible();
  await button(page, 'Back').last().click();
  await expect(button(page, 'It leaks')).toBeVisible();
});
