import {expect, inboxRow, openInbox, test} from './support';

const added = (count, text = 'line') =>
  `@@ -0,0 +1,${count} @@\n` +
  Array.from({length: count}, (_, i) => `+${text} ${i + 1}`).join('\n');

const button = (page, name) => page.getByRole('button', {name}).last();
const diffOf = page => page.getByTestId('diff');
/** The last of a file's headers is the sticky one, if it has one. */
const header = (page, path) => button(diffOf(page), new RegExp(`^${path},`));
const title = (page, name) => page.getByRole('heading', {name, exact: true});

async function expectAtTop(page, path) {
  const top = async target => Math.round((await target.boundingBox()).y);
  await expect
    .poll(
      async () => (await top(header(page, path))) - (await top(diffOf(page))),
    )
    .toBeLessThanOrEqual(2);
  await expect(header(page, path)).toBeInViewport();
}

async function openPull(page, github, pull, notification = {}) {
  const {id} = github.world.notify('ana', {topic: pull, ...notification});
  await openInbox(page, github, 1);
  await inboxRow(page, id).click();
}

async function openFile(page, path) {
  await page.getByRole('tab', {name: /^Files/}).click();
  await button(page, new RegExp(`^${path},`)).click();
}

test('one diff has every file, with sticky headers, folds and ticks', async ({
  page,
  github,
}) => {
  const long = `    call(${'argument, '.repeat(12)}`;
  const pull = github.world.addPull('harbor/engine', {
    files: [
      {filename: 'a.ts', patch: added(3, 'first')},
      {
        filename: 'b.ts',
        patch: `@@ -1 +1 @@\n-${long}retry)\n+${long}resume)\n${added(90)}`,
      },
      {filename: 'c.ts', patch: added(3, 'seen')},
      {filename: 'yarn.lock', patch: added(3, 'locked')},
    ],
  });
  pull.viewed.ana = new Map([['c.ts', 'VIEWED']]);
  await openPull(page, github, pull);
  await openFile(page, 'b.ts');
  const diff = diffOf(page);
  await expectAtTop(page, 'b.ts');
  await expect(title(page, 'Files · 2 of 4')).toBeVisible();
  await expect(diff.getByTestId('changed-words')).toHaveText([
    'retry',
    'resume',
  ]);
  const wrapped = await diff.getByText(/^call.*resume/).boundingBox();
  const flush = await diff.getByText('line 1', {exact: true}).boundingBox();
  expect(wrapped.height).toBeGreaterThan(flush.height * 2);
  expect(wrapped.x - flush.x).toBeCloseTo(30, 0);

  await diff.hover();
  await page.mouse.wheel(0, 900);
  await expect(diff.getByText('line 50')).toBeInViewport();
  await expectAtTop(page, 'b.ts');
  await button(diff, 'Viewed b.ts').click();
  await expect.poll(() => pull.viewed.ana.get('b.ts')).toBe('VIEWED');
  for (const path of ['b.ts', 'c.ts', 'yarn.lock']) {
    await expect(header(page, path)).toHaveAttribute('aria-expanded', 'false');
  }
  await expectAtTop(page, 'b.ts');
  await header(page, 'yarn.lock').click();
  await expect(diff.getByText('locked 3')).toBeInViewport();

  github.faults.on({operation: 'UnmarkFileViewed'}, 403);
  await button(diff, 'Viewed c.ts').click();
  await expect(page.getByText(/tick on c.ts was not saved/)).toBeVisible();
  await expect(button(diff, 'Viewed c.ts')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
});

test('a thread in file 2,900 opens there, and the diff loads both ways', async ({
  page,
  github,
}) => {
  const pathOf = number => `src/f${String(number).padStart(4, '0')}.ts`;
  const pull = github.world.addPull('harbor/engine', {
    files: Array.from({length: 3000}, (_, i) => ({
      filename: pathOf(i + 1),
      patch: added(8, `file${i + 1}`),
    })),
  });
  github.world.addReview(pull, {
    threads: [
      {path: pathOf(2900), line: 8, body: 'Far down'},
      {path: pathOf(1201), line: 8, body: 'In the middle'},
    ],
  });
  await openPull(page, github, pull);
  await page
    .getByLabel(/f2900\.ts/)
    .first()
    .click();
  const diff = diffOf(page);
  await expect(diff.getByText('Far down')).toBeInViewport();
  await expect(title(page, 'Files · 2900 of 3000')).toBeVisible();
  await expect(diff.getByText('file2901 1')).toBeInViewport();
  expect(github.requests.find('/repos/*/*/pulls/*/files').length).toBeLessThan(
    9,
  );
  expect(await diff.getByTestId('diff-line').count()).toBeLessThan(200);

  const before = github.faults.hold({
    path: '/repos/*/*/pulls/*/files',
    where: ({query}) => query.page === '12',
  });
  await button(page, 'Next thread · 2').click();
  await expect(diff.getByText('In the middle')).toBeInViewport();
  await before.reached;
  await diff.hover();
  const top = async () =>
    (await diff.getByText('In the middle').boundingBox()).y;
  const resting = (await top()) - 50;
  await page.mouse.wheel(0, 50);
  await expect.poll(top).toBeCloseTo(resting, -1);
  before.release();
  await expect
    .poll(() =>
      diff.evaluate(list => list.querySelector('[tabindex="0"]').scrollTop),
    )
    .toBeGreaterThan(5000);
  await expect.poll(top).toBeCloseTo(resting, -1);
  await page.mouse.wheel(0, -500);
  await expect(diff.getByText('file1200 8')).toBeInViewport();
});

test('Next thread visits remarks on lines, on whole files and on renamed files', async ({
  page,
  github,
}) => {
  const {world} = github;
  const pull = world.addPull('harbor/engine', {
    files: [
      {filename: 'a.ts', patch: added(200)},
      {
        filename: 'new.ts',
        status: 'renamed',
        previous_filename: 'old.ts',
        patch: added(200, 'moved'),
      },
      {filename: 'yarn.lock', patch: added(200, 'locked')},
    ],
  });
  world.addReview(pull, {
    at: world.clock.ago('3h'),
    threads: [
      {path: 'yarn.lock', line: null, body: 'Why this file?'},
      {path: 'old.ts', line: 150, body: 'Before the rename'},
      {
        path: 'a.ts',
        line: 100,
        body: 'Old remark',
        replies: [{body: 'Fresh reply'}],
      },
    ],
  });
  await openPull(page, github, pull, {lastReadAt: world.clock.ago('2h')});
  await openFile(page, 'a.ts');
  const diff = diffOf(page);
  await expect(header(page, 'a.ts')).toHaveAccessibleName(
    /1 thread, new replies/,
  );
  for (const texts of [
    ['line 100', 'Fresh reply', 'New'],
    ['moved 150', 'Before the rename'],
    ['Why this file?', 'locked 1'],
    ['Fresh reply'],
  ]) {
    await button(page, 'Next thread · 3').click();
    for (const text of texts) {
      await expect(diff.getByText(text, {exact: true})).toBeInViewport();
    }
  }
});

test('a long remark on a long file name fits, and leads to all its lines', async ({
  page,
  github,
}) => {
  const path = `src/${'VeryLong'.repeat(7)}.tsx`;
  const pull = github.world.addPull('harbor/engine', {
    files: [{filename: path, patch: added(200)}],
  });
  github.world.addReview(pull, {threads: [{path, startLine: 92, line: 99}]});
  await openPull(page, github, pull);
  const label = page.getByTestId('timeline').getByText(/VeryLong\.tsx/);
  await expect(label).toBeInViewport({ratio: 1});
  await label.click();
  const first = diffOf(page).getByText('line 92', {exact: true});
  await expect(first).toBeInViewport();
  const stuck = await header(page, path).boundingBox();
  expect((await first.boundingBox()).y).toBeGreaterThan(stuck.y + stuck.height);
});

function reviewedPull(world) {
  const at = span => ({at: world.clock.ago(span)});
  const files = ['one', 'three', 'two'].map(name => ({
    filename: `${name}.ts`,
    patch: added(1, name),
  }));
  const pull = world.addPull('harbor/engine', {files, ...at('9h')});
  world.push(pull, 'Add one', {files: [files[0]], ...at('8h')});
  world.addReview(pull, {author: 'ana', state: 'APPROVED', ...at('7h')});
  world.push(pull, 'Add two', {files: [files[2]], ...at('2h')});
  world.push(pull, 'Add three', {files: [files[1]], ...at('1h')});
  return pull;
}

test('new commits lead to what changed since my review, also once marked read', async ({
  page,
  github,
}) => {
  await openPull(page, github, reviewedPull(github.world));
  await expect(button(page, 'mira pushed 2 commits')).toBeVisible();
  await expect.poll(() => github.world.unreadIds('ana')).toEqual([]);
  const commits = button(page, 'mira pushed 2 commits').locator('..');
  await button(commits, 'See what changed').click();
  const lines = diffOf(page).getByTestId('diff-line');
  await expect(lines).toHaveText([/three 1/, /two 1/]);
  await expect(button(page, 'Since you looked 2')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await button(page, 'All changes').click();
  await expect(lines).toHaveCount(3);
  await button(page, 'Back').click();

  await button(page, 'mira pushed 2 commits').click();
  await page.getByRole('link', {name: /Add two/}).click();
  await expect(lines).toHaveText([/two 1/]);
});

test('says when a force-push makes "Since you looked" inexact', async ({
  page,
  github,
}) => {
  const pull = reviewedPull(github.world);
  github.world.forcePush(pull, 'Squash');
  await openPull(page, github, pull);
  await button(page, 'See what changed').click();
  await expect(page.getByText(/The branch was force-pushed/)).toBeVisible();
  await expect(diffOf(page).getByTestId('diff-line')).toHaveCount(3);
});

test('a push while the diff is open is offered, and ticks wait for it', async ({
  page,
  github,
}) => {
  const {world} = github;
  const pull = reviewedPull(world);
  world.addReview(pull, {threads: [{path: 'one.ts'}]});
  await openPull(page, github, pull);
  await openFile(page, 'one.ts');
  await button(diffOf(page), /^Reply/).click();
  const file = {filename: 'z.ts', patch: added(1, 'late')};
  pull.files.push(file);
  world.push(pull, 'Late', {files: [file]});
  await page.getByRole('textbox').fill('Thanks');
  await button(page, /^Send$/).click();
  await expect(page.getByText('has newer changes')).toBeVisible();
  await expect(button(page, /^Viewed/)).toHaveCount(0);
  await button(page, /^Show$/).click();
  await expect(button(page, 'Viewed z.ts')).toBeVisible();
});

test('a prefetched diff opens offline, and refuses a tick', async ({
  page,
  github,
}) => {
  const pull = reviewedPull(github.world);
  const {id} = github.world.notify('ana', {
    topic: pull,
    reason: 'review_requested',
  });
  const prefetched = page.waitForEvent(
    'requestfinished',
    request => request.method() === 'GET' && request.url().includes('/files'),
  );
  await openInbox(page, github, 1);
  await prefetched;
  await inboxRow(page, id).click();
  await expect(button(page, 'mira pushed 2 commits')).toBeVisible();
  await page.context().setOffline(true);
  await openFile(page, 'one.ts');
  await button(page, 'Viewed two.ts').click();
  await expect(page.getByText(/not saved. You are offline/)).toBeVisible();
  await expect(diffOf(page).getByTestId('diff-line')).toHaveCount(3);
});
