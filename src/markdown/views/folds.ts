import {xor} from 'es-toolkit';
import {useSyncExternalStore} from 'react';
import {lru} from 'tiny-lru';

const NONE: string[] = [];

// Kept outside the cells, since one fold spans several and they are recycled.
const toggledByText = lru<string[]>(200);
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function toggleFold(textId: string, foldId: string): void {
  toggledByText.set(textId, xor(toggledByText.get(textId) ?? NONE, [foldId]));
  listeners.forEach(listener => listener());
}

/** The `details` elements of one text that the reader has opened or closed. */
export function useToggledFolds(textId: string): string[] {
  const read = (): string[] => toggledByText.get(textId) ?? NONE;
  return useSyncExternalStore(subscribe, read, read);
}
