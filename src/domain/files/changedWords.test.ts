import {changedWords} from './changedWords';
import {parsePatch, replacementLines} from './diff';

const wordsOf = line =>
  changedWords(line).map(({start, end}) => line.text.slice(start, end));

test.each([
  ['await retry(send);', 'await resume(send);', ['retry'], ['resume']],
  ['f(a)', 'f(a, b)', [], [', b']],
  [
    'say one two now please',
    'say six ten now please',
    ['one two'],
    ['six ten'],
  ],
  ['  go();', '    go();', ['  '], ['    ']],
  ['const face = "😀";', 'const face = "😁";', ['😀'], ['😁']],
  ['return total;', 'throw new Error(why);', [], []],
])('%j to %j', (before, after, removed, added) => {
  expect(replacementLines([before], [after], 9).map(wordsOf)).toEqual([
    removed,
    added,
  ]);
});

test('pairs lines only within one change', () => {
  const [, ...lines] = parsePatch(
    '@@ -1 +1 @@\n-a\n-b\n+c\n keep\n+d\n-e\n\\ No newline\n+f',
  );
  expect(lines.map(line => line.counterpart ?? '.').join('')).toBe('c.a..f.e');
});
