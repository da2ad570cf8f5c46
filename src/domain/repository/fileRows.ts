/** `offset` is where the row starts within its line. */
export type FileRow = {line: number; offset: number; text: string};

/** By code point, so that no cut falls inside a character. */
const PIECE = /[^]{1,400}/gu;

/** A file's lines, with tabs as spaces. */
export function fileLines(text: string): string[] {
  const lines = text.replace(/\t/g, '    ').split(/\r\n|\r|\n/);
  if (lines.at(-1) === '') lines.pop();
  return lines;
}

/** One row a line. A long line takes several, so that no row is costly to draw. */
export function fileRows(lines: string[]): FileRow[] {
  return lines.flatMap((line, index) => {
    let end = 0;
    return (line.match(PIECE) ?? ['']).map(text => {
      end += text.length;
      return {line: index + 1, offset: end - text.length, text};
    });
  });
}
