import fc from 'fast-check';

import {nextPagingStep, vanishedRows} from './paging';

const listOf = (count: number) =>
  Array.from({length: count}, (_, id) => `${id}@1`);

/** Reads `list` by offset, calling `meddle` before each request but the first. */
function readAll(list: string[], maxPerPage: number, meddle = () => {}) {
  const pages = [];
  for (;;) {
    const step = nextPagingStep(pages, maxPerPage);
    if (step.kind !== 'load') return {kind: step.kind, pages};
    for (const {page, perPage} of step.ranges) {
      if (pages.length) meddle();
      pages.push({
        page,
        perPage,
        keys: list.slice((page - 1) * perPage, page * perPage),
        hasNext: list.length > page * perPage,
        lastPage: Math.ceil(list.length / perPage),
      });
    }
  }
}

test.each([
  [0, 50, 1, 'whole'],
  [50, 50, 1, 'whole'],
  [51, 50, 3, 'whole'],
  [300, 50, 8, 'whole'],
  [1000, 50, 25, 'whole'],
  [100, 100, 1, 'whole'],
])(
  '%i rows at %i a page take %i requests',
  (count, perPage, requests, kind) => {
    const result = readAll(listOf(count), perPage);
    expect([result.pages.length, result.kind]).toEqual([requests, kind]);
  },
);

test('a list past the limit is read up to it', () => {
  const {kind, pages} = readAll(listOf(12_000), 50);
  expect(kind).toBe('pastLimit');
  expect(new Set(pages.flatMap(page => page.keys)).size).toBeLessThan(10_050);
});

test('a pass called whole has every row that stayed unread throughout', () => {
  const change = fc.tuple(
    fc.nat(600),
    fc.constantFrom(0, 0, 1, 5, 60),
    fc.boolean(),
  );
  let wholeCount = 0;
  fc.assert(
    fc.property(
      fc.nat(600),
      fc.array(change, {maxLength: 8}),
      (count, changes) => {
        const list = listOf(count);
        const {kind, pages} = readAll(list, 50, () => {
          const [at, removed, doesArrive] = changes.pop() ?? [0, 0, false];
          list.splice(at % (list.length + 1), removed);
          if (doesArrive) list.unshift(`new${changes.length}@2`);
        });
        if (kind !== 'whole') return;
        wholeCount++;
        const met = new Set(pages.flatMap(page => page.keys));
        expect(list.filter(key => key.endsWith('@1') && !met.has(key))).toEqual(
          [],
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
  expect(wholeCount).toBeGreaterThan(290);
});

test('a row met in a newer version has not vanished', () => {
  const known = ['1', '2'].map(id => ({id, updatedAt: 1}));
  const pages = [
    {page: 1, perPage: 50, keys: ['1@2'], hasNext: false, lastPage: null},
  ];
  expect(vanishedRows({known, pages, startedAt: 0})).toEqual([known[1]]);
});
