import {type ImageSource, type Look, type Node, node} from './nodes';
import {linkText, phrases, withEmoji} from './references';
import type {Scope} from './scope';

type Inline = Node<'text' | 'image'>;

// Phones cannot raise or lower a run of text, but digits have forms that do.
const SCRIPT_DIGITS = {sup: '⁰¹²³⁴⁵⁶⁷⁸⁹', sub: '₀₁₂₃₄₅₆₇₈₉'};

const isImage = (item: Inline): boolean => item.type === 'image';

/** One paragraph for each word, so that text wraps around the images beside it. */
function flowItems(item: Inline, look: Look): Node[] {
  if (item.type === 'image') return [item];
  const words = item.content.trim() ? item.content.match(/\S+ ?| /g) : null;
  return (words ?? []).map(content =>
    node('paragraph', {look}, [{...item, content}]),
  );
}

/** Gathers the text and images between two blocks, collapsing white space as HTML does. */
export class Run {
  private lines: Inline[][] = [[]];
  private afterSpace = true;

  addText(source: string, {look, place}: Scope): void {
    let text = source.replace(look.code ? /\n/g : /[ \t\n]+/g, ' ');
    if (this.afterSpace && !look.code && text[0] === ' ') text = text.slice(1);
    if (!text) return;
    this.afterSpace = text.endsWith(' ');
    if (look.code) this.push(text, look);
    else if (look.href) this.push(linkText(text, look.href, place), look);
    else if (look.script && /^\d+$/.test(text)) {
      const digits = SCRIPT_DIGITS[look.script];
      this.push(
        text.replace(/\d/g, digit => digits.charAt(Number(digit))),
        {...look, script: undefined},
      );
    } else {
      for (const {text: part, href} of phrases(text, place)) {
        if (href) this.push(part, {...look, href});
        else if (part) this.push(withEmoji(part), look);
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

  /** Gives what was gathered as one block, if there is any, and starts again. */
  take(look: Look): Node | undefined {
    const {lines} = this;
    this.lines = [[]];
    this.afterSpace = true;
    while (lines.at(-1)?.length === 0) lines.pop();
    const blocks: Node[] = [];
    for (const line of lines) {
      const last = line.at(-1);
      if (last?.type === 'text' && !last.look.code)
        last.content = last.content.replace(/ $/, '');
      const previous = blocks.at(-1);
      if (line.some(isImage)) {
        blocks.push(
          node(
            'flow',
            {look},
            line.flatMap(item => flowItems(item, look)),
          ),
        );
      } else if (previous?.type === 'paragraph') {
        previous.children.push(
          node('text', {content: '\n', look: {}}),
          ...line,
        );
      } else if (last) blocks.push(node('paragraph', {look}, line));
    }
    return blocks.length > 1
      ? node('stack', {spaced: false, tight: true}, blocks)
      : blocks[0];
  }

  private push(content: string, look: Look): void {
    this.lines.at(-1)!.push(node('text', {content, look}));
  }
}
