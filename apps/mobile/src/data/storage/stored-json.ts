import { parseOwnJson } from '@/platform/storage/own-json';
import type { SecretStore } from '@/platform/storage/text-store';

export interface StoredJson<Value> {
  read(): Value | null;
  write(value: Value | null): void;
}

/** A damaged value reads as missing. */
export function parseStored<Value>(text: string | null): Value | null {
  try {
    return parseOwnJson<Value | null>(text ?? 'null');
  } catch {
    return null;
  }
}

/** One value that this app itself keeps in a store. */
export function storedJson<Value>(store: SecretStore, key: string): StoredJson<Value> {
  return {
    read: () => parseStored<Value>(store.get(key)),
    write: (value) => store.set(key, JSON.stringify(value)),
  };
}
