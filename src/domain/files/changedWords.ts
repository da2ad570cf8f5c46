import {diffWordsWithSpace} from 'diff';
import {sumBy} from 'es-toolkit';

import type {DiffLine} from './diff';

/** A range of a line's text. `end` is not included. */
export type Span = {start: number; end: number};

/** Bounds the time that two unrelated lines can take. */
const MAX_EDITS = 60;
/** Lines that share less than this were rewritten, and highlights would be noise. */
const MIN_SHARED = 0.4;

/** The parts of a line that differ from the line that it replaces, or that replaces it. */
export function changedWords({change, text, counterpart}: DiffLine): Span[] {
  if (counterpart === undefined) return [];
  const isAdded = change === 'added';
  const [before, after] = isAdded ? [counterpart, text] : [text, counterpart];
  const parts =
    diffWordsWithSpace(before, after, {maxEditLength: MAX_EDITS}) ?? [];
  const shared = sumBy(parts, ({added, removed, value}) =>
    added || removed ? 0 : value.trim().length,
  );
  const shorter = Math.min(before.trim().length, after.trim().length);
  if (shared < shorter * MIN_SHARED) return [];

  const spans: Span[] = [];
  let start = 0;
  for (const {added, removed, value} of parts) {
    if (isAdded ? removed : added) continue;
    const end = start + value.length;
    const last = spans.at(-1);
    if (added || removed) {
      if (last && !text.slice(last.end, start).trim()) last.end = end;
      else spans.push({start, end});
    }
    start = end;
  }
  return spans;
}
