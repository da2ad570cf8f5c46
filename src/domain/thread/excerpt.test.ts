import {suggestionLines, withoutSharedIndent} from './excerpt';

const diffOf = (lines, suggested) =>
  suggestionLines({path: 'a.ts', firstLine: 5, lines}, suggested);

test.each([
  ['a b c', 'a B c', ['6 removed b', '6 added B']],
  ['a b', 'a x b', ['6 added x']],
  ['a a', 'a', ['6 removed a']],
  ['a', 'a', ['5 removed a', '5 added a']],
])('replacing %j with %j shows what changes', (before, after, shown) => {
  expect(
    diffOf(before.split(' '), after.split(' ')).map(
      ({left, right, change, text}) => `${right ?? left} ${change} ${text}`,
    ),
  ).toEqual(shown);
});

test.each([
  [
    ['    a', '', '      b'],
    ['a', '', '  b'],
  ],
  [
    ['\ta', ' a'],
    ['\ta', ' a'],
  ],
])('only the shared indent of %j goes', (texts, shown) => {
  expect(withoutSharedIndent(diffOf([], texts)).map(({text}) => text)).toEqual(
    shown,
  );
});
