import {sumBy} from 'es-toolkit';

import type {Untyped} from '../engine/Engine';
import type {Instance} from '../engine/Instance';

type Pair = [key: string, value: string];

const MEGABYTE = 2 ** 20;
/** Android reads a row through a cursor window of this size. */
const LARGEST_ENTRY = 2 * MEGABYTE;

/** After AsyncStorageModule.java, whose limits iOS does not have. */
export function createAsyncStorage({js, device}: Instance): object {
  const {storage} = device;
  const isAndroid = device.platform === 'android';
  // app.config.ts raises the size for a build. Expo Go has the library's own.
  const capacity = (device.isExpoGo ? 6 : 32) * MEGABYTE;
  const bytes = (pair: Pair): number => Buffer.byteLength(pair.join(''));

  const method =
    (work: (input: Untyped) => unknown) =>
    (...args: Untyped[]): void => {
      const reply = args.pop();
      js.promising(work)(args[0]).then(
        result => js.run(() => reply(null, result)),
        ({message}) => js.run(() => reply({message})),
      );
    };

  return {
    multiGet: method((keys: string[]) =>
      keys.map(key => {
        const value = storage.get(key);
        if (isAndroid && bytes([key, value ?? '']) > LARGEST_ENTRY) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return [key, value ?? null];
      }),
    ),
    multiSet: method((pairs: Pair[]) => {
      const after = [...new Map([...storage, ...pairs])];
      if (isAndroid && sumBy(after, bytes) > capacity) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      pairs.forEach(([key, value]) => storage.set(key, value));
    }),
    multiRemove: method((keys: string[]) =>
      keys.forEach(key => storage.delete(key)),
    ),
    getAllKeys: method(() => [...storage.keys()]),
  };
}
