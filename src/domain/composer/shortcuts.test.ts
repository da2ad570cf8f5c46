import fc from 'fast-check';

import {SHORTCUTS} from './shortcuts';

// « and » mark the selection.
function press(name, marked: string) {
  const [before, selected, after] = marked.split(/[«»]/);
  const {text, start, end} = SHORTCUTS[name]({
    text: `${before}${selected}${after}`,
    start: before!.length,
    end: before!.length + selected!.length,
  });
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

test.each([
  ['bold', 'a «b» c', 'a **«b»** c'],
  ['bold', 'a «b »c', 'a **«b»** c'],
  ['bold', 'a «»', 'a **«»**'],
  ['bold', 'a «**b**» c', 'a «b» c'],
  ['bold', '**«b»**', '«b»'],
  ['bold', '**«»**', '«»'],
  ['bold', '**strong«»**', '**strong**«»'],
  ['bold', '**strong «»**', '**strong** «»'],
  ['bold', '**_both«»_**', '**_both_**«»'],
  ['italic', 'snake_case _word«»_', 'snake_case _word_«»'],
  ['code', '`ls«»`', '`ls`«»'],
  ['bold', '«one \r\n\r\ntwo\n»', '«**one** \r\n\r\n**two**»\n'],
  ['bold', '«one\rtwo»', '«**one**\r**two**»'],
  ['bold', '«**one**\n\n**two**»', '«one\n\ntwo»'],
  ['italic', '«# a\n- [ ] b\n>\n> 1. c»', '«# _a_\n- [ ] _b_\n>\n> 1. _c_»'],
  ['italic', '**«b»**', '**_«b»_**'],
  ['code', 'run «ls»', 'run `«ls»`'],
  ['code', 'x\no«ne\ntw»o\ny', 'x\n```\n«one\ntwo»\n```\ny'],
  ['link', '«docs»', '[docs](«url»)'],
  ['link', '«https://a.example»', '[«»](https://a.example)'],
  ['link', '«»', '[«»](url)'],
  ['list', 'a\nb«»c', 'a\n- b«»c'],
  ['list', '«»\nb', '- «»\nb'],
  ['list', '«a\nb\n»c', '«- a\n- b»\nc'],
  ['list', '-«» a', '«»a'],
  ['quote', '«a\n\nb»', '«> a\n> \n> b»'],
  ['quote', '«> a\n> b»', '«a\nb»'],
  ['mention', 'cc«»', 'cc @«»'],
  ['mention', 'cc «mira»', 'cc @mira«»'],
])('%s turns %j into %j', (name, from, to) => {
  expect(press(name, from)).toBe(to);
});

test('no shortcut loses a letter or selects outside the text', () => {
  const part = fc.string({unit: fc.constantFrom(...'xy \n*_`>-')});
  const name = fc.constantFrom(...Object.keys(SHORTCUTS));
  const letters = (text: string) => text.replace(/[^xy]/g, '');
  fc.assert(
    fc.property(name, part, part, part, (shortcut, a, b, c) => {
      const text = a + b + c;
      const result = SHORTCUTS[shortcut]({
        text,
        start: a.length,
        end: a.length + b.length,
      });
      expect(letters(result.text)).toBe(letters(text));
      expect(result.start).toBeLessThanOrEqual(result.end);
      expect(result.end).toBeLessThanOrEqual(result.text.length);
    }),
    {seed: 5, numRuns: 500},
  );
});
