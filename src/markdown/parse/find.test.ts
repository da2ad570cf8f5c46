import {plainWords} from './find';

test.each([
  ['Try:\r\n```suggestion\r\na * b\r\n```', 'Try:\nSuggested change:\na * b'],
  ['```suggestion\n```', 'Suggested change:\nremove these lines'],
  [
    '# Why\n- **one** `two`\n- [three](https://a.example)',
    'Why\none two\nthree',
  ],
  [
    '<!-- Fill this in -->\nSee ![the log](a.png) <!-- too',
    'See the log <!-- too',
  ],
])('the plain words of %j', (text, words) => {
  expect(plainWords(text)).toBe(words);
});
