import {delay} from 'es-toolkit/promise';
import {useSyncExternalStore} from 'react';

import type {InstanceStatus} from './singleInstance';

const LOCK = 'app-instance';
const CHECK_EVERY_MS = 500;
/**
 * A tab that reloads also frees the lock. It has the tokens and the waiting tab
 * has none, so it is given this long to come back.
 */
const RELOAD_GRACE_MS = 4000;

let status: InstanceStatus = 'checking';
const listeners = new Set<() => void>();

function setStatus(next: InstanceStatus): void {
  status = next;
  listeners.forEach(listener => listener());
}

/** Takes the lock if it is free. The browser frees it when the page goes. */
function tryLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, {ifAvailable: true}, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

/** Resolves once the other tab has closed and the user is looking at this one. */
async function waitForTurn(): Promise<void> {
  for (let freeMs = 0; ;) {
    await delay(CHECK_EVERY_MS);
    const {held = []} = await navigator.locks.query();
    const isHeld = held.some(({name}) => name === LOCK);
    freeMs = isHeld ? 0 : freeMs + CHECK_EVERY_MS;
    const isVisible = document.visibilityState === 'visible';
    if (freeMs >= RELOAD_GRACE_MS && isVisible) return;
  }
}

async function acquireLock(): Promise<void> {
  while (!(await tryLock())) {
    setStatus('waiting');
    await waitForTurn();
  }
}

/** Tabs share `localStorage`, so two would overwrite each other's entries. */
export function runAsSingleInstance(start: () => void): void {
  void acquireLock()
    // Browsers offer locks only over HTTPS and on localhost.
    .catch(() => {})
    .then(() => {
      start();
      setStatus('running');
    });
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useInstanceStatus(): InstanceStatus {
  return useSyncExternalStore(subscribe, () => status);
}
