import {fileRows} from './fileRows';

test('any line ending ends a line, and the last one adds none', () => {
  expect(fileRows('a\r\n\n\tb\n')).toEqual([
    {line: 1, text: 'a'},
    {line: 2, text: ''},
    {line: 3, text: '    b'},
  ]);
});

test('a long line takes several rows under one number, and no character is cut', () => {
  const text = `x${'😀'.repeat(500)}`;
  const rows = fileRows(text);
  expect(rows.map(row => row.line)).toEqual([1, null]);
  expect(rows.flatMap(row => [...row.text])).toEqual([...text]);
});
