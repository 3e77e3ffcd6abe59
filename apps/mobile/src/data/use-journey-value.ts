import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { useConnection } from './journeys';
import { parseStored, storedJson } from './storage/stored-json';

export interface JourneyValue<Value> {
  readonly value: Value | null;
  /** For handlers: two quick taps can come before the next render. */
  readonly read: () => Value | null;
  /** Throws if the device cannot store it. */
  readonly write: (value: Value | null) => void;
}

const writes = createStore(() => 0);

/** Something that this device alone keeps beside the shown journey, and that screens follow. */
export function useJourneyValue<Value>(key: string): JourneyValue<Value> {
  const { store } = useConnection().storage;
  const text = useSyncExternalStore(writes.subscribe, () => store.get(key));
  const stored = storedJson<Value>(store, key);
  return {
    value: parseStored<Value>(text),
    read: () => stored.read(),
    write(value) {
      stored.write(value);
      writes.setState((count) => count + 1);
    },
  };
}
