import fc from 'fast-check';

import {searchQuery, withoutState} from './searchQuery';

const SCOPE = 'repo:a/b is:issue is:open ';
const terms = (text: string) =>
  searchQuery({repo: 'a/b', type: 'Issue', state: 'open', text}).slice(
    SCOPE.length,
  );

test.each([
  ['crash  起動', 'crash 起動'],
  ['#12', '12'],
  [
    'Label:“good first issue” -author:@me',
    'label:"good first issue" -author:@me',
  ],
  ['"empty file', '"empty file"'],
  ['a OR b', 'a "OR" b'],
  ['REPO:x/y org:x is:x', '"REPO x/y" "org x" "is x"'],
  ['TypeError: --force', '"TypeError:" "-force"'],
  ['x) (y', '"x)" "(y"'],
])('%s', (text, expected) => expect(terms(text)).toBe(expected));

test.each([
  ['is:closed leak', 'is:issue is:closed leak'],
  ['leak State:Closed', 'is:issue is:closed leak'],
  ['Is: closed leak', 'is:issue is:closed leak'],
  ['-is:open leak', 'is:issue is:closed leak'],
  ['repo:A/b is:issue is:open leak', 'is:issue is:open leak'],
  ['is:pr is:merged leak', 'is:pr is:closed is:merged leak'],
  ['"is:closed leak"', 'is:issue is:open "is:closed leak"'],
])('%s chooses the list', (text, expected) => {
  expect(searchQuery({repo: 'a/b', type: 'Issue', state: 'open', text})).toBe(
    `repo:a/b ${expected}`,
  );
});

test('a chip drops the typed state', () => {
  expect(
    ['is:closed leak', 'leak is:merged', 'leak '].map(withoutState),
  ).toEqual(['leak', 'leak', 'leak ']);
});

test('outside quotes, no typed text leaves a place, an operator or a bracket', () => {
  const piece = fc.constantFrom(
    ...'repo: org: user: is: label: OR NOT x/y a " \\ ( ) - : , “'.split(' '),
    ' ',
    '\n',
  );
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 12}), pieces => {
      const bare = terms(pieces.join('')).replace(/"[^"\\]*"/g, '_');
      expect(bare).not.toMatch(
        /["()\\]|(^| )-?(repo|org|user|is):|(^| )(OR|NOT)( |$)/,
      );
    }),
    {seed: 6, numRuns: 2000},
  );
});
