import {
  MAX_HISTORY_ROWS,
  addClearing,
  groupHistory,
  headingOf,
  joinSettled,
  searchHistory,
  stillCleared,
} from './history';

const NOW = +new Date(2027, 0, 6, 12, 0);
const clearing = (minutesAgo: number, cause, ...titles: string[]) => ({
  at: NOW - minutesAgo * 60_000,
  cause,
  rows: titles.map(title => ({
    id: title,
    title,
    repo: 'harbor/engine',
    type: title.includes('workflow') ? 'CheckSuite' : 'Issue',
    subjectId: '482',
    updatedAt: NOW - minutesAgo * 60_000,
  })),
});
const OPENED = {kind: 'opened'};
const RULE = {kind: 'rule', name: 'CI in a/b'};
const SWEEP = {kind: 'sweep', name: 'Everything else'};

test('groups are named by when and how their rows were cleared', () => {
  const groups = groupHistory([
    clearing(0, OPENED, 'a'),
    clearing(5, RULE, 'b'),
    clearing(30, OPENED, 'c'),
    clearing(35, OPENED, 'd'),
    clearing(178, SWEEP, 'e', 'f'),
    clearing(179, SWEEP, 'g'),
    clearing(300, RULE, 'h'),
    clearing(1440, RULE, 'i'),
  ]);
  expect(groups.map(group => headingOf(group, NOW))).toEqual([
    'Just now · you opened it',
    '11:55 · rule: CI in a/b, 2',
    '11:30 · you opened them, 2',
    '9:02 · Everything else, 2',
    '9:01 · Everything else',
    'Tue 12:00 · rule: CI in a/b',
  ]);
});

const RETRY = "Don't retry `--force` :bug:";
const CI = 'Nightly workflow run failed for main branch';

test.each([
  ['  RETRY\u00A0 Engine\r\n', [RETRY]],
  ['don’t —force 🐛', [RETRY]],
  ['"retry --force"\u200B', [RETRY]],
  ['engine#482', [RETRY, 'Café']],
  [
    ' https://github.com/Harbor/engine/issues/482#issuecomment-1',
    [RETRY, 'Café'],
  ],
  ['https://github.com/harbor/engine/pull/9', []],
  ['cafe\u0301', ['Café']],
  ['cafe', ['Café']],
  ['Nightly failed on main', [CI]],
  ['.*', []],
])('searching for %j finds %j', (query, titles) => {
  const history = [clearing(0, SWEEP, RETRY, 'Café', CI)];
  const found = searchHistory(history, query, 'https://github.com');
  expect(found.flatMap(({rows}) => rows.map(row => row.title))).toEqual(titles);
});

test('of two clears of one version, only the later shows', () => {
  const done = clearing(0, {kind: 'done'}, 'a');
  const history = addClearing([clearing(0, OPENED, 'a')], done);
  expect([history.length, stillCleared(history, [])]).toEqual([2, [done]]);
});

test('a thread is listed once, and the oldest rows make room', () => {
  const titles = Array.from({length: MAX_HISTORY_ROWS}, (_, i) => `t${i}`);
  const history = addClearing(
    [clearing(9, SWEEP, ...titles)],
    clearing(0, OPENED, 't0', 'new'),
  );
  expect(history[1].rows.map(row => row.id)).toEqual(titles.slice(1, -1));
});

test('settled clears keep each thread once, and the oldest rows make room', () => {
  const titles = Array.from({length: MAX_HISTORY_ROWS}, (_, i) => `t${i}`);
  const newer = clearing(0, OPENED, 't0', 'new');
  // After a kill between the two writes, a clearing is in both lists.
  const history = joinSettled([newer], [newer, clearing(9, SWEEP, ...titles)]);
  expect(history.map(({rows}) => rows.map(row => row.id))).toEqual([
    ['t0', 'new'],
    titles.slice(1, -1),
  ]);
});
