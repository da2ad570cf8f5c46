import {shortPath} from './wording';

test.each([
  ['src/a.ts', 'src/a.ts'],
  ['packages/core/src/a.ts', '…/src/a.ts'],
  ['src/a-long-file-name.ts', '…/a-long-file-name.ts'],
  ['a-long-file-name.ts', 'a-long-file-name.ts'],
])('%s is shortened to %s', (path, short) => {
  expect(shortPath(path, 12)).toBe(short);
});
