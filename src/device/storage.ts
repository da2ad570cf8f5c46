import AsyncStorage from '@react-native-async-storage/async-storage';

type Shape = {safeParse(value: unknown): {success: boolean}};

/** JSON entries. One that is missing, damaged or misshapen reads as undefined. */
export type KeyValueStore = {
  read<T extends object>(name: string, shape?: Shape): Promise<T | undefined>;
  /** Resolves to false when the device would not take the entry. */
  write(name: string, value: object): Promise<boolean>;
  remove(name: string): Promise<void>;
};

export type Storage = {
  /** What the user made. Each entry is kept twice, and outranks caches. */
  kept: KeyValueStore;
  /** What can be fetched again. Any entry may be gone at any time. */
  cache: KeyValueStore;
  /** Deletes both shelves, and ignores writes from then on. */
  wipe(): Promise<void>;
};

const CACHE = 'cache:';
const COPIES = ['kept:', 'spare:'];

async function readKey<T extends object>(
  key: string,
  shape?: Shape,
): Promise<T | undefined> {
  try {
    const value: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? '');
    if (shape && !shape.safeParse(value).success) return undefined;
    return value && typeof value === 'object' ? (value as T) : undefined;
  } catch {
    return undefined;
  }
}

async function removeUnder(prefixes: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const doomed = keys.filter(key => prefixes.some(p => key.startsWith(p)));
  if (doomed.length) await AsyncStorage.multiRemove(doomed);
}

/** Opens the entries of one owner: an account's id, or "app". */
export function openStorage(owner: string): Storage {
  let isWiped = false;
  const keyOf = (shelf: string, name: string): string =>
    `${shelf}${owner}:${name}`;

  async function put(key: string, text: string): Promise<boolean> {
    try {
      if (!isWiped) await AsyncStorage.setItem(key, text);
      return true;
    } catch {
      return false;
    }
  }

  async function drop(key: string): Promise<void> {
    await AsyncStorage.removeItem(key).catch(() => {});
  }

  async function putBoth(name: string, text: string): Promise<boolean> {
    const writes = COPIES.map(shelf => put(keyOf(shelf, name), text));
    return (await Promise.all(writes)).every(Boolean);
  }

  // A retry must not overwrite a newer value written while it made room.
  const latest = new Map<string, string>();

  return {
    kept: {
      async read<T extends object>(name: string, shape?: Shape) {
        for (const shelf of COPIES) {
          const value = await readKey<T>(keyOf(shelf, name), shape);
          if (value) return value;
        }
        return undefined;
      },
      async write(name, value) {
        const text = JSON.stringify(value);
        latest.set(name, text);
        if (await putBoth(name, text)) return true;
        await removeUnder([CACHE]).catch(() => {});
        return putBoth(name, latest.get(name) ?? text);
      },
      async remove(name) {
        await Promise.all(COPIES.map(shelf => drop(keyOf(shelf, name))));
      },
    },
    cache: {
      read: (name, shape) => readKey(keyOf(CACHE, name), shape),
      async write(name, value) {
        const key = keyOf(CACHE, name);
        if (await put(key, JSON.stringify(value))) return true;
        // The old value would be taken for the new one.
        await drop(key);
        return false;
      },
      remove: name => drop(keyOf(CACHE, name)),
    },
    async wipe() {
      isWiped = true;
      await removeUnder([CACHE, ...COPIES].map(shelf => keyOf(shelf, '')));
    },
  };
}
