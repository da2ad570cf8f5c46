import {planTasks} from './tasks';

// A row is written as its repository's letter and its time in seconds: "a5".
const rowOf = (id: string) => ({
  id,
  repo: id[0],
  updatedAt: Number(id.slice(1)) * 1000,
});
const batchOf = (ids: string, fields = {}) => ({
  action: 'read',
  scope: 'inbox',
  cutoff: 100_000,
  size: ids.split(' ').length,
  rows: Object.fromEntries(ids.split(' ').map(id => [id, rowOf(id).updatedAt])),
  ...fields,
});
const LISTED = 'a1 a3 a5 b2 b4';
const REPO = {scope: 'repository'};

test.each([
  ['everything', [batchOf(LISTED)], {}, ['inbox<100 a1 a3 a5 b2 b4']],
  [
    'older rows past the limit',
    [batchOf('a3 a5 b4')],
    {isPastLimit: true, reminders: {}},
    ['inbox<100 a3 a5 b4'],
  ],
  [
    'a snoozed older row past the limit',
    [batchOf('a3 a5')],
    {isPastLimit: true, reminders: {a1: {}}},
    ['thread:a3', 'thread:a5'],
  ],
  ['nothing while held', [batchOf(LISTED, {isHeld: true})], {}, []],
  [
    'an untrusted list',
    [batchOf(LISTED)],
    {isListTrusted: false},
    ['repository:a<100 a1 a3 a5', 'repository:b<100 b2 b4'],
  ],
  [
    'a spared row',
    [batchOf('a1 a3 b2 b4')],
    {},
    ['inbox<4 a1 a3 b2', 'thread:b4'],
  ],
  [
    'a spared row that is newest',
    [batchOf('a1 a3', REPO)],
    {},
    ['repository:a<4 a1 a3'],
  ],
  [
    'a spared row that is oldest',
    [batchOf('a3 a5', REPO)],
    {},
    ['thread:a3', 'thread:a5'],
  ],
  [
    "a row in the cut-off's second",
    [batchOf('a1 a3 a5', {...REPO, cutoff: 5000})],
    {},
    ['repository:a<5 a1 a3', 'thread:a5'],
  ],
  [
    'swipes alone',
    [batchOf('b2 b4', {scope: 'thread'})],
    {},
    ['thread:b2', 'thread:b4'],
  ],
  [
    'a swipe beside a card',
    [batchOf('b2', {scope: 'thread'}), batchOf('b4', REPO)],
    {},
    ['repository:b<100 b2 b4'],
  ],
  [
    'Done beside a card',
    [batchOf('a1', {action: 'done'}), batchOf('a3 a5', REPO)],
    {},
    ['repository:a<100 a3 a5', 'thread:a1'],
  ],
  [
    'a refused repository',
    [batchOf('b2 b4', REPO)],
    {refusedRepos: ['b']},
    ['thread:b2', 'thread:b4'],
  ],
  [
    'a task under way',
    [batchOf(LISTED)],
    {startedKeys: ['thread:a1']},
    ['inbox<100 a3 a5 b2 b4', 'thread:a1'],
  ],
  [
    'new activity',
    [batchOf('b2', REPO), batchOf('a1', {rows: {a5: 1}})],
    {},
    ['thread:a5', 'thread:b2'],
  ],
])('plans for %s', (_name, batches, input, expected) => {
  const tasks = planTasks({
    batches,
    listed: LISTED.split(' ').map(rowOf),
    isListTrusted: true,
    startedKeys: [],
    refusedRepos: [],
    ...input,
  });
  expect(
    tasks.map(({key, cutoff, rows}) =>
      cutoff ? `${key}<${cutoff / 1000} ${Object.keys(rows).join(' ')}` : key,
    ),
  ).toEqual(expected);
});
