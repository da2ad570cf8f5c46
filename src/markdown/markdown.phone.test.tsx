import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {light} from 'src/theme/colors';
import {
  BASE_OPTIONS,
  drawMarkdown,
  expandAllDetails,
  visibleText,
} from 'test/markdown';

import {MarkdownCell} from './MarkdownCell';
import {MarkdownDocument} from './MarkdownDocument';
import {markdownCells} from './cells';
import * as layout from './layout/layoutCell';
import {MAX_CHARACTERS} from './limits';

const lines = (count, line) =>
  Array.from({length: count}, (_, index) => line(index)).join('\n');
const options = {...BASE_OPTIONS, onLink: jest.fn()};

test.each([
  [
    '**bold**, ~one~ and ~~two~~, not ~~~three~~~',
    'bold, one and two, not ~~~three~~~',
  ],
  [
    ':tada: :+1: :nothing: :constructor: `:tada:`',
    '🎉 👍 :nothing: :constructor: :tada:',
  ],
  ['<!-- hidden\n\nstill -->shown `<b>x</b>`', 'shown `x`'],
  ['a <!-- b --> `<!-- c -->`', 'a <!-- c -->'],
  ['> [!note]\n> Mind this', 'Note Mind this'],
  ['H<sub>2</sub>O and 2<sup>10</sup>', 'H₂O and 2¹⁰'],
  ['<table><td>a<td>b<tr><td>\n\n*c*\n\n</table>after', 'a b c after'],
  ['<pre>a &lt; b<br><b>c</b></pre>', 'a < b c'],
  [
    'costs $5 or $6, and $a_1 * b_1 * c$',
    'costs $5 or $6, and $a_1 * b_1 * c$',
  ],
  ['```suggestion\n```', 'Suggested change: remove these lines'],
  ['- [x] done[^a]\n\n[^a]: Why.\n[^unused]: No.', 'done1 Why. ↩'],
  ['[the docs][d]\n\n[d]: https://example.com', 'the docs'],
])('reads %j', (body, shown) => {
  drawMarkdown(body);
  expect(visibleText()).toBe(shown);
});

test('styles bold text and colours code', () => {
  drawMarkdown('**hi**\n```ts\nconst a = 1;\n```');
  expect(screen.getByText('hi')).toHaveStyle({fontWeight: '600'});
  expect(screen.getByText('const')).toHaveStyle({color: light.syntaxKeyword});
});

test('keeps line breaks in a comment, and not in a README', () => {
  const exact = {normalizer: text => text};
  drawMarkdown('one\r\ntwo');
  expect(screen.getByText('one\ntwo', exact).props.selectable).toBe(true);
  drawMarkdown('one\ntwo', {mode: 'readme'});
  expect(screen.getByText('one two', exact)).toBeOnTheScreen();
});

test('lays right-to-left text out from the right, with its markers and bars', () => {
  drawMarkdown(
    ':tada: 1 <b>שלום</b> all\n\nHello שלום\n\n- مرحبا\n- npm\n\n> [سلام](/a)',
  );
  const rtl = {writingDirection: 'rtl', textAlign: 'right'};
  expect(screen.getByText('🎉 1 שלום all')).toHaveStyle(rtl);
  expect(screen.getByText('npm')).toHaveStyle(rtl);
  expect(screen.getByText('Hello שלום')).not.toHaveStyle(rtl);
  const views = screen.root
    .findAll(node => node.type === 'View')
    .map(view => StyleSheet.flatten(view.props.style) ?? {});
  expect(
    views.filter(style => style.flexDirection === 'row-reverse'),
  ).toHaveLength(2);
  for (const marker of screen.getAllByTestId('marker'))
    expect(marker).toHaveStyle({writingDirection: 'rtl', textAlign: 'left'});
  expect(views.filter(style => style.borderRightWidth)).toHaveLength(1);
  expect(views.filter(style => style.borderLeftWidth)).toEqual([]);
});

test('shows tasks as read-only boxes', () => {
  drawMarkdown('- [X] done\n- [ ] open\n- [y] neither');
  expect(screen.getAllByRole('checkbox', {disabled: true})).toHaveLength(2);
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(1);
});

test('numbers a list on through its cells', () => {
  const {cells} = drawMarkdown(`5. first\n${lines(60, () => '1. more')}`);
  expect(cells.length).toBeGreaterThan(2);
  expect(screen.getByText('65.')).toBeOnTheScreen();
});

