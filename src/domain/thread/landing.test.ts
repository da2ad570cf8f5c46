import {landingTarget, readUpTo} from './landing';
import {threadRows} from './rows';
import {lastReadOf, withVisit} from './visits';

const comment = (id, createdAt, fields = {}) => ({
  id,
  kind: 'comment',
  body: id,
  url: `https://github.com/o/n/pull/1#${id}`,
  createdAt,
  ...fields,
});
const commit = (id, createdAt, login = 'mira') => ({
  id,
  kind: 'event',
  type: 'committed',
  actor: {login},
  createdAt,
  link: {name: id},
});
const mine = (id, createdAt, fields = {}) =>
  comment(id, createdAt, {viewerDidAuthor: true, ...fields});

function read(tail, landing, {opened = [], ...fields} = {} as any) {
  const thread: any = {
    type: 'PullRequest',
    pull: {headOid: tail.findLast(item => item.link)?.id},
    opening: comment('opening', 1),
    timeline: {head: [], gap: null, tail},
    reviewThreads: [],
    ...fields,
  };
  const rows = threadRows(thread, {
    ...landing,
    lastReadAt: readUpTo(thread, landing),
    viewer: 'ana',
    opened: new Map(opened),
    cellsOf: () => [],
  });
  const names = rows.slice(2).flatMap(row => {
    if (row.kind === 'divider') return `[${row.count} new]`;
    if (row.kind === 'earlierReplies') return `[${row.count} earlier]`;
    if (row.kind === 'comment') return row.key;
    return 'run' in row ? row.run.map(({id}) => id) : [];
  });
  return {names: names.join(' '), target: landingTarget(thread, rows, landing)};
}

describe('what is new since a read at time 10', () => {
  const seen = (oid, seenAt = 10) => ({lastHead: {oid, seenAt}});
  test.each([
    [
      'a commit made before it and pushed after',
      [commit('A', 2), comment('old', 5), commit('B', 8)],
      seen('A'),
      'A old [1 new] B',
    ],
    [
      'the same, listed by its date',
      [commit('A', 2), commit('B', 3), comment('old', 5)],
      seen('A'),
      'A old [1 new] B',
    ],
    [
      'commits after a force-push',
      [commit('A', 2), comment('old', 5), commit('C', 3)],
      seen('B'),
      'A old [1 new] C',
    ],
    [
      'not a commit that was seen, whatever its date',
      [commit('A', 99)],
      seen('A'),
      'A',
    ],
    [
      'not commits that were read elsewhere since',
      [commit('A', 2), commit('B', 4), comment('old', 5), commit('C', 6)],
      seen('A', 3),
      'A B old [1 new] C',
    ],
    [
      'not my own commit',
      [commit('A', 2), commit('B', 12, 'ana')],
      seen('A'),
      'A B',
    ],
    [
      'an old commit after a new comment, with no head seen',
      [commit('A', 2), comment('new', 12), commit('B', 3)],
      {},
      'A [2 new] new B',
    ],
    [
      'only what follows my own comment',
      [comment('a', 11), mine('b', 12), comment('c', 13)],
      {},
      'a b [1 new] c',
    ],
    [
      'what precedes a comment that I write during the visit',
      [comment('a', 11), mine('b', 25)],
      {},
      '[1 new] a b',
    ],
    [
      'what precedes my reply to one remark',
      [comment('a', 11), mine('b', 12, {verdict: 'commented', body: ''})],
      {},
      '[1 new] a',
    ],
  ])('%s', (_, items, landing, names) => {
    expect(read(items, {lastReadAt: 10, updatedAt: 20, ...landing}).names).toBe(
      names,
    );
  });
});

test.each([
  [
    'a notification with something new',
    {updatedAt: 9, lastReadAt: 4},
    {key: 'divider'},
  ],
  ['a notification with nothing new', {updatedAt: 9, lastReadAt: 6}, 'end'],
  ['a notification never read', {updatedAt: 9, lastReadAt: null}, 'top'],
  ['a bookmark with something new', {lastReadAt: 4}, {key: 'divider'}],
  ['a bookmark with nothing new', {lastReadAt: 6}, 'top'],
  [
    'a link to a comment',
    {lastReadAt: 4, anchor: 'issuecomment-1'},
    {key: 'issuecomment-1'},
  ],
  [
    'a link to a deleted comment',
    {lastReadAt: 4, anchor: 'issuecomment-2'},
    {key: 'divider'},
  ],
])('%s lands', (_, landing, target) => {
  expect(read([comment('issuecomment-1', 5)], landing).target).toEqual(target);
});

test.each([
  ['eight old replies fold', 8, 'x', [], '[1 new] [8 earlier] new'],
  ['they unfold', 2, 'x', [['T/earlier', true]], '[1 new] [2 earlier] 0 1 new'],
  ['one short remark stays', 1, 'x', [], '[1 new] 0 new'],
  ['one long remark folds', 1, 'x'.repeat(900), [], '[1 new] [1 earlier] new'],
])('above a new reply, %s', (_, count, body, opened, names) => {
  const old = Array.from({length: count}, (_, n) => comment(`${n}`, 5, {body}));
  const reviewThreads = [{id: 'T', comments: [...old, comment('new', 12)]}];
  expect(read([], {lastReadAt: 10}, {reviewThreads, opened}).names).toBe(names);
});

test('the last read is the latest that any source knows of', () => {
  expect(lastReadOf(undefined, [null, undefined]).lastReadAt).toBeNull();
  expect(lastReadOf({readUpTo: 5, headOid: 'A'}, [null, 7])).toEqual({
    lastReadAt: 7,
    lastHead: {oid: 'A', seenAt: 5},
  });
});

test('visits never go back, and the least recent of over 1,000 is dropped', () => {
  let visits = {};
  for (let n = 0; n < 1000; n++)
    visits = withVisit(visits, `o/n#${n}`, {readUpTo: 5});
  expect(withVisit(visits, 'o/n#0', {readUpTo: 4})).toBe(visits);
  visits = withVisit(visits, 'o/n#0', {readUpTo: 6});
  visits = withVisit(visits, 'o/n#1000', {readUpTo: 6});
  expect(['o/n#0' in visits, 'o/n#1' in visits]).toEqual([true, false]);
});
