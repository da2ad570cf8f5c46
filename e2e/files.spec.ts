import {expect, inboxRow, openInbox, test} from './support';

async function openFiles(page, github, seed) {
  const pull = github.world.addPull('harbor/engine', seed);
  const {id} = github.world.notify('ana', {topic: pull});
  return {
    pull,
    async open() {
      await openInbox(page, github, 1);
      await inboxRow(page, id).click();
      await page.getByRole('tab', {name: /^Files/}).click();
    },
  };
}

const file = (page, path) =>
  page.getByRole('button', {name: new RegExp(`^${path},`)});
const back = page => page.getByRole('button', {name: 'Back'}).click();

test('a diff shows its review thread at its line, and takes a reply', async ({
  page,
  github,
}) => {
  const patch =
    '@@ -10,3 +10,3 @@\n const a = 1;\n-await send(chunk);\n+await retry(chunk);\n return a;';
  const {pull, open} = await openFiles(page, github, {
    files: [{filename: 'src/upload.ts', patch}],
  });
  github.world.addReview(pull, {
    threads: [{path: 'src/upload.ts', line: 11, body: 'Can this send twice?'}],
  });
  await open();
  await expect(file(page, 'src/upload.ts')).toHaveAccessibleName(
    /modified, 1 addition, 1 deletion/,
  );
  await file(page, 'src/upload.ts').click();

  const diff = page.getByTestId('diff');
  const top = async text => (await diff.getByText(text).boundingBox()).y;
  await expect(diff.getByTestId('diff-line')).toHaveCount(4);
  await expect
    .poll(async () => (await top('retry')) < (await top('send twice')))
    .toBe(true);
  expect(await top('send twice')).toBeLessThan(await top('return'));

  await diff.getByRole('button', {name: /^Reply/}).click();
  await page.getByRole('textbox').fill('No, it checks the offset');
  await page.getByRole('button', {name: 'Send', exact: true}).click();
  await expect(diff.getByText('No, it checks the offset')).toBeVisible();
  expect(pull.reviewThreads[0].comments.map(({body}) => body)).toEqual([
    'Can this send twice?',
    'No, it checks the offset',
  ]);
});

test('a file with no diff says why', async ({page, github}) => {
  const {open} = await openFiles(page, github, {});
  const counts = {additions: 0, deletions: 0};
  const body = [
    {filename: 'logo.png', status: 'added', ...counts},
    {
      filename: 'new.ts',
      previous_filename: 'old.ts',
      status: 'renamed',
      ...counts,
    },
    {
      filename: 'lock.json',
      status: 'modified',
      additions: 9000,
      deletions: 8000,
    },
  ];
  github.faults.on('/repos/*/*/pulls/*/files', {status: 200, body});
  await open();
  for (const [path, why] of [
    ['logo.png', 'binary'],
    ['new.ts', 'Renamed from old.ts'],
    ['lock.json', 'too large'],
  ]) {
    await file(page, path).click();
    await expect(page.getByTestId('diff')).toContainText(why);
    await back(page);
  }
});

test('250 files are paged, and 20,000 lines mount a few screens', async ({
  page,
  github,
}) => {
  const lines = Array.from(
    {length: 20_000},
    (_, i) => `+const line${i + 1} = ${i};`,
  );
  const files = Array.from({length: 249}, (_, i) => ({
    filename: `part${i}.ts`,
    patch: '@@ -0,0 +1 @@\n+x',
  }));
  files.push({
    filename: 'zlast.ts',
    patch: `@@ -0,0 +1,20000 @@\n${lines.join('\n')}`,
  });
  await (await openFiles(page, github, {files})).open();

  await file(page, 'part0.ts').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(file(page, 'zlast.ts')).toBeInViewport({timeout: 300});
  }).toPass({intervals: [50]});
  await file(page, 'zlast.ts').click();

  const diff = page.getByTestId('diff');
  await diff.getByText('line1 = ').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1e6);
    await expect(diff.getByText('line20000')).toBeInViewport({timeout: 300});
  }).toPass({intervals: [50]});
  expect(await diff.getByTestId('diff-line').count()).toBeLessThan(200);
});
