import {noteOf, previewOf, titleOf} from './rowWords';
import {whatStays} from './sweepWords';
import {pageOf} from './vocabulary';

const rowOf = fields => ({
  repo: 'a/b',
  subjectId: '1',
  title: 'Fix `pool`',
  ...fields,
});

test.each([
  ['PullRequest', 'review_requested', {state: 'open'}, 'Review requested'],
  ['PullRequest', 'review_requested', {state: 'merged'}, 'Merged'],
  [
    'RepositoryVulnerabilityAlert',
    'security_alert',
    undefined,
    'Security alert',
  ],
  ['CheckSuite', 'ci_activity', undefined, 'CI'],
  ['WorkflowRun', 'approval_requested', undefined, 'Approval requested'],
  ['NewThing', 'new_reason', undefined, 'New thing · New reason'],
])('%s for %s with %j says %j', (type, reason, details, note) => {
  expect(noteOf(rowOf({type, reason}), details)).toBe(note);
});

test.each([
  ['fix pool.', ''],
  ['Pushed Fix pool', 'Pushed a commit'],
  ['Fix pool first, please', 'Fix pool first, please'],
])('the line %j previews as %j', (line, preview) => {
  expect(previewOf(rowOf({}), {line})).toBe(preview);
});

test.each([
  [
    'Nightly workflow run failed for main branch',
    'Nightly failed on main',
    'workflow:"Nightly" is:failure branch:main',
  ],
  [
    'Test & lint workflow run, Attempt #2 cancelled for fix/#1 branch',
    'Test & lint cancelled on fix/#1',
    'workflow:"Test & lint" is:cancelled branch:fix/#1',
  ],
  ['Something else', 'Something else', null],
])('the CI title %j', (title, shown, query) => {
  const row = rowOf({type: 'CheckSuite', title});
  const {pathname, searchParams} = new URL(pageOf(row, 'https://github.com'));
  expect([titleOf(row), pathname, searchParams.get('query')]).toEqual([
    shown,
    '/a/b/actions',
    query,
  ]);
});

test.each([
  [0, 0, 0, 'Anything newer stays unread.'],
  [9, 0, 3, 'The 9 for you stay, and so do 3 snoozed and anything newer.'],
  [1, 0, 0, 'The 1 for you stays, and so does anything newer.'],
  [0, 28, 0, 'The other 28 stay, and so does anything newer.'],
  [
    9,
    28,
    3,
    'The 9 for you stay, and so do the other 28, 3 snoozed and anything newer.',
  ],
])(
  '%i for me, %i others and %i snoozed stay',
  (forMe, others, snoozed, words) => {
    expect(whatStays({forMe, others, snoozed})).toBe(words);
  },
);

test('a discussion with no address leads to a search for its title', () => {
  const row = rowOf({
    type: 'Discussion',
    subjectId: null,
    title: 'Is "is:open" & #2 a bug?',
  });
  const {pathname, searchParams} = new URL(pageOf(row, 'https://github.com'));
  expect([pathname, searchParams.get('discussions_q')]).toEqual([
    '/a/b/discussions',
    '"Is  is:open  & #2 a bug?" in:title',
  ]);
});
