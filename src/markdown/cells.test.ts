import fc from 'fast-check';

import {BASE_OPTIONS} from 'test/markdown';

import {markdownCells} from './cells';
import {contentOf} from './layout/blocks';
import {layoutCell} from './layout/layoutCell';
import {isPlain} from './layout/nodes';
import {TOO_DENSE} from './limits';
import {wholeDocument} from './parse/document';

const lines = (count, line) =>
  Array.from({length: count}, (_, index) => line(index)).join('\n');
// A part that is too dense keeps its words, and gains only a notice.
const words = node =>
  (node.content ?? '').replace(TOO_DENSE, '') +
  node.children.map(words).join('');
const squeezed = nodes => nodes.map(words).join('').replace(/\s/g, '');

const LONG = {
  code: `\`\`\`js\n${lines(700, n => `let a${n};`)}\n\`\`\``,
  table: `|a|b|\n|-|-|\n${lines(500, n => `|${n}|*x*|`)}`,
  list: lines(500, n => `${'  '.repeat(n % 3)}- item ${n}`),
  quotes: lines(300, n => `${'> '.repeat(1 + (n % 5))}said ${n}\n>`),
  log: lines(400, n => `line ${n} of a **log**`),
  'one line': lines(300, n => `[a link](<https://a.dev/${n} b>)`).replace(
    /\n/g,
    ' ',
  ),
  'HTML table': `<table>${lines(300, n => `<tr><td>${n}<td><b>x</b>`).replace(/\n/g, '')}</table>`,
  'HTML text': `<div>\n${lines(600, n => `text &amp; ${n}`)}\n</div>`,
};
const SHORT = [
  '# Title',
  'a [ref] b',
  '[ref]: /x',
  '<div>',
  '</div>',
  '<details open>',
  '</details>',
  '<!--',
  '-->',
  '```',
  '---',
  '<table><tr><td>',
  '- [ ] a',
];

test('a blank body has no cell, and a short one has one', () => {
  expect(markdownCells('a', ' \r\n')).toEqual([]);
  expect(markdownCells('a', 'Hi\n\n# There')).toMatchObject([
    {first: true, last: true},
  ]);
});

