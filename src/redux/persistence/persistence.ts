import type {Reducer, Store} from '@reduxjs/toolkit';
import {pick} from 'es-toolkit/object';
import {shallowEqual} from 'react-redux';
import {
  FLUSH,
  type PersistConfig,
  type PersistedState,
  persistReducer,
  persistStore,
} from 'redux-persist';

import type {Storage} from 'src/device/storage';

import {type EntryDefinition, currentVersion, decodeEntry} from './entry';
import {type EntryName, STORED_ENTRIES} from './storedEntries';

/**
 * Stores a slice as one entry of its own, so no other change rewrites it.
 * `trim` cuts the entry down to what fits.
 */
export function persisted<State extends object>(
  storage: Storage,
  name: EntryName,
  reducer: Reducer<State>,
  trim: (entry: State) => State = entry => entry,
): Reducer<State> {
  const definition: EntryDefinition = STORED_ENTRIES[name];
  const version = currentVersion(definition);
  const fields = Object.keys(definition.schema.entries);
  const fieldsOf = (state: object): object => pick(state, fields as never[]);
  let lastStored: object | null = fieldsOf(reducer(undefined, {type: ''}));

  async function getItem(): Promise<PersistedState> {
    const decode = (json: unknown): Promise<PersistedState> =>
      decodeEntry(definition, json);
    const entry = await (definition.area === 'userData'
      ? storage.userData.read(name, decode)
      : storage.cache
          .read(name)
          .then(decode)
          .catch(() => undefined));
    if (!entry) return undefined;
    // A migrated entry is written back, so that its migrations run only once.
    lastStored = entry._persist.version === version ? fieldsOf(entry) : null;
    return {...fieldsOf(entry), _persist: entry._persist};
  }

  async function setItem(_key: string, entry: State): Promise<void> {
    // redux-persist writes back all that it has just read.
    if (shallowEqual(lastStored, fieldsOf(entry))) return;
    lastStored = fieldsOf(entry);
    await storage[definition.area].write(name, trim(entry));
  }

  const config: PersistConfig<State> & {deserialize: false} = {
    key: name,
    version,
    whitelist: fields,
    // Giving up on a slow read would overwrite the entry with an empty one.
    timeout: 0,
    serialize: false,
    deserialize: false,
    // Entries are removed by `storage.wipe`, not by redux-persist's purge.
    storage: {getItem, setItem, removeItem: async () => {}},
  };
  const persisting = persistReducer(
    config,
    reducer,
  ) as unknown as Reducer<State>;
  return (state, action) => {
    const next = persisting(state, action);
    // redux-persist answers a flush with a copy, which would redraw screens.
    return state && action.type === FLUSH ? state : next;
  };
}

export type Persistence = {
  /** Resolves once the stored entries are in the store. */
  loaded: Promise<void>;
  /** Resolves once the device has stored, or refused, every change so far. */
  flush(): Promise<void>;
  stop(): void;
};

export function startPersistence(store: Store, storage: Storage): Persistence {
  let onLoaded = (): void => {};
  const loaded = new Promise<void>(resolve => (onLoaded = resolve));
  const persistor = persistStore(store, null, onLoaded);

  // redux-persist writes from a timer, and Android freezes timers once the app
  // leaves the screen. Promises still run, so each change is flushed from one.
  const names = Object.keys(STORED_ENTRIES);
  let flushed = {};
  const unsubscribe = store.subscribe(async () => {
    await loaded;
    const slices = pick(store.getState(), names);
    if (shallowEqual(flushed, slices)) return;
    flushed = slices;
    await persistor.flush();
  });

  return {
    loaded,
    async flush() {
      await Promise.all([persistor.flush(), storage.flush()]);
    },
    stop() {
      unsubscribe();
      persistor.pause();
    },
  };
}
