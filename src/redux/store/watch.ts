import type {Store} from '@reduxjs/toolkit';

/** Calls `onChange` whenever a store's update changes what `read` returns. */
export function watch<Value>(
  store: Pick<Store, 'subscribe'>,
  read: () => Value,
  onChange: (value: Value) => void,
): () => void {
  let last = read();
  return store.subscribe(() => {
    const value = read();
    if (value === last) return;
    last = value;
    onChange(value);
  });
}
