import {threadRows} from './rows';

/** "a" is a comment and "a1" a reply to it. Each was written at the time given. */
const TIMES = {a: 1, a1: 2, a2: 7, b: 3, b1: 4, c: 5};

function rowsOf(lastReadAt, {answer = '', own = '', focusId = undefined} = {}) {
  const tail = Object.entries(TIMES).map(([id, createdAt]) => ({
    id,
    createdAt,
    kind: 'discussionComment',
    body: id,
    parentId: id[1] && id[0],
    isAnswer: id === answer,
    viewerDidAuthor: id === own,
  }));
  const thread: any = {
    opening: {id: 'top', body: ''},
    timeline: {head: [], gap: null, tail},
  };
  const layout = {
    lastReadAt,
    focusId,
    viewer: 'me',
    opened: new Map(),
    cellsOf: () => [],
  };
  return threadRows(thread, layout)
    .flatMap(row => {
      if (row.kind === 'comment' && row.hasReply) return [row.key, 'Reply'];
      return 'count' in row ? `${row.kind}:${row.count}` : row.key;
    })
    .slice(2)
    .join(' ');
}

test.each([
  [null, {}, 'a a1 a2 Reply b b1 Reply c Reply'],
  [6, {}, 'b b1 Reply c Reply divider:1 earlierReplies:2 a2 Reply'],
  [6, {own: 'a2'}, 'a a1 a2 Reply b b1 Reply c Reply'],
  [
    6,
    {answer: 'a1'},
    'b b1 Reply c Reply divider:1 earlierReplies:2 a a1 a2 Reply',
  ],
  [
    6,
    {focusId: 'a'},
    'b b1 Reply c Reply divider:1 earlierReplies:2 a a1 a2 Reply',
  ],
  [3, {}, 'divider:3 b b1 Reply c Reply earlierReplies:2 a2 Reply'],
])('a discussion read up to %s, with %j', (lastReadAt, options, rows) => {
  expect(rowsOf(lastReadAt, options)).toBe(rows);
});
