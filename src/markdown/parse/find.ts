import type {Cell} from '../cells';
import {type ParsedDocument, wholeDocument} from './document';
import {BLOCK_TAGS, type SourceElement} from './element';
import {expandInline, textOf} from './inline';

function* elementsOf(
  element: SourceElement,
  document: ParsedDocument,
): Generator<SourceElement> {
  yield element;
  const {children} =
    element.tag === '#inline' && /<\w/.test(element.text)
      ? expandInline(element, document.definitions)
      : element;
  for (const child of children) yield* elementsOf(child, document);
}

function slug(heading: string): string {
  return heading
    .trim()
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}_ -]/gu, '')
    .replace(/ /g, '-');
}

/** The source position of a heading's slug, a footnote, or an element's id or name. */
function anchorPosition(text: string, hash: string): number | undefined {
  const document = wholeDocument(text);
  // URLSearchParams decodes without throwing on a stray percent sign.
  const decoded = new URLSearchParams(`name=${hash.slice(1)}`).get('name');
  const wanted = decoded?.toLowerCase().replace(/^user-content-/, '');
  const repeats = new Map<string, number>();
  for (const element of elementsOf(document.root, document)) {
    const {id, name} = element.attributes;
    const names = [id?.toLowerCase(), name?.toLowerCase()];
    if (/^h\d$/.test(element.tag)) {
      const base = slug(textOf(element, document.definitions));
      const count = repeats.get(base) ?? 0;
      repeats.set(base, count + 1);
      names.push(count ? `${base}-${count}` : base);
    }
    if (names.includes(wanted)) return element.start;
  }
  return !wanted || wanted === 'top' || wanted === 'readme' ? 0 : undefined;
}

/** The index of the cell that holds an anchor such as `#setup`, or -1. */
export function anchorIndex(cells: Cell[], hash: string): number {
  const position = cells[0] && anchorPosition(cells[0].text, hash);
  if (position === undefined) return -1;
  return cells.findIndex(({to, last}) => position < to || last);
}

/** Every line of a code block, of which a cell may show only a part. */
export function wholeCodeLines(text: string, id: string): string[] {
  const document = wholeDocument(text);
  for (const element of elementsOf(document.root, document)) {
    if (element.id !== id) continue;
    const code = textOf(element, document.definitions);
    return code ? code.replace(/\n$/, '').split('\n') : [];
  }
  return [];
}

const isSuggestion = ({attributes}: SourceElement): boolean =>
  attributes.lang?.toLowerCase() === 'suggestion';

/** The code of each `suggestion` block. */
export function suggestedCode(text: string): string[] {
  const document = wholeDocument(text);
  return [...elementsOf(document.root, document)]
    .filter(isSuggestion)
    .map(element => textOf(element, document.definitions).replace(/\n$/, ''));
}

/** The words of a text without its markup, with a line for each block. */
export function plainWords(text: string): string {
  const {root, definitions} = wholeDocument(text);
  function wordsOf(element: SourceElement): string {
    const {tag, attributes, children} = element;
    if (tag === '#inline') return wordsOf(expandInline(element, definitions));
    if (tag === 'img') return attributes.alt || 'Image';
    if (!children.length && !BLOCK_TAGS.has(tag))
      return textOf(element, definitions);
    const words = children.map(wordsOf).join('');
    if (isSuggestion(element))
      return `\nSuggested change:\n${words.trim() ? words : 'remove these lines'}\n`;
    return BLOCK_TAGS.has(tag) ? `\n${words}\n` : words;
  }
  return wordsOf(root)
    .replace(/\n\s*\n/g, '\n')
    .trim();
}