test.each(Object.entries(LONG))('a long %s is spread over cells', (_, body) => {
  const drawn = markdownCells('a', body).map(cell =>
    layoutCell(cell, BASE_OPTIONS),
  );
  const whole = squeezed(drawn);
  expect(Math.max(...drawn.map(node => squeezed([node]).length))).toBeLessThan(
    whole.length / 2,
  );
  expect(whole).not.toMatch(/[<*[|]/);
});

test('cells together show what the whole shows, with CRLF or LF', () => {
  const body = fc.array(fc.constantFrom(...Object.values(LONG), ...SHORT), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(body, parts => {
      const text = parts.join('\n\n');
      const cells = markdownCells('a', text.replace(/\n/g, '\r\n'));
      const inCells = squeezed(
        cells.map(cell => layoutCell(cell, BASE_OPTIONS)),
      );
      // As one cell the whole would be too dense, so it is laid out directly.
      const {root, definitions} = wholeDocument(text);
      const whole = contentOf(root, {
        range: {from: 0, to: Infinity},
        options: BASE_OPTIONS,
        definitions,
        toggled: [],
        format: {},
        depth: 0,
      });
      expect(inCells).toBe(squeezed([whole]));
    }),
    {seed: 3, numRuns: 40},
  );
});

test('the first cell finds a link that is defined far below', () => {
  const [first] = markdownCells(
    'a',
    `[badge][b]\n\n${'text\n\n'.repeat(9000)}[b]: https://b.dev`,
  );
  expect(
    layoutCell(first, BASE_OPTIONS).children[0].children[0].format.href,
  ).toBe('https://b.dev');
});

test('every part of a long table has the same columns', () => {
  const body = `|a|b|\n|-|-|\n${lines(3000, n => `|${'x'.repeat(n / 100)}|y|`)}`;
  const widths = markdownCells('a', body).map(cell =>
    layoutCell(cell, BASE_OPTIONS)
      .children[0].children[0].children.map(({width}) => width)
      .join(),
  );
  expect(new Set(widths).size).toBe(1);
});

test.each([
  [':white_check_mark:', '✅'],
  ['https://github.com/harbor/engine/issues/12', '#12'],
])('a column of %s is as wide as one of %s', (source, shown) => {
  const widthOf = text => {
    const [cell] = markdownCells('a', `|a|\n|-|\n|${text}|`);
    return layoutCell(cell, BASE_OPTIONS).children[0].children[0].children[0]
      .width;
  };
  expect(widthOf(source)).toBe(widthOf(shown));
});

const viewCount = node =>
  node.children.reduce(
    (count, child) => count + viewCount(child),
    Number(node.type !== 'text' || !isPlain(node.format)),
  );

test.each([
  [
    'short rows under a wide header',
    `${'|a'.repeat(50)}\n${'|-'.repeat(50)}\n${'x\n'.repeat(2000)}`,
  ],
  ['spanning rows', `<table>${'<tr><td colspan=50 rowspan=50>'.repeat(500)}`],
  ['one long row', `<table><tr><td>${'<b>x</b>'.repeat(2000)}`],
  ['footnote marks', `[^a]: Note\n\n${'[^a]'.repeat(3000)}`],
  ['empty items', '-\n'.repeat(8000)],
  ['blank lines', `a${'\n'.repeat(60_000)}b`],
  ['headings', '# a\n\n'.repeat(3000)],
])('%s make neither a huge cell nor a huge number of cells', (_, body) => {
  const drawn = markdownCells('a', body).map(cell =>
    layoutCell(cell, BASE_OPTIONS),
  );
  expect(drawn.length).toBeLessThan(170);
  expect(Math.max(...drawn.map(viewCount))).toBeLessThanOrEqual(600);
  expect(squeezed(drawn).match(/x/g)?.length).toBe(body.match(/x/g)?.length);
});

test('a cell that is too dense keeps a line for each empty item', () => {
  const [cell] = markdownCells('a', '-\n+\n'.repeat(16_000));
  const [notice, text] = layoutCell(cell, BASE_OPTIONS).children;
  expect(notice.content).toBe(TOO_DENSE);
  expect(words(text).split('\n').length).toBeGreaterThanOrEqual(cell.to / 2);
});

test.each(['#\n', '[]()\n\n', '>\n\n', '<div></div>'])(
  'a few cells of %j fill a screen, though they show no words',
  unit => {
    const height = markdownCells('a', unit.repeat(64_000 / unit.length))
      .slice(0, 16)
      .reduce(
        (sum, cell) => sum + (layoutCell(cell, BASE_OPTIONS).minHeight ?? 0),
        0,
      );
    expect(height).toBeGreaterThan(844);
  },
);

test('the first cell numbers footnotes that are defined far below', () => {
  const body = `a[^y] b[^x]\n\n${'text\n\n'.repeat(9000)}c[^z][^y]\n\n[^x]: X\n[^y]: Y\n[^z]: Z`;
  const drawn = markdownCells('a', body).map(cell =>
    layoutCell(cell, BASE_OPTIONS),
  );
  expect(squeezed(drawn).replaceAll('text', '')).toBe('a1b2c31Y↩↩2X↩Z↩');
});

test.each([
  ['a closed details', `<details>\n\n${'a\n'.repeat(30_000)}</details>`],
  ['a details in code', `~~~\n<details>\n${'a\n'.repeat(30_000)}</details>`],
  ['a comment', `<!--${'a'.repeat(60_000)}-->`],
  ['a definition', `[a]: data:${'a'.repeat(60_000)}`],
])('%s gets a few cells of a bounded size', (_, body) => {
  const sizes = markdownCells('a', body).map(({from, to}) => to - from);
  expect(sizes.length).toBeLessThan(12);
  expect(Math.max(...sizes)).toBe(8000);
});

test.each([
  ['blank lines', '\n'.repeat(9000)],
  ['short comments', '<!-- a -->\n'.repeat(900)],
  ['a closed details', `<details>\n\n${'a\n\n'.repeat(900)}</details>`],
  ['definitions', lines(900, n => `[a${n}]: /b`)],
  ['a comment', `<!--${'a\n'.repeat(9000)}-->`],
])('cells of %s have a type of their own', (_, unseen) => {
  const body = `${unseen}\n\n${'Some words.\n\n'.repeat(100)}End.`;
  const types = markdownCells('a', body).map(cell => cell.type);
  expect(types.join(' ')).toMatch(/^empty( empty)+( full)+$/);
});

test.each(['Use `<!--` here.', '~~~\n<!--\n~~~'])('%j hides nothing', start => {
  const body = `${start}\n\n${'Some words.\n\n'.repeat(900)}End.`;
  expect(markdownCells('a', body).map(cell => cell.type)).not.toContain(
    'empty',
  );
});

test.each(['a\n', '-\n'])(
  'the cells of many lines of %j all get some',
  line => {
    const cells = markdownCells('a', line.repeat(32_000));
    const empty = cells.filter(
      cell => !layoutCell(cell, BASE_OPTIONS).children.length,
    );
    expect(empty).toEqual([]);
  },
);

test('many footnotes at the end keep their formatting', () => {
  const body = `${lines(200, n => `a[^${n}]\n`)}\n${lines(200, n => `[^${n}]: https://a.dev/${n}`)}\n`;
  const drawn = markdownCells('a', body).map(cell =>
    layoutCell(cell, BASE_OPTIONS),
  );
  expect(JSON.stringify(drawn)).not.toContain(TOO_DENSE);
  expect(squeezed(drawn)).toContain('https://a.dev/199');
});
