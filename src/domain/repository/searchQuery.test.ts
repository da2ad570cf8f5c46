import fc from 'fast-check';

import {searchQuery} from './searchQuery';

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
  ['REPO:x/y org:x is:pr', '"REPO x/y" "org x" "is pr"'],
  ['TypeError: --force', '"TypeError:" "-force"'],
  ['x) (y', '"x)" "(y"'],
])('%s', (text, expected) => expect(terms(text)).toBe(expected));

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
