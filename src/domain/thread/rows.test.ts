import {threadRows} from './rows';

test.each([
  [0, ['top: byline foot']],
  [1, ['top: byline a foot']],
  [3, ['top: byline a', 'b: b', 'c: c foot']],
])('a body of %i cells', (count, expected) => {
  const thread: any = {
    opening: {id: 'top', body: ''},
    timeline: {head: [], gap: null, tail: []},
    reviewThreads: [],
  };
  const rows = threadRows(thread, {
    lastReadAt: null,
    viewer: 'me',
    opened: new Map(),
    cellsOf: () => [...'abc'].slice(0, count).map(key => ({key})),
  });
  expect(
    rows.flatMap(row => {
      if (row.kind !== 'comment') return [];
      const parts = [
        row.byline && 'byline',
        row.cell?.key,
        row.hasFoot && 'foot',
      ];
      return `${row.key}: ${parts.filter(Boolean).join(' ')}`;
    }),
  ).toEqual(expected);
});
