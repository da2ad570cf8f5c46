import PQueue from 'p-queue';

import type {KeyValueStore} from 'src/device/storage';
import type {Thread} from 'src/domain/thread/types';
import {STORED_COPY, STORED_INDEX} from 'src/redux/persistence/storedShapes';

import {BUDGET, type Listing, type Pool, admit} from './copyIndex';

/** Raise it when `Thread` changes shape: older copies are then ignored. */
const VERSION = 1;
const INDEX = 'threads';

type Stored = {version: number; key: string; thread: Thread};
type Change = (stored: Thread | null) => Thread | null;

/** The threads that can be read offline. Calls take effect in order. */
export type Copies = {
  read(key: string): Promise<Thread | null>;
  /** Stores what `change` returns, if anything, as the latest used. */
  update(key: string, pool: Pool, change: Change): Promise<void>;
  /** The notification time for which each thread was last fetched ahead. */
  fetchedAhead: Map<string, number>;
};

function openCopies(cache: KeyValueStore): Copies {
  const turns = new PQueue({concurrency: 1});
  const inTurn = <T>(task: () => Promise<T>): Promise<T> =>
    turns.add(task, {throwOnTimeout: true});
  const nameOf = (slot: number): string => `thread-${slot}`;

  async function readIndex(): Promise<Listing[]> {
    return (await cache.read<Listing[]>(INDEX, STORED_INDEX)) ?? [];
  }

  async function read(key: string, index: Listing[]): Promise<Thread | null> {
    const listing = index.find(one => one.key === key);
    const stored =
      listing && (await cache.read<Stored>(nameOf(listing.slot), STORED_COPY));
    return stored?.version === VERSION && stored.key === key
      ? stored.thread
      : null;
  }

  async function update(key: string, to: Pool, change: Change): Promise<void> {
    const before = await readIndex();
    const thread = change(await read(key, before));
    if (!thread) return;
    const stored: Stored = {version: VERSION, key, thread};
    const bytes = new TextEncoder().encode(JSON.stringify(stored)).length;
    if (bytes > BUDGET.oneThread) return;

    const {index, slot, evicted} = admit(before, {key, pool: to, bytes});
    await Promise.all(evicted.map(one => cache.remove(nameOf(one.slot))));
    await cache.write(INDEX, index);
    await cache.write(nameOf(slot), stored);
  }

  return {
    read: key => inTurn(async () => read(key, await readIndex())),
    update: (key, pool, change) => inTurn(() => update(key, pool, change)),
    fetchedAhead: new Map(),
  };
}

const opened = new WeakMap<KeyValueStore, Copies>();

export function copiesIn(cache: KeyValueStore): Copies {
  const copies = opened.get(cache) ?? openCopies(cache);
  opened.set(cache, copies);
  return copies;
}
