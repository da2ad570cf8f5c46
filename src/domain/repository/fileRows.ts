/** `line` is null where a row carries on from the one above. */
export type FileRow = {line: number | null; text: string};

/** By code point, so that no cut falls inside a character. */
const PIECE = /[^]{1,400}/gu;

/** One row a line. A long line takes several, so that no row is costly to draw. */
export function fileRows(text: string): FileRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  if (lines.at(-1) === '') lines.pop();
  return lines.flatMap((line, index) =>
    (line.replace(/\t/g, '    ').match(PIECE) ?? ['']).map((piece, at) => ({
      line: at ? null : index + 1,
      text: piece,
    })),
  );
}
