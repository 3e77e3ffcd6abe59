import { plural } from '@lingui/core/macro';
import { useSyncStatus } from '@/data/journey';

/** What signing out would lose, or null when the server has everything. */
export function useUnsyncedWarning(): string | null {
  const { waiting } = useSyncStatus();
  if (waiting === 0) return null;
  return plural(waiting, {
    one: '# change has not reached the server yet, and would be lost.',
    other: '# changes have not reached the server yet, and would be lost.',
  });
}
