import {parsePatch, withThreads} from './diff';

const PATCH =
  '@@ -8,2 +8,2 @@ send\r\n keep\r\n--- old\r\n+@@ -1 +1 @@\r\n\\ No newline at end of file\n@@ -30 +30 @@\n last';

test('numbers each side, whatever a line begins with', () => {
  expect(
    parsePatch(PATCH).map(({change, left, right, text}) => [
      change,
      left,
      right,
      text,
    ]),
  ).toEqual([
    ['hunk', null, null, '@@ -8,2 +8,2 @@ send'],
    ['context', 8, 8, 'keep'],
    ['removed', 9, null, '-- old'],
    ['added', null, 9, '@@ -1 +1 @@'],
    ['note', null, null, ' No newline at end of file'],
    ['hunk', null, null, '@@ -30 +30 @@'],
    ['context', 30, 30, 'last'],
  ]);
});

test('cuts a long line into rows without splitting a character', () => {
  const text = `x${'😀'.repeat(1000)}`;
  const [, ...pieces] = parsePatch(`@@ -0,0 +1 @@\n+${text}`);
  expect(pieces.map(piece => [[...piece.text].length, piece.right])).toEqual([
    [600, 1],
    [401, null],
  ]);
  expect(pieces.map(piece => piece.text).join('')).toBe(text);
});

test('puts threads under their line and side, and the rest first', () => {
  const threads = [
    {id: 'right', side: 'RIGHT', line: 30},
    {id: 'left', side: 'LEFT', line: 9},
    {id: 'outdated', side: 'RIGHT', line: 8, isOutdated: true},
    {id: 'file', side: 'RIGHT', line: null},
  ];
  const rows = withThreads(
    parsePatch(PATCH),
    threads,
    ['LEFT', 'RIGHT'],
    ({id}) => [id],
  );
  const places = Object.fromEntries(
    threads.map(({id}) => [id, rows.indexOf(id)]),
  );
  expect(places).toEqual({outdated: 0, file: 1, left: 5, right: 10});
});
