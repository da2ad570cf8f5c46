export type Attributes = Record<string, string | undefined>;

/**
 * A node of the one tree that Markdown and HTML share. Leaves are `#text`,
 * `#softbreak`, and `#inline`: Markdown that stays unparsed until it is drawn.
 */
export type SourceElement = {
  id: string;
  tag: string;
  attributes: Attributes;
  text: string;
  children: SourceElement[];
  /** Where its first and its last leaf start in the source. */
  start: number;
  end: number;
};

/** A range of character positions in the source. */
export type SourceRange = {from: number; to: number};

export function tagSet(names: string): Set<string> {
  return new Set(names.split(' '));
}

export const BLOCK_TAGS = tagSet(
  'p div center section article header footer figure figcaption h1 h2 h3 h4 h5 h6 ' +
    'blockquote ul ol li dl dt dd pre hr details summary table caption thead tbody tfoot tr td th',
);

export const SECTION_TAGS = tagSet('table thead tbody tfoot');
export const CELL_TAGS = tagSet('td th');

/** The children that have a leaf in the range. */
export function childrenIn(
  {children}: SourceElement,
  {from, to}: SourceRange,
): SourceElement[] {
  let low = 0;
  for (let high = children.length; low < high;) {
    const middle = (low + high) >> 1;
    if (children[middle]!.end < from) low = middle + 1;
    else high = middle;
  }
  let past = low;
  while (past < children.length && children[past]!.start < to) past++;
  return children.slice(low, past);
}
