import {fileLines, fileRows} from './fileRows';

test('any line ending ends a line, and the last one adds none', () => {
  expect(fileRows(fileLines('a\r\n\n\tb\n'))).toMatchObject([
    {line: 1, text: 'a'},
    {line: 2, text: ''},
    {line: 3, text: '    b'},
  ]);
});

test('a long line takes several rows under one number, and no character is cut', () => {
  const text = `x${'😀'.repeat(500)}`;
  const rows = fileRows([text]);
  expect(rows).toMatchObject([
    {line: 1, offset: 0},
    {line: 1, offset: 799},
  ]);
  expect(rows.flatMap(row => [...row.text])).toEqual([...text]);
});
