import {linkTarget} from './links';

const thread = {
  kind: 'thread',
  type: 'Issue',
  repo: 'harbor/engine',
  number: 12,
};
const file = {kind: 'code', repo: 'a/b', ref: 'v1', path: 'a'};
const pull = {...thread, type: 'PullRequest'};

test.each([
  ['https://github.com/harbor/engine/issues/12', thread],
  ['HTTP://WWW.GitHub.com/harbor/engine/pull/12/?w=1', pull],
  [
    'https://github.com/harbor/engine/issues/12#issuecomment-9',
    {...thread, anchor: 'issuecomment-9'},
  ],
  ['https://github.com/harbor/engine/pull/12/files', {...pull, tab: 'files'}],
  [
    'https://github.com/harbor/engine/pull/12/files#r5',
    {...pull, anchor: 'r5'},
  ],
  [
    'https://github.com/harbor/engine.js.git',
    {kind: 'repository', repo: 'harbor/engine.js'},
  ],
  [
    'https://github.com/a/b/blob/v1/C%23/100%25.md?plain=1#L7-L9',
    {
      kind: 'code',
      repo: 'a/b',
      ref: 'v1',
      path: 'C#/100%.md',
      lines: {first: 7, last: 9},
      isSource: true,
    },
  ],
  [
    'https://github.com/a/b/blob/v1/a#L9C2-L7C14',
    {...file, lines: {first: 7, last: 9}, isSource: true},
  ],
  [
    'https://github.com/a/b/blob/v1/a#L3',
    {...file, lines: {first: 3, last: 3}, isSource: true},
  ],
  ['https://github.com/a/b/blob/v1/a?plain=1', {...file, isSource: true}],
  ['https://github.com/a/b/blob/v1/a#L2-cache', {...file, anchor: 'L2-cache'}],
  [
    'https://github.com/a/b/tree/refs/heads/main/50%/',
    {kind: 'code', repo: 'a/b', ref: 'main', path: '50%'},
  ],
  [
    'https://github.com/a/b/tree/main',
    {kind: 'code', repo: 'a/b', ref: 'main', path: ''},
  ],
  [
    'https://github.com/harbor/engine/discussions/12#discussioncomment-3',
    {...thread, type: 'Discussion', anchor: 'discussioncomment-3'},
  ],
  [
    'https://github.com/a/b/commit/0A1b2c3',
    {kind: 'thread', type: 'Commit', repo: 'a/b', oid: '0a1b2c3'},
  ],
  [
    'https://github.com/a/b/releases/tag/%40a%2Fb%401.0/',
    {kind: 'thread', type: 'Release', repo: 'a/b', release: 'tag/@a/b@1.0'},
  ],
  ['https://github.com/a/b/releases/download/v1/a.zip', null],
  ['https://github.com/a/b/commit/0a1b2c3.patch', null],
  ['https://github.com/a/b/discussions/categories/ideas', null],
  ['https://github.com/a/b/pull/12/checks', null],
  ['https://github.com/harbor', null],
  ['https://github.com/harbor/engine/issues/new', null],
  ['https://github.com/harbor/engine/milestone/12', null],
  ['https://github.com/orgs/harbor', null],
  ['https://github.com/harbor/engine/actions', null],
  ['https://github.com.example.org/harbor/engine', null],
  ['https://github.com@example.org/harbor/engine', null],
  ['mailto:github.com/harbor/engine', null],
])('%s', (url, target) => {
  expect(linkTarget(url, 'https://github.com')).toEqual(target);
});