test.each(['```mermaid\ngraph TD\n```', '$$\nx^2\n$$'])(
  'leads to GitHub under %j',
  body => {
    const {onLink} = drawMarkdown(body);
    fireEvent.press(screen.getByRole('link', {name: /View on GitHub/}));
    expect(onLink).toHaveBeenCalledWith(BASE_OPTIONS.pageUrl);
  },
);

test('copies the whole of a long code block, tabs and all', async () => {
  const code = lines(900, index => `\tline ${index}`);
  const [first] = markdownCells('copy', `\`\`\`\n${code}\n\`\`\``);
  render(<MarkdownCell cell={first} options={options} />);
  expect(visibleText()).not.toContain('line 899');
  fireEvent.press(screen.getByLabelText('Copy code'));
  await screen.findByLabelText('Copied');
  expect(Clipboard.setString).toHaveBeenCalledWith(code);
});

describe('details', () => {
  const body = '<details><summary>More</summary>\n\nInside\n\n</details>';

  test('stays open when scrolled back to, and does not leak to the next text', () => {
    const show = id => (
      <MarkdownCell cell={markdownCells(id, body)[0]} options={options} />
    );
    render(show('one'));
    expect(visibleText()).toBe('More');
    expandAllDetails();
    screen.rerender(show('two'));
    expect(visibleText()).toBe('More');
    screen.rerender(show('one'));
    expect(visibleText()).toBe('More Inside');
  });

  test('can start open, nest, start mid-line and lack a summary', () => {
    drawMarkdown(
      'See <details open><summary>A</summary>\n\n<details>\n\nB</details></details>\n\nC',
    );
    expect(visibleText()).toBe('See A Details C');
    expandAllDetails();
    expect(visibleText()).toBe('See A Details B C');
  });

  test('a long one is few rows when closed, and mounts few when opened', async () => {
    const long =
      body.replace(
        'Inside',
        lines(3000, index => `- entry ${index}`),
      ) + '\n\nAfter';
    expect(
      markdownCells('long', long)
        .map(cell => cell.type)
        .join(' '),
    ).toBe('empty empty empty empty empty empty full');
    render(<MarkdownDocument id="long" body={long} options={options} />);
    expect(visibleText()).toBe('More After');
    expandAllDetails();
    await act(async () => {});
    expect(visibleText()).toContain('entry 30 ');
    expect(visibleText()).not.toContain('entry 500 ');
  });
});

test.each([
  ['quotes', `${'> '.repeat(200)}deep`],
  ['HTML', `${'<div>'.repeat(5000)}deep`],
  ['emphasis', `${'*a '.repeat(200)}deep${' a*'.repeat(200)}`],
])('says when %s nest past the limit, and keeps the text', (_, body) => {
  drawMarkdown(`${body}\n\nafter`);
  expect(visibleText()).toMatch(/nested this deeply.*deep.* after$/);
});

test.each([
  ['HTML', `<table>${'<td>x'.repeat(60)}</table>`],
  ['Markdown', `${'x|'.repeat(60)}\n${'|-'.repeat(60)}`],
])('says when a table in %s has more columns than it shows', (_, body) => {
  drawMarkdown(body);
  expect(visibleText()).toMatch(/first 50 columns.*GitHub( x){50}$/);
});

test('says when a part is too dense to format, and keeps its words', () => {
  drawMarkdown(
    `<table><tr><td>${'<b>a</b><i>b</i>'.repeat(450)}${'<hr>'.repeat(150)}</table>`,
  );
  expect(visibleText()).toMatch(
    /^This part has too much formatting.* (ab){450}$/,
  );
});

test('a long closed details in a table row leaves no empty rows', () => {
  drawMarkdown(
    `<table><tr><td><details><summary>More</summary>\n\n${'Some words.\n\n'.repeat(2000)}</details></table>`,
  );
  const rows = screen.root.findAll(
    node => node.type === 'View' && node.props.role === 'row',
  );
  expect(rows).toHaveLength(1);
});

test('a wide table stays a table above a long list, with no blank line between', () => {
  drawMarkdown(`${'|a'.repeat(20)}\n${'|-'.repeat(20)}\n${'- b\n'.repeat(30)}`);
  expect(visibleText()).toMatch(/^(a ){20}b/);
});

test('says where a text is cut off', () => {
  const cells = markdownCells('huge', 'word '.repeat(MAX_CHARACTERS / 4));
  render(<MarkdownCell cell={cells.at(-1)} options={options} />);
  expect(visibleText()).toContain('too long to show in full');
});

test('falls back to plain text when drawing fails', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(layout, 'layoutCell').mockImplementation(() => {
    throw new Error('broken');
  });
  drawMarkdown('**still here**');
  expect(visibleText()).toBe('**still here**');
  jest.restoreAllMocks();
});
