import {changesOfRun, sinceLooked} from './since';

const commit = (oid, createdAt) => ({
  id: oid,
  kind: 'event',
  type: 'committed',
  oid,
  link: {name: oid},
  createdAt,
});
const forcePush = (beforeOid, oid, createdAt) => ({
  ...commit(oid, createdAt),
  id: 'forced',
  type: 'forcePushed',
  beforeOid,
});
const comment = createdAt => ({kind: 'comment', body: 'Hi', createdAt});
const review = (commitOid, createdAt, rest = {}) => ({
  kind: 'review',
  verdict: 'approved',
  body: '',
  viewerDidAuthor: true,
  commitOid,
  createdAt,
  ...rest,
});
const pullWith = tail => ({
  repo: 'a/b',
  pull: {headOid: 'c'},
  timeline: {head: [], gap: null, tail},
  reviewThreads: [],
});
const seen = (oid, at, lastReadAt = at) => ({
  lastReadAt,
  lastHead: {oid, seenAt: at},
});
const NEVER = {lastReadAt: null};
const [a, b, c] = [commit('a', 10), commit('b', 20), commit('c', 30)];

test.each([
  ['never looked', [a, b, c], NEVER, undefined],
  ['read here', [a, b, c], seen('a', 15), 'a'],
  ['nothing pushed since', [a, b, c], seen('c', 35), undefined],
  ['read on the web', [a, b, c], {lastReadAt: 25}, 'c~1'],
  ['made before the read, pushed after', [a, b, c], seen('a', 40), 'a'],
  ['reviewed, never read', [a, review('a', 15), b, c], NEVER, 'a'],
  ['reviewed after reading', [a, b, review('b', 25), c], seen('a', 15), 'b'],
  ['read after reviewing', [a, review('a', 15), b, c], seen('b', 25), 'b'],
  [
    'read here, then on the web',
    [a, b, comment(22), c],
    seen('a', 15, 25),
    'c~1',
  ],
  [
    'only replied',
    [a, b, c, review('c', 35, {verdict: 'commented'})],
    seen('a', 15),
    'a',
  ],
  [
    'review not sent',
    [a, b, c, review('c', 35, {isPending: true})],
    seen('a', 15),
    'a',
  ],
  ['force-pushed', [c, forcePush('b', 'c', 31)], seen('a', 15), 'a'],
  [
    'force-pushed, read on the web',
    [c, forcePush('b', 'c', 31)],
    {lastReadAt: 25},
    'b',
  ],
])('since you looked: %s', (_, items, read, base) => {
  expect(sinceLooked(pullWith(items), read)?.base).toBe(base);
});

test.each(['b', 'c~1'])('only runs after %s lead to all that is new', base => {
  const pull = pullWith([a, b, c]);
  const since = {kind: 'range', repo: 'a/b', base, head: 'c'};
  expect(changesOfRun(pull, [c], since)).toBe(since);
  expect(changesOfRun(pull, [a, b], since)).toMatchObject({
    base: 'a~1',
    head: 'b',
  });
  expect(changesOfRun(pull, [a], since)).toMatchObject({
    kind: 'commit',
    oid: 'a',
  });
});
