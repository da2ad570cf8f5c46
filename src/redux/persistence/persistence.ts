import type {Reducer, Store} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  FLUSH,
  type PersistConfig,
  persistReducer,
  persistStore,
} from 'redux-persist';

import type {KeyValueStore} from 'src/device/storage';

import {STORED} from './storedShapes';

/** Raise it, with a migration, whenever the shape of a kept entry changes. */
const FORMAT_VERSION = 1;

type Options<State> = {
  shelf: KeyValueStore;
  name: keyof typeof STORED;
  /** Cuts the entry down to what fits. */
  trim?: (entry: State) => State;
  onWriteFailed?: () => void;
};

/** Stores a slice as one entry of its own, so no other change rewrites it. */
export function persisted<State extends object>(
  reducer: Reducer<State>,
  {shelf, name, trim, onWriteFailed}: Options<NoInfer<State>>,
): Reducer<State> {
  const shape = STORED[name];
  const fields = Object.keys(shape.shape) as (keyof State & string)[];
  const fieldsOf = (state: State): unknown[] => fields.map(key => state[key]);
  let stored = fieldsOf(reducer(undefined, {type: 'persistence/probe'}));

  const config: PersistConfig<State> & {deserialize: false} = {
    key: name,
    version: FORMAT_VERSION,
    whitelist: fields,
    // Giving up on a slow read would overwrite the entry with an empty one.
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      async getItem() {
        const entry = await shelf.read<State>(name, shape);
        if (entry) stored = fieldsOf(entry);
        return entry;
      },
      async setItem(_key: string, entry: State) {
        // redux-persist writes back all that it has just read.
        if (shallowEqual(stored, fieldsOf(entry))) return;
        stored = fieldsOf(entry);
        if (!(await shelf.write(name, trim?.(entry) ?? entry))) {
          onWriteFailed?.();
        }
      },
      removeItem: () => shelf.remove(name),
    },
  };
  const storing = persistReducer(config, reducer) as unknown as Reducer<State>;
  return (state, action) => {
    const next = storing(state, action);
    // redux-persist answers a flush with a copy, which would redraw screens.
    return state && action.type === FLUSH ? state : next;
  };
}

export type Persistence = {
  /** Resolves once the stored entries are in the store. */
  loaded: Promise<void>;
  /** Resolves once every change so far has been handed to storage. */
  flush(): Promise<void>;
  stop(): void;
};

export function startPersistence(store: Store): Persistence {
  let onLoaded = (): void => {};
  const loaded = new Promise<void>(resolve => (onLoaded = resolve));
  const persistor = persistStore(store, null, onLoaded);
  return {loaded, flush: persistor.flush, stop: persistor.pause};
}
