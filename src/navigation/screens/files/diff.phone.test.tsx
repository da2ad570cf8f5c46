import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {openScreen} from 'test/openScreen';
import {goTo, openApp, shown, tap} from 'test/screens';

const repo = 'harbor/engine';
const files = [
  {
    filename: 'a.ts',
    patch: '@@ -1 +1 @@\n-\treturn retry(task);\n+\treturn resume(task);',
  },
];

test('a file opens the diff, and its tick folds it and reaches GitHub', async () => {
  let pull;
  await openApp(world => (pull = world.addPull(repo, {files})));
  goTo('Thread', {type: 'PullRequest', repo, number: 1, tab: 'files'});
  await tap(/^a\.ts, modified/);
  await shown('return resume(task);');
  expect(
    screen.getAllByTestId('changed-words').map(({children}) => children),
  ).toEqual([['retry'], ['resume']]);
  await tap('Viewed a.ts');
  await waitFor(() => expect(pull.viewed.ana?.get('a.ts')).toBe('VIEWED'));
  expect(screen.queryByText('return resume(task);')).toBeNull();
});

test('a commit opens with no thread under it, and has no ticks', async () => {
  const source = {kind: 'commit', repo, oid: ''};
  await openScreen('Diff', {source}, ({world}) => {
    source.oid = world.push(world.addPull(repo), 'Resume\n\nWhy', {files}).oid;
  });
  await shown('Resume');
  await shown('return resume(task);');
  expect(screen.queryByLabelText('Viewed a.ts')).toBeNull();
});

test('a comparison says when it is cut short, or includes a merge', async () => {
  const source = {kind: 'range', repo, base: '', head: ''};
  await openScreen('Diff', {source}, ({world}) => {
    const many = Array.from({length: 301}, (_, i) => ({filename: `${i}.png`}));
    const commit = world.push(world.addPull(repo), 'Merge', {files: many});
    commit.mergedOid = 'f'.repeat(40);
    Object.assign(source, {base: `${commit.oid}~1`, head: commit.oid});
  });
  await shown('GitHub lists at most 300 files.');
  await shown(/merged in from another branch/);
  await shown('Files · 1 of 300');
});

test.each([
  [false, 2],
  [true, 1],
])(
  'with a screen reader %s, a header is there %i times',
  async (isOn, count) => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(isOn);
    const source = {kind: 'commit', repo, oid: ''};
    await openScreen('Diff', {source}, ({world}) => {
      source.oid = world.push(world.addPull(repo), 'Resume', {files}).oid;
    });
    await shown('return resume(task);');
    await waitFor(() =>
      expect(screen.getAllByLabelText(/^a\.ts,/)).toHaveLength(count),
    );
  },
);

test('a folded lock file shows a remark on the whole file, until it is viewed', async () => {
  await openApp(world => {
    const lock = {filename: 'yarn.lock', patch: '@@ -0,0 +1 @@\n+locked'};
    world.addReview(world.addPull(repo, {files: [...files, lock]}), {
      threads: [{path: 'yarn.lock', line: null, body: 'Why this file?'}],
    });
  });
  goTo('Thread', {type: 'PullRequest', repo, number: 1, tab: 'files'});
  await tap(/^a\.ts, modified/);
  await shown('Why this file?');
  expect(screen.queryByText('locked')).toBeNull();
  await tap('Viewed yarn.lock');
  await waitFor(() => expect(screen.queryByText('Why this file?')).toBeNull());
});

test('"Since you looked" starts from a review in the unloaded gap', async () => {
  await openApp(world => {
    const late = {filename: 'late.ts', patch: '@@ -0,0 +1 @@\n+late'};
    const pull = world.addPull(repo, {files: [...files, late]});
    world.push(pull, 'First', {files});
    world.addReview(pull, {author: 'ana', state: 'APPROVED'});
    for (let n = 0; n < 80; n++) world.addComment(pull);
    world.push(pull, 'Late', {files: [late]});
  });
  goTo('Thread', {type: 'PullRequest', repo, number: 1, tab: 'files'});
  await tap(/^a\.ts, modified/);
  await screen.findByLabelText('Since you looked 1');
});
