import {type SourceElement, childrenIn} from '../parse/element';
import {textOf} from '../parse/inline';
import {type ImageSource, type LayoutNode, node} from './nodes';
import type {LayoutScope} from './scope';

const TAB = '    ';

function descendant(
  element: SourceElement,
  tag: string,
): SourceElement | undefined {
  if (element.tag === tag) return element;
  return element.children.map(child => descendant(child, tag)).find(Boolean);
}

/** The image of an `img` or a `picture`. */
export function imageOf(
  element: SourceElement,
  {format}: LayoutScope,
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
    ? {src: address, light, dark, alt, width, height, href: format.href}
    : undefined;
}

function textIn(element: SourceElement, scope: LayoutScope): string {
  return element.start === element.end
    ? textOf(element, scope.definitions)
    : childrenIn(element, scope.range)
        .map(child => textIn(child, scope))
        .join('');
}

const widths = new WeakMap<SourceElement, number>();

/**
 * The longest line of the whole block, so that its parts in different cells are
 * equally wide.
 */
function columnsOf(pre: SourceElement, scope: LayoutScope): number {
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

export function codeOf(pre: SourceElement, scope: LayoutScope): LayoutNode {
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
