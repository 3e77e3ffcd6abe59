import type { SittingUnderWay } from '@tidy/domain/sitting';
import { useSyncExternalStore } from 'react';
import { useConnection } from './journey';
import { storedJson } from './stored-json';

const KEY = 'sitting';
const listeners = new Set<() => void>();

function onWrite(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

interface StoredSitting {
  sitting: SittingUnderWay | null;
  /** For handlers: two quick taps can come before the next render. */
  read: () => SittingUnderWay | null;
  /** Throws if the device cannot store it. */
  write: (sitting: SittingUnderWay | null) => void;
}

/** The unfinished sitting, which belongs to this device and outlives a restart. */
export function useStoredSitting(): StoredSitting {
  const { store } = useConnection().storage;
  const text = useSyncExternalStore(onWrite, () => store.get(KEY));
  const stored = storedJson<SittingUnderWay>(store, KEY);
  return {
    sitting: storedJson<SittingUnderWay>({ ...store, get: () => text }, KEY).read(),
    read: () => stored.read(),
    write(sitting) {
      stored.write(sitting);
      for (const listener of listeners) listener();
    },
  };
}
