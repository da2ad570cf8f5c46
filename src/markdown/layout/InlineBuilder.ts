import {withEmoji} from 'src/domain/inlineText';

import {
  type ImageSource,
  type LayoutNode,
  type TextFormat,
  node,
} from './nodes';
import {splitAtLinks} from './references';
import type {LayoutScope} from './scope';
import {linkLabel} from './siteLinks';

type Inline = LayoutNode<'text' | 'image'>;

// Phones cannot draw superscript or subscript, but Unicode has such digits.
const SCRIPT_DIGITS = {sup: '⁰¹²³⁴⁵⁶⁷⁸⁹', sub: '₀₁₂₃₄₅₆₇₈₉'};

const isImage = (item: Inline): boolean => item.type === 'image';

/** One paragraph for each word, so that text wraps around the images beside it. */
function flowItems(item: Inline, format: TextFormat): LayoutNode[] {
  if (item.type === 'image') return [item];
  const words = item.content.trim() ? item.content.match(/\S+ ?| /g) : null;
  return (words ?? []).map(content =>
    node('paragraph', {format}, [{...item, content}]),
  );
}

/** Gathers the text and images between two blocks, collapsing white space as HTML does. */
export class InlineBuilder {
  private lines: Inline[][] = [[]];
  private afterSpace = true;

  addText(source: string, {format, options}: LayoutScope): void {
    let text = source.replace(format.code ? /\n/g : /[ \t\n]+/g, ' ');
    if (this.afterSpace && !format.code && text[0] === ' ')
      text = text.slice(1);
    if (!text) return;
    this.afterSpace = text.endsWith(' ');
    if (format.code) this.push(text, format);
    else if (format.href)
      this.push(linkLabel(text, format.href, options), format);
    else if (format.script && /^\d+$/.test(text)) {
      const digits = SCRIPT_DIGITS[format.script];
      this.push(
        text.replace(/\d/g, digit => digits.charAt(Number(digit))),
        {...format, script: undefined},
      );
    } else {
      for (const {text: part, href} of splitAtLinks(text, options)) {
        if (href) this.push(part, {...format, href});
        else if (part) this.push(withEmoji(part), format);
      }
    }
  }

  addImage(image: ImageSource): void {
    this.lines.at(-1)!.push(node('image', {image}));
    this.afterSpace = false;
  }

  addBreak(): void {
    this.lines.push([]);
    this.afterSpace = true;
  }

  /**
   * Returns the collected content as one block, if there is any, and resets.
   */
  take(format: TextFormat): LayoutNode | undefined {
    const {lines} = this;
    this.lines = [[]];
    this.afterSpace = true;
    while (lines.at(-1)?.length === 0) lines.pop();
    const blocks: LayoutNode[] = [];
    for (const line of lines) {
      const last = line.at(-1);
      if (last?.type === 'text' && !last.format.code)
        last.content = last.content.replace(/ $/, '');
      const previous = blocks.at(-1);
      if (line.some(isImage)) {
        blocks.push(
          node(
            'flow',
            {format},
            line.flatMap(item => flowItems(item, format)),
          ),
        );
      } else if (previous?.type === 'paragraph') {
        previous.children.push(
          node('text', {content: '\n', format: {}}),
          ...line,
        );
      } else if (last) blocks.push(node('paragraph', {format}, line));
    }
    return blocks.length > 1
      ? node('stack', {spaced: false, tight: true}, blocks)
      : blocks[0];
  }

  private push(content: string, format: TextFormat): void {
    this.lines.at(-1)!.push(node('text', {content, format}));
  }
}
