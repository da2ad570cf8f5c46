const URL_OR_PUNCTUATION = /(https?:\/\/[^\s<>]+)|[!-/:-@[-`{-~]/g;

/** Markdown that draws `text` as it is written, with its addresses as links. */
export function escapeMarkdown(text: string): string {
  return (
    text
      .replace(URL_OR_PUNCTUATION, (mark, url?: string) => url ?? `\\${mark}`)
      // Markdown would drop an indent, or take it for code.
      .replace(/^[ \t]+/gm, indent => '\u00A0'.repeat(indent.length))
  );
}
