import {
  CELL_CHARACTERS,
  LONGEST_ROW,
  LONG_TEXT,
  MAX_ELEMENT_DEPTH,
} from '../limits';
import {
  type Attributes,
  BLOCK_TAGS,
  CELL_TAGS,
  SECTION_TAGS,
  type SourceElement,
  tagSet,
} from './element';

const VOID_TAGS = tagSet('br hr img input source wbr col meta link area base');

const TABLE_TAGS = new Set([...SECTION_TAGS, 'tr', ...CELL_TAGS]);
/** Elements that are kept in one cell. */
const UNSPLITTABLE_TAGS = tagSet('tr summary');

/**
 * For each tag: the open elements that it closes, and the ancestors at which
 * the search for them stops.
 */
const IMPLIED_ENDS = new Map(
  (
    [
      ['li', 'li', 'ul ol'],
      ['dt dd', 'dt dd', 'dl'],
      ['td th', 'td th', 'table'],
      ['tr', 'tr', 'table'],
      ['thead tbody tfoot', 'thead tbody tfoot', 'table'],
    ] as const
  ).flatMap(([tags, ends, boundaries]) =>
    tags
      .split(' ')
      .map(tag => [tag, [tagSet(ends), tagSet(boundaries)]] as const),
  ),
);

/** Builds a tree from tags that need not balance, much as a browser does. */
export class TreeBuilder {
  readonly root: SourceElement;
  /** The source position given to new elements, which decides their cell. */
  position: number;
  private readonly stack: SourceElement[];
  private count = 0;
  private pendingCut = 0;
  private unsplittableDepth = 0;
  private hasContent = false;
  private warned = false;

  constructor(
    private readonly scope = '',
    position = 0,
  ) {
    this.position = position;
    this.root = this.create('#root', {}, '');
    this.stack = [this.root];
  }

  /** Lets the next element start a new cell. */
  allowCut(position: number): void {
    this.pendingCut = position;
  }

  /** Allows a cut inside running text, once that has grown too long for one cell. */
  allowCutInLongText(position: number): void {
    if (position - this.position > LONG_TEXT) this.allowCut(position);
  }

  isInside(tag: string): boolean {
    return this.stack.some(element => element.tag === tag);
  }

  open(tag: string, attributes: Attributes = {}): void {
    if (BLOCK_TAGS.has(tag)) {
      this.close('p');
      const implied = IMPLIED_ENDS.get(tag);
      if (implied) this.closeNearest(implied[0], implied[1]);
      if (CELL_TAGS.has(tag) && SECTION_TAGS.has(this.stack.at(-1)!.tag))
        this.open('tr');
    }
    if (VOID_TAGS.has(tag)) this.leaf(tag, '', attributes);
    else if (this.stack.length > MAX_ELEMENT_DEPTH) this.warnOfDepth();
    else {
      this.applyPendingCut();
      this.stack.push(this.append(tag, attributes, ''));
      if (UNSPLITTABLE_TAGS.has(tag)) this.unsplittableDepth++;
    }
  }

  close(tag: string): void {
    for (let depth = this.stack.length - 1; depth > 0; depth--) {
      const open = this.stack[depth]!.tag;
      if (open === tag) return this.closeTo(depth);
      if (TABLE_TAGS.has(open) && !TABLE_TAGS.has(tag)) return;
    }
  }

  leaf(tag: string, text: string, attributes: Attributes = {}): SourceElement {
    if (tag !== '#text' || /\S/.test(text) || this.isInside('pre')) {
      this.applyPendingCut();
      this.hasContent = true;
    }
    return this.append(tag, attributes, text);
  }

  warnOfDepth(): void {
    if (!this.warned) this.leaf('#too-deep', '');
    this.warned = true;
  }

  finish(): SourceElement {
    this.closeTo(1);
    this.root.end = this.position;
    return this.root;
  }

  /**
   * Starts a new cell at the allowed position, unless that would leave a bullet
   * without its text or split a table row. Neither may delay the cut for long.
   */
  private applyPendingCut(): void {
    const unlessEmpty = this.hasContent ? 0 : CELL_CHARACTERS / 4;
    const shortest = this.unsplittableDepth ? LONGEST_ROW : unlessEmpty;
    if (this.pendingCut - this.position > shortest) {
      this.position = this.pendingCut;
      this.hasContent = false;
    }
    this.pendingCut = 0;
  }

  private closeNearest(tags: Set<string>, boundaries: Set<string>): void {
    for (let depth = this.stack.length - 1; depth > 0; depth--) {
      const open = this.stack[depth]!.tag;
      if (tags.has(open)) return this.closeTo(depth);
      if (boundaries.has(open)) return;
    }
  }

  private closeTo(depth: number): void {
    while (this.stack.length > depth) {
      const element = this.stack.pop()!;
      element.end = element.children.at(-1)?.end ?? element.start;
      if (UNSPLITTABLE_TAGS.has(element.tag)) this.unsplittableDepth--;
    }
  }

  private append(
    tag: string,
    attributes: Attributes,
    text: string,
  ): SourceElement {
    const element = this.create(tag, attributes, text);
    this.stack[this.stack.length - 1]!.children.push(element);
    return element;
  }

  private create(
    tag: string,
    attributes: Attributes,
    text: string,
  ): SourceElement {
    const id = `${this.scope}${this.count++}`;
    const start = this.position;
    return {id, tag, attributes, text, children: [], start, end: start};
  }
}
