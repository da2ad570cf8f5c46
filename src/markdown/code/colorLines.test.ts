import fc from 'fast-check';
import {languages} from 'sugar-high/lang';

import {dark, light} from 'src/theme/colors';

import {colorLines, languageOf} from './colorLines';

test.each([
  ['TS', 'typescript'],
  ['src/a.b/Main.kt', 'kotlin'],
  ['include/a.h', 'c'],
  ['ci/Dockerfile', 'dockerfile'],
  ['notes.txt', undefined],
  ['constructor', undefined],
])('%s is %s', (name, language) => {
  expect(languageOf(name)).toBe(language);
});

test('colouring never changes the code', () => {
  const code = fc.string({
    unit: fc.constantFrom(...'a1 \n\r\t"\'`/*<>{}#\\é😀', 'if'),
  });
  fc.assert(
    fc.property(code, fc.constantFrom(...languages), (text, {id}) => {
      const joined = colorLines(text, id).map(line =>
        line.map(token => token.text).join(''),
      );
      expect(joined.join('\n')).toBe(text);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a line with hundreds of tokens is coloured only at its start', () => {
  const [tokens] = colorLines('if"a"'.repeat(190), 'javascript');
  expect(tokens).toHaveLength(121);
  expect(tokens[0]).toEqual({text: 'if', color: 'syntaxKeyword'});
  expect(tokens.at(-1).color).toBeUndefined();
});

function luminance(hex) {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const value = parseInt(hex.substr(1 + 2 * index, 2), 16) / 255;
    return (
      total +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);
}

test.each([light, dark])('syntax colours keep a contrast of 4.5', colors => {
  for (const name of Object.keys(colors).filter(key =>
    key.startsWith('syntax'),
  )) {
    for (const ground of ['page', 'card', 'code', 'added', 'removed']) {
      const ratio = luminance(colors[name]) / luminance(colors[ground]);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }
  }
});
