import AsyncStorage from '@react-native-async-storage/async-storage';
import {nanoid} from '@reduxjs/toolkit';
import {type GenericSchema, is} from 'valibot';

/** JSON entries. One that is missing, damaged or invalid reads as undefined. */
export type KeyValueStore = {
  read<T extends object>(
    name: string,
    schema?: GenericSchema,
  ): Promise<T | undefined>;
  /** Resolves to false when the device would not take the entry. */
  write(name: string, value: object): Promise<boolean>;
  remove(name: string): Promise<void>;
};

/** Turns parsed JSON into an entry, and throws if it cannot. */
type Decode<T> = (json: unknown) => T | Promise<T>;

type UserDataStore = {
  /** Undefined if there is no copy of the entry that `decode` accepts. */
  read<T>(name: string, decode: Decode<T>): Promise<T | undefined>;
  /** An entry that the device refuses is tried again by each later write. */
  write(name: string, value: object): Promise<void>;
};

export type Storage = {
  /** What the user made. Each entry has a backup, and outranks caches. */
  userData: UserDataStore;
  /** What can be fetched again. Any entry may be gone at any time. */
  cache: KeyValueStore;
  /** Retries refused user data, and waits for every write made so far. */
  flush(): Promise<void>;
  /** Deletes all of the owner's entries, and ignores writes from then on. */
  wipe(): Promise<void>;
};

/** What the app is told about the owner's user data. */
export type StorageListener = {
  onSaveResult(isAllSaved: boolean): void;
  /** The entry exists, but is damaged or from a newer version. */
  onUnreadable(name: string): void;
  /** The device failed a read, which is tried again once this resolves. */
  onReadFailed(): Promise<void>;
};

const PREFIXES = {
  userData: 'kept:',
  backup: 'spare:',
  unreadable: 'unreadable:',
  cache: 'cache:',
};
const COPIES = [PREFIXES.userData, PREFIXES.backup];
const READ_ATTEMPTS = 3;

async function removeUnder(prefixes: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const matches = keys.filter(key => prefixes.some(p => key.startsWith(p)));
  if (matches.length) await AsyncStorage.multiRemove(matches);
}

/** Opens the entries of one owner: an account's id, or "app". */
export function openStorage(owner: string, listener: StorageListener): Storage {
  let isWiped = false;
  const keyOf = (prefix: string, name: string): string =>
    `${prefix}${owner}:${name}`;

  async function trySet(key: string, text: string): Promise<boolean> {
    try {
      if (!isWiped) await AsyncStorage.setItem(key, text);
      return true;
    } catch {
      return false;
    }
  }

  /** Never gives up: an entry taken for missing would be overwritten. */
  async function getWithRetries(key: string): Promise<string | null> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await AsyncStorage.getItem(key);
      } catch {
        if (attempt % READ_ATTEMPTS === 0) await listener.onReadFailed();
      }
    }
  }

  /** Stored texts that could not be decoded, by the name of their entry. */
  const unreadable = new Map<string, Set<string>>();

  async function readUserData<T>(
    name: string,
    decode: Decode<T>,
  ): Promise<T | undefined> {
    const rejected = new Set<string>();
    unreadable.set(name, rejected);
    for (const prefix of COPIES) {
      const text = await getWithRetries(keyOf(prefix, name));
      if (text === null) continue;
      try {
        return await decode(JSON.parse(text));
      } catch {
        rejected.add(text);
      }
    }
    if (rejected.size) listener.onUnreadable(name);
    return undefined;
  }

  /** Replaces an entry, once what was unreadable in it has its own key. */
  async function replace(name: string, text: string): Promise<boolean> {
    const rejected = unreadable.get(name) ?? new Set();
    for (const old of rejected) {
      const key = keyOf(PREFIXES.unreadable, `${name}:${nanoid()}`);
      if (!(await trySet(key, old))) return false;
      rejected.delete(old);
    }
    const writes = COPIES.map(prefix => trySet(keyOf(prefix, name), text));
    return (await Promise.all(writes)).every(Boolean);
  }

  /** The latest text of each entry that has not reached the device yet. */
  const unsaved = new Map<string, string>();
  let lastSave = Promise.resolve();

  async function saveUnsaved(): Promise<void> {
    let isAllSaved = true;
    for (const [name, text] of [...unsaved]) {
      let isSaved = await replace(name, text);
      if (!isSaved) {
        await removeUnder([PREFIXES.cache]).catch(() => {});
        isSaved = await replace(name, text);
      }
      if (isSaved && unsaved.get(name) === text) unsaved.delete(name);
      isAllSaved &&= isSaved;
    }
    listener.onSaveResult(isAllSaved);
  }

  /** One save at a time, so that a retry cannot overwrite a newer value. */
  const queueSave = (): Promise<void> =>
    (lastSave = lastSave.then(saveUnsaved, saveUnsaved));

  const cacheWrites = new Set<Promise<boolean>>();

  async function removeCached(name: string): Promise<void> {
    await AsyncStorage.removeItem(keyOf(PREFIXES.cache, name)).catch(() => {});
  }

  async function writeCached(name: string, text: string): Promise<boolean> {
    if (await trySet(keyOf(PREFIXES.cache, name), text)) return true;
    // The old value would be taken for the new one.
    await removeCached(name);
    return false;
  }

  return {
    userData: {
      read: readUserData,
      write(name, value) {
        unsaved.set(name, JSON.stringify(value));
        return queueSave();
      },
    },
    cache: {
      async read<T extends object>(name: string, schema?: GenericSchema) {
        try {
          const text = await AsyncStorage.getItem(keyOf(PREFIXES.cache, name));
          const value: unknown = JSON.parse(text ?? '');
          if (schema && !is(schema, value)) return undefined;
          return value && typeof value === 'object' ? (value as T) : undefined;
        } catch {
          return undefined;
        }
      },
      write(name, value) {
        const write = writeCached(name, JSON.stringify(value));
        cacheWrites.add(write);
        return write.finally(() => cacheWrites.delete(write));
      },
      remove: removeCached,
    },
    async flush() {
      await Promise.all([queueSave(), ...cacheWrites]);
    },
    async wipe() {
      isWiped = true;
      await queueSave();
      await removeUnder(Object.values(PREFIXES).map(each => keyOf(each, '')));
    },
  };
}
