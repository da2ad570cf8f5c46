import {useSyncExternalStore} from 'react';

const TICK_MS = 30_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach(tell => tell()), TICK_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size) return;
    clearInterval(timer);
    timer = undefined;
  };
}

const coarseNow = (): number => Math.ceil(Date.now() / TICK_MS) * TICK_MS;

/** The time, for ages such as "4m". One timer serves every row. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, coarseNow);
}
