import {findFile, nextPageToSearch} from './findFile';
import {isGenerated} from './generated';
import {nextThread, threadsToVisit} from './threads';

test.each([
  ['package-lock.json', true],
  ['web/yarn.lock', true],
  ['go.sum', true],
  ['static/app.min.js', true],
  ['api/user.pb.go', true],
  ['src/operations.generated.ts', true],
  ['src/lock.ts', false],
  ['src/admin.js', false],
  ['my-package-lock.json.md', false],
])('%s is generated: %s', (path, expected) => {
  expect(isGenerated(path)).toBe(expected);
});

test('a path leads to its renamed file, unless a new file took it', () => {
  const moved = {path: 'b', previousPath: 'a', status: 'renamed'};
  expect(findFile([moved], 'a')).toBe(moved);
  expect(findFile([moved, {path: 'a'}], 'a')).toEqual({path: 'a'});
  expect(findFile([{...moved, status: 'copied'}], 'a')).toBeUndefined();
});

function search(path, pageWithFile) {
  const read = new Map();
  let page = 1;
  while (page && page !== pageWithFile) {
    read.set(page, `${100 + page}/z`);
    page = nextPageToSearch(path, read, 30);
  }
  return {page, requests: read.size + (page ? 1 : 0)};
}

test('finds a file among 30 pages in six requests', () => {
  for (let page = 1; page <= 30; page++) {
    const found = search(`${100 + page}/a`, page);
    expect(found.page).toBe(page);
    expect(found.requests).toBeLessThanOrEqual(6);
  }
});

test('tries every page, once, for a file that is out of order or gone', () => {
  expect(search('103/a', 27).page).toBe(27);
  expect(search('103/a', 99)).toEqual({page: undefined, requests: 30});
});

describe('Next thread', () => {
  const thread = (id, path, line, rest = {}) => ({
    id,
    path,
    line,
    comments: [{kind: 'reviewComment', createdAt: 1}],
    ...rest,
  });
  const files = [{path: 'm'}, {path: 'n'}];
  const threads = [
    thread('ahead', 'z', 1),
    thread('second', 'm', 9),
    thread('first', 'm', 2),
    thread('resolved', 'm', 3, {isResolved: true}),
    thread('answered', 'n', 3, {
      isResolved: true,
      comments: [{kind: 'reviewComment', createdAt: 9}],
    }),
    thread('behind', 'a', 1),
  ];
  const loaded = {files, hasPrevious: true, hasNext: true};
  const reading = {lastReadAt: 5, viewer: 'ana'};
  const rows = [
    {kind: 'file', key: 'm', file: files[0]},
    {kind: 'thread', key: 'first'},
    {kind: 'thread', key: 'second'},
    {kind: 'file', key: 'n, folded', file: files[1]},
  ];
  const from = (index, pages = loaded) =>
    nextThread(threadsToVisit(pages, threads, reading), rows, index)?.threadId;

  test('goes down through folded files and pages not yet loaded', () => {
    expect([0, 1, 2, 3].map(index => from(index))).toEqual([
      'first',
      'second',
      'answered',
      'ahead',
    ]);
  });

  test('starts again after the last', () => {
    expect(from(3, {...loaded, hasNext: false})).toBe('behind');
    expect(from(3, {files})).toBe('first');
  });
});
