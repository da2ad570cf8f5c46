import {expect, signIn, test} from './support';
import {openRepository} from './support/repository';

const MEGABYTE = 1024 * 1024;
const numbered = (count, name) =>
  Array.from({length: count}, (_, n) => name(n + 1));
const button = (page, name) => page.getByRole('button', {name, exact: true});

test.beforeEach(({page, github}) => signIn(page, github.world.addToken('ana')));

for (const [shape, text] of Object.entries({
  'many lines': 'const a = 1234;\n'.repeat(MEGABYTE / 16),
  'one line': 'const a = 1234; '.repeat(MEGABYTE / 16),
})) {
  test(`a 1 MB file of ${shape} draws a few screens of text`, async ({
    page,
    github,
  }) => {
    github.world.addRepo('acme/app', {contents: {'big.js': text}});
    await openRepository(page, 'acme/app', 'Code');
    await button(page, 'big.js').click();
    await expect(page.getByTestId('file')).toContainText('const a = 1234;');
    expect(await page.getByTestId('file-row').count()).toBeLessThan(150);
    expect((await page.getByTestId('file').innerText()).length).toBeLessThan(
      10_000,
    );
  });
}

test('a folder of 1,200 draws a few screens of rows, and reaches the last', async ({
  page,
  github,
}) => {
  const files = numbered(1200, n => [`file-${1000 + n}.txt`, `Text ${n}`]);
  github.world.addRepo('acme/app', {contents: Object.fromEntries(files)});
  await openRepository(page, 'acme/app', 'Code');
  const rows = page.getByTestId('folder').locator('[role=button]');
  await button(page, 'file-1001.txt').hover();
  expect(await rows.count()).toBeLessThan(60);
  await page.mouse.wheel(0, 1_000_000);
  await button(page, 'file-2200.txt').click();
  await expect(page.getByTestId('file')).toContainText('Text 1200');
  expect(await rows.count()).toBeLessThan(60);
});

test('a link to a line opens the file there', async ({page, github}) => {
  github.world.addRepo('acme/app', {
    contents: {
      'README.md': '[The bug](log.txt#L700)',
      'log.txt': numbered(900, n => `entry ${n}`).join('\n'),
    },
  });
  await openRepository(page, 'acme/app');
  await page.getByRole('link', {name: 'The bug'}).click();
  await expect(page.getByText('entry 700')).toBeInViewport();
});

test('a line with no spaces wraps, so its end can be read', async ({
  page,
  github,
}) => {
  github.world.addRepo('acme/app', {contents: {'a.txt': 'x'.repeat(300)}});
  await openRepository(page, 'acme/app', 'Code');
  await button(page, 'a.txt').click();
  await expect(page.getByText('x'.repeat(300))).toBeInViewport({ratio: 1});
});

test("a README's link opens a Markdown file at its heading", async ({
  page,
  github,
}) => {
  const filler = 'Words.\n\n'.repeat(200);
  github.world.addRepo('acme/app', {
    contents: {
      'README.md': '[Guide](docs/guide.md#set-up)',
      'docs/guide.md': `${filler}## Set up\n\n${filler}`,
    },
  });
  await openRepository(page, 'acme/app');
  await page.getByRole('link', {name: 'Guide'}).click();
  await expect(page.getByRole('heading', {name: 'Set up'})).toBeInViewport();
});
