import {LONG_TEXT, MAX_ELEMENT_DEPTH} from '../limits';
import {
  type Attributes,
  BLOCK_TAGS,
  CELL_TAGS,
  type Element,
  SECTION_TAGS,
  tagSet,
} from './element';

const VOID_TAGS = tagSet('br hr img input source wbr col meta link area base');

const TABLE_TAGS = new Set([...SECTION_TAGS, 'tr', ...CELL_TAGS]);
/** Drawn in one cell, however long they are. */
const WHOLE_TAGS = tagSet('tr summary');

/** The open elements that a tag ends, and the ones that shield them. */
const IMPLIED_ENDS = new Map(
  (
    [
      ['li', 'li', 'ul ol'],
      ['dt dd', 'dt dd', 'dl'],
      ['td th', 'td th', 'table'],
      ['tr', 'tr', 'table'],
      ['thead tbody tfoot', 'thead tbody tfoot', 'table'],
    ] as const
  ).flatMap(([tags, ends, shields]) =>
    tags.split(' ').map(tag => [tag, [tagSet(ends), tagSet(shields)]] as const),
  ),
);

/** Builds a tree from tags that need not balance, much as a browser does. */
export class TreeBuilder {
  readonly root: Element;
  /** The source position given to new elements, which decides their cell. */
  position: number;
  private readonly stack: Element[];
  private count = 0;
  private offered = 0;
  private wholeDepth = 0;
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
    this.offered = position;
  }

  /** Allows a cut inside running text, once that has grown too long for one cell. */
  allowLateCut(position: number): void {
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
      this.takeCut();
      this.stack.push(this.append(tag, attributes, ''));
      if (WHOLE_TAGS.has(tag)) this.wholeDepth++;
    }
  }

  close(tag: string): void {
    for (let depth = this.stack.length - 1; depth > 0; depth--) {
      const open = this.stack[depth]!.tag;
      if (open === tag) return this.closeTo(depth);
      if (TABLE_TAGS.has(open) && !TABLE_TAGS.has(tag)) return;
    }
  }

  leaf(tag: string, text: string, attributes: Attributes = {}): Element {
    if (tag !== '#text' || /\S/.test(text)) {
      this.takeCut();
      this.hasContent = true;
    }
    return this.append(tag, attributes, text);
  }

  warnOfDepth(): void {
    if (!this.warned) this.leaf('#too-deep', '');
    this.warned = true;
  }

  finish(): Element {
    this.closeTo(1);
    this.root.end = this.position;
    return this.root;
  }

  /** Takes the cut on offer, unless it would strand a bullet or split a row. */
  private takeCut(): void {
    if (this.hasContent && !this.wholeDepth && this.offered > this.position) {
      this.position = this.offered;
      this.hasContent = false;
    }
    this.offered = 0;
  }

  private closeNearest(tags: Set<string>, shields: Set<string>): void {
    for (let depth = this.stack.length - 1; depth > 0; depth--) {
      const open = this.stack[depth]!.tag;
      if (tags.has(open)) return this.closeTo(depth);
      if (shields.has(open)) return;
    }
  }

  private closeTo(depth: number): void {
    while (this.stack.length > depth) {
      const element = this.stack.pop()!;
      element.end = element.children.at(-1)?.end ?? element.start;
      if (WHOLE_TAGS.has(element.tag)) this.wholeDepth--;
    }
  }

  private append(tag: string, attributes: Attributes, text: string): Element {
    const element = this.create(tag, attributes, text);
    this.stack[this.stack.length - 1]!.children.push(element);
    return element;
  }

  private create(tag: string, attributes: Attributes, text: string): Element {
    const id = `${this.scope}${this.count++}`;
    const start = this.position;
    return {id, tag, attributes, text, children: [], start, end: start};
  }
}
