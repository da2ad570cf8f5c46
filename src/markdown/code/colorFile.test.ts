import {colorNextLines, sliceTokens} from './colorFile';
import {colorLines} from './colorLines';

test.each([
  ['javascript', '/*', '*/'],
  ['javascript', 'const s = `', '`;'],
  ['c', '/*', '*/'],
  ['python', '"""', '"""'],
])(
  '%s between %s and %s is coloured in steps as it is whole',
  (language, open, close) => {
    const lines = [3, 700, 40, 2500, 1].flatMap(size => [
      'x = 1',
      open,
      ...Array.from({length: size}, (_, n) => (n % 7 ? 'return if x' : '')),
      close,
    ]);
    const steps = [];
    while (steps.flat().length < lines.length)
      steps.push(colorNextLines(lines, steps.flat().length, language));
    expect(steps.length).toBeGreaterThan(1);
    expect(steps.flat()).toEqual(colorLines(lines.join('\n'), language));
    expect(steps[0][3][0].color).toMatch(/Comment|String/);
  },
);

test('a slice of tokens keeps their colours', () => {
  const tokens = [
    {text: 'let', color: 'syntaxKeyword'},
    {text: ' ab'},
    {text: ';'},
  ];
  expect(sliceTokens(tokens, 2, 5)).toEqual([
    {text: 't', color: 'syntaxKeyword'},
    {text: ' a'},
  ]);
});
