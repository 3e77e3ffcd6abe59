export const keychain = new Map<string, string>();
export const preferences = new Map<string, string>();

/** While it is broken, whatever needs a key throws, as on Android. */
export const keystore = { broken: false };

export const secureStore = {
  getItem(key) {
    if (keystore.broken && keychain.has(key)) throw new Error('Could not decrypt the value.');
    return keychain.get(key) ?? null;
  },
  setItem(key, text) {
    if (keystore.broken) throw new Error('Could not encrypt the value.');
    keychain.set(key, text);
  },
  deleteItemAsync: async (key) => void keychain.delete(key),
};

export const keyValueStore = {
  getItemSync: (key) => preferences.get(key) ?? null,
  setItemSync: (key, text) => void preferences.set(key, text),
  removeItemSync: (key) => preferences.delete(key),
  getAllKeysSync: () => [...preferences.keys()],
};
