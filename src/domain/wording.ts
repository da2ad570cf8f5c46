const MINUTE = 60_000;
const UNITS: [string, number][] = [
  ['y', 365 * 24 * 60 * MINUTE],
  ['mo', 30 * 24 * 60 * MINUTE],
  ['d', 24 * 60 * MINUTE],
  ['h', 60 * MINUTE],
  ['m', MINUTE],
];

/** "4m", "3h", "2d": short enough for the corner of a row. */
export function shortAge(time: number, now: number): string {
  const age = now - time;
  const unit = UNITS.find(([, length]) => age >= length);
  return unit ? `${Math.floor(age / unit[1])}${unit[0]}` : 'now';
}

/** "1 change", "2 changes". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Drops a path's first folders until it fits `length`. The file's name always stays. */
export function shortPath(path: string, length: number): string {
  const parts = path.split('/');
  let short = path;
  while (short.length > length && parts.length > 1) {
    parts.shift();
    short = `…/${parts.join('/')}`;
  }
  return short;
}
