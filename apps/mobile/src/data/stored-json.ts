import { parseOwnJson } from '@/platform/own-json';
import type { SecretStore } from '@/platform/text-store';

export interface StoredJson<Value> {
  read(): Value | null;
  write(value: Value | null): void;
}

/** One value that this app itself keeps in a store. A damaged one reads as missing. */
export function storedJson<Value>(store: SecretStore, key: string): StoredJson<Value> {
  return {
    read() {
      const text = store.get(key) ?? 'null';
      try {
        return parseOwnJson<Value | null>(text);
      } catch {
        return null;
      }
    },
    write: (value) => store.set(key, JSON.stringify(value)),
  };
}
