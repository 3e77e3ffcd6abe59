import type { ReplicaStorage } from '../device/state.ts';

/** Keeps rows as JSON text, as a disk would, so that nothing survives by being shared. */
export function memoryStorage(): ReplicaStorage {
  const rows = new Map<string, string>();
  let revision = 0;
  return {
    load: async () => ({ revision, rows: [...rows.values()].map((row) => JSON.parse(row)) }),
    commit: async (expected, writes) => {
      if (expected !== revision) return false;
      for (const write of writes) {
        const key = `${write.table} ${write.key}`;
        if (write.value === null) rows.delete(key);
        else rows.set(key, JSON.stringify(write));
      }
      revision += 1;
      return true;
    },
  };
}
