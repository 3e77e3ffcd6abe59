import { useEffect, useState } from 'react';
import { isMigrated, migrate } from './migrate';

type MigrationState = 'running' | 'failed' | 'done';

/** Nothing else may touch the device's stores until the state is `done`. */
export function useMigration(): { state: MigrationState; retry: () => void } {
  const [state, setState] = useState<MigrationState>(() => (isMigrated() ? 'done' : 'running'));
  useEffect(() => {
    if (state !== 'running') return;
    migrate().then(
      () => setState('done'),
      (error: unknown) => {
        console.warn(error);
        setState('failed');
      },
    );
  }, [state]);
  return { state, retry: () => setState('running') };
}
