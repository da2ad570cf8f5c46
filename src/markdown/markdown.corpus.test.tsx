import {act, screen} from '@testing-library/react-native';
import {Parser} from 'htmlparser2';
import {readFileSync} from 'node:fs';
import {StyleSheet} from 'react-native';

import {
  collapse,
  drawMarkdown,
  expandAllDetails,
  visibleText,
} from 'test/markdown';

const load = name => JSON.parse(readFileSync(`../shared/data/${name}`, 'utf8'));

const APART =
  /^(p|div|h\d|blockquote|[uod]l|li|d[td]|pre|hr|br|img|table|t[rdh]|details|summary|section)$/;

/** The text that a browser shows for some HTML. */
function browserText(html) {
  let text = '';
  let hidden = false;
  const onTag = opens => name => {
    if (name === 'script' || name === 'style') hidden = opens;
    if (APART.test(name)) text += ' ';
  };
  new Parser({
    onopentagname: onTag(true),
    onclosetag: onTag(false),
    ontext: part => (text += hidden ? '' : part),
  }).end(html);
  return collapse(text);
}

async function drawOpen(body, options) {
  drawMarkdown(body, options);
  expandAllDetails();
  await act(async () => {});
}

let errors;
beforeEach(() => (errors = jest.spyOn(console, 'error')));
afterEach(() => errors.mockRestore());

test('shows the right text for at least 698 of the 700 GFM examples', async () => {
  const examples = load('gfm-examples.json');
  const wrong = [];
  for (const {example, markdown, html} of examples) {
    await drawOpen(markdown, {mode: 'readme'});
    const [shown, expected] = [visibleText(), browserText(html)];
    if (shown !== expected) wrong.push({example, shown, expected});
    screen.unmount();
  }
  console.log(
    `${examples.length - wrong.length} of ${examples.length} right`,
    wrong,
  );
  expect(examples).toHaveLength(700);
  expect(wrong.length).toBeLessThanOrEqual(2);
  expect(errors).not.toHaveBeenCalled();
});

test('draws all 349 real bodies with no error, leaked tag or View inside a Text', async () => {
  const bodies = load('comment-bodies.json');
  const isCode = style => /Menlo/.test(StyleSheet.flatten(style)?.fontFamily);
  const leaks = [];
  for (const {source, body} of bodies) {
    await drawOpen(body);
    visibleText();
    const leak = /<!--|<\/?[a-z][a-z\d]*(\s[^<>]*)?\/?>/i.exec(
      visibleText(isCode),
    );
    if (leak) leaks.push({source, tag: leak[0]});
    screen.unmount();
  }
  expect(bodies).toHaveLength(349);
  expect(leaks).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
