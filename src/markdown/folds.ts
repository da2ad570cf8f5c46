import {xorBy} from 'es-toolkit';
import {useSyncExternalStore} from 'react';

/** A `details` element that the reader has opened or closed. */
export type Fold = {id: string; start: number};
/** Each text's folds, by the text's id. */
export type Folds = ReadonlyMap<string, Fold[]>;

const NONE: Fold[] = [];
const REMEMBERED_TEXTS = 100;

// Kept outside the cells, since one fold spans several and they are recycled.
let folds: Folds = new Map();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function toggleFold(textId: string, fold: Fold): void {
  const others = [...folds]
    .filter(([id]) => id !== textId)
    .slice(1 - REMEMBERED_TEXTS);
  const toggled = xorBy(folds.get(textId) ?? NONE, [fold], ({id}) => id);
  folds = new Map([...others, [textId, toggled]]);
  listeners.forEach(listener => listener());
}

export const currentFolds = (): Folds => folds;

/**
 * Pass the result to `markdownCells`, so that opening a long `details` adds its
 * rows to the list.
 */
export function useFolds(): Folds {
  return useSyncExternalStore(subscribe, currentFolds, currentFolds);
}

export function useFoldsOf(textId: string): Fold[] {
  const read = (): Fold[] => folds.get(textId) ?? NONE;
  return useSyncExternalStore(subscribe, read, read);
}
