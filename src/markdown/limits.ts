/** GitHub itself cuts a README at 500 KiB. */
export const MAX_CHARACTERS = 512_000;
/** Levels of Markdown nesting: a quote takes one, and a list two. */
export const MAX_NESTING = 32;
/** Levels of Markdown and HTML elements together. */
export const MAX_ELEMENT_DEPTH = 64;
export const MAX_COLUMNS = 50;
/** Phones cannot draw text of any width. */
export const MAX_CODE_COLUMNS = 240;
export const MAX_SNIPPET_LINES = 12;
/** About one phone screen of source text. */
export const CELL_CHARACTERS = 1200;
export const CELL_LINES = 20;
/** A paragraph or code block up to this length is never cut. */
export const LONG_TEXT = 3000;
/** Past this length, even a table row is cut. */
export const LONGEST_ROW = 8000;
/** What one cell may draw, counted in spans of text. Real cells stay under 200. */
export const MAX_CELL_COST = 600;
export const MAX_BACKLINKS = 20;

export const TOO_DEEP = 'Text nested this deeply is shown without its layout.';
export const TOO_DENSE =
  'This part has too much formatting, and is shown without it.';
export const TOO_WIDE = `Only this table's first ${MAX_COLUMNS} columns are shown.`;
export const TOO_LONG = 'This text is too long to show in full.';
