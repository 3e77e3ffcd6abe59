export const keychain = new Map<string, string>();
export const preferences = new Map<string, string>();

export const secureStore = {
  getItem: (key) => keychain.get(key) ?? null,
  setItem: (key, text) => void keychain.set(key, text),
};

export const keyValueStore = {
  getItemSync: (key) => preferences.get(key) ?? null,
  setItemSync: (key, text) => void preferences.set(key, text),
  removeItemSync: (key) => preferences.delete(key),
  getAllKeysSync: () => [...preferences.keys()],
};
