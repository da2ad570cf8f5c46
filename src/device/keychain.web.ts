// A browser has no secure store, so secrets last only as long as the tab.
export const keychain = {
  read: async (key: string): Promise<string | null> =>
    sessionStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> =>
    sessionStorage.setItem(key, value),
  remove: async (key: string): Promise<void> => sessionStorage.removeItem(key),
};
