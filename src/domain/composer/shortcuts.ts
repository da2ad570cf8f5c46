export type Selection = {start: number; end: number};
export type Editing = Selection & {text: string};

/** Replaces the selection with three parts, and selects the middle one. */
export function replaced(
  {text, start, end}: Editing,
  before: string,
  selected = '',
  after = '',
): Editing {
  const from = start + before.length;
  return {
    text: text.slice(0, start) + before + selected + after + text.slice(end),
    start: from,
    end: from + selected.length,
  };
}

function selectedIn({text, start, end}: Editing): string {
  return text.slice(start, end);
}

/** Markdown ignores a mark that has a space on its inner side. */
function withoutEdgeSpace(editing: Editing): Editing {
  const selected = selectedIn(editing);
  const start = editing.end - selected.trimStart().length;
  return {...editing, start, end: start + selected.trim().length};
}

/** Puts marks around the selection, or takes them away if they are there. */
function wrap(editing: Editing, open: string, close = open): Editing {
  const {text, start, end} = editing;
  const selected = selectedIn(editing);
  if (text.endsWith(open, start) && text.startsWith(close, end)) {
    const marked = {text, start: start - open.length, end: end + close.length};
    return replaced(marked, '', selected);
  }
  const inner = selected.slice(open.length, -close.length);
  if (selected === open + inner + close && !inner.includes(open)) {
    return replaced(editing, '', inner);
  }
  return replaced(editing, open, selected, close);
}

/** Whether the cursor's line has opened `mark` and not yet closed it. */
function isInsideMark({text, start}: Editing, mark: string): boolean {
  const line = text
    .slice(text.slice(0, start).lastIndexOf('\n') + 1, start)
    // The underscores in snake_case are not marks.
    .replace(/([^\W_])_+(?=[^\W_])/g, '$1');
  return line.split(mark).length % 2 === 0;
}

/** Moves a cursor past the closing mark that follows it, if one does. */
function stepOut(editing: Editing, mark: string): Editing | null {
  const {text, start, end} = editing;
  const closers = /^[*_`]*/.exec(text.slice(end))?.[0] ?? '';
  const isClosing = closers.includes(mark) && isInsideMark(editing, mark);
  if (start < end || !isClosing || text.endsWith(mark, start)) return null;
  const passed = closers.slice(0, closers.indexOf(mark) + mark.length);
  const wordEnd = text.slice(0, start).trimEnd().length;
  return replaced(
    {text, start: wordEnd, end: end + passed.length},
    passed + text.slice(wordEnd, start),
  );
}

// A line's words, after any marker of a quote, a list, a task or a heading.
const LINE_WORDS = /^((?:[ \t>]|[-*+] (?:\[[ xX]\] )?|\d+[.)] |#+ )*)(.*\S)?/gm;

/** Emphasis cannot span paragraphs or list items, so each line has its own. */
function wrapEachLine(editing: Editing, mark: string): Editing {
  const selected = selectedIn(editing);
  const isMarked = (words: string): boolean =>
    words.length > 2 * mark.length &&
    words.startsWith(mark) &&
    words.endsWith(mark);
  const areAllMarked = [...selected.matchAll(LINE_WORDS)].every(
    ([, , words]) => !words || isMarked(words),
  );
  const changed = selected.replace(
    LINE_WORDS,
    (line, marker: string, words?: string) => {
      if (!words) return line;
      if (areAllMarked) return marker + words.slice(mark.length, -mark.length);
      return isMarked(words) ? line : marker + mark + words + mark;
    },
  );
  return replaced(editing, '', changed);
}

function emphasize(editing: Editing, mark: string): Editing {
  const inline = withoutEdgeSpace(editing);
  return /[\r\n]/.test(selectedIn(inline))
    ? wrapEachLine(inline, mark)
    : (stepOut(inline, mark) ?? wrap(inline, mark));
}

function wholeLines({text, start, end}: Editing): Editing {
  // A selection that ends with a line break does not reach the next line.
  const last = end > start && text[end - 1] === '\n' ? end - 1 : end;
  const lineEnd = text.indexOf('\n', last);
  return {
    text,
    start: text.slice(0, start).lastIndexOf('\n') + 1,
    end: lineEnd < 0 ? text.length : lineEnd,
  };
}

function prefixLines(editing: Editing, prefix: string): Editing {
  const block = wholeLines(editing);
  const lines = selectedIn(block).split('\n');
  const isMarked = lines.every(line => line.startsWith(prefix));
  const changed = lines
    .map(line => (isMarked ? line.slice(prefix.length) : prefix + line))
    .join('\n');
  const result = replaced(block, '', changed);
  if (editing.start < editing.end) return result;
  const cursor = Math.max(block.start, editing.end + result.end - block.end);
  return {...result, start: cursor, end: cursor};
}

function code(editing: Editing): Editing {
  const inline = withoutEdgeSpace(editing);
  return selectedIn(inline).includes('\n')
    ? wrap(wholeLines(inline), '```\n', '\n```')
    : (stepOut(inline, '`') ?? wrap(inline, '`'));
}

function link(editing: Editing): Editing {
  const inline = withoutEdgeSpace(editing);
  const selected = selectedIn(inline);
  return !selected || /^https?:\/\/\S+$/i.test(selected)
    ? replaced(inline, '[', '', `](${selected || 'url'})`)
    : replaced(inline, `[${selected}](`, 'url', ')');
}

function mention(editing: Editing): Editing {
  const inline = withoutEdgeSpace(editing);
  // GitHub reads "a@b" as an e-mail address, not as a mention.
  const space = /\w/.test(inline.text[inline.start - 1] ?? '') ? ' ' : '';
  return replaced(inline, `${space}@${selectedIn(inline)}`);
}

export type Shortcut =
  'bold' | 'italic' | 'code' | 'link' | 'list' | 'quote' | 'mention';

export const SHORTCUTS: Record<Shortcut, (editing: Editing) => Editing> = {
  bold: editing => emphasize(editing, '**'),
  italic: editing => emphasize(editing, '_'),
  code,
  link,
  list: editing => prefixLines(editing, '- '),
  quote: editing => prefixLines(editing, '> '),
  mention,
};
