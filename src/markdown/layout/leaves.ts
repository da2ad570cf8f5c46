import {type Element, childrenIn} from '../parse/element';
import {textOf} from '../parse/inline';
import {type ImageSource, type Node, node} from './nodes';
import type {Scope} from './scope';

const TAB = '    ';

function descendant(element: Element, tag: string): Element | undefined {
  if (element.tag === tag) return element;
  return element.children.map(child => descendant(child, tag)).find(Boolean);
}

/** The image of an `img` or a `picture`. */
export function imageOf(
  element: Element,
  {look}: Scope,
): ImageSource | undefined {
  const {
    src,
    alt = '',
    width,
    height,
  } = descendant(element, 'img')?.attributes ?? {};
  const [light, dark] = ['light', 'dark'].map(
    scheme =>
      element.children
        .find(({attributes}) => attributes.media?.includes(scheme))
        ?.attributes.srcset?.match(/\S*[^\s,]/)?.[0],
  );
  const address = src?.trim() || light || dark;
  return address
    ? {src: address, light, dark, alt, width, height, href: look.href}
    : undefined;
}

function textIn(element: Element, scope: Scope): string {
  return element.start === element.end
    ? textOf(element, scope.definitions)
    : childrenIn(element, scope.range)
        .map(child => textIn(child, scope))
        .join('');
}

const widths = new WeakMap<Element, number>();

/** The longest line of the whole block, so that its parts scroll as one. */
function columnsOf(pre: Element, scope: Scope): number {
  if (pre.start === pre.end) return 0;
  const columns =
    widths.get(pre) ??
    textOf(pre, scope.definitions)
      .replace(/\t/g, TAB)
      .split('\n')
      .reduce((longest, line) => Math.max(longest, line.length), 0);
  widths.set(pre, columns);
  return columns;
}

export function codeOf(pre: Element, scope: Scope): Node {
  const continued = pre.start < scope.range.from;
  const text = textIn(pre, scope).replace(/\n$/, '').replace(/\t/g, TAB);
  return node('code', {
    id: pre.id,
    content: continued ? text : text.replace(/^\n/, ''),
    label: pre.attributes.lang?.toLowerCase(),
    columns: columnsOf(pre, scope),
    continued,
    last: pre.end < scope.range.to,
  });
}
