import { plural } from '@lingui/core/macro';
import { useUnsentWork } from '@/data/together/unsent-work';

interface UnsyncedWarning {
  /** What signing out would lose, or null when the server has everything. */
  warning: string | null;
  /** To ask before a wipe, since the warning may not be there yet. By the answer, it is. */
  wouldLoseWork: () => Promise<boolean>;
}

export function useUnsyncedWarning(): UnsyncedWarning {
  const { changes: waiting, photos, counted } = useUnsentWork();
  const losses = [
    waiting > 0 &&
      plural(waiting, {
        one: '# change has not reached the server yet, and would be lost.',
        other: '# changes have not reached the server yet, and would be lost.',
      }),
    photos > 0 &&
      plural(photos, {
        one: '# photo is only on this device, and would be lost.',
        other: '# photos are only on this device, and would be lost.',
      }),
  ];
  return {
    warning: losses.filter(Boolean).join(' ') || null,
    wouldLoseWork: () => counted().then((work) => work.changes + work.photos > 0),
  };
}
