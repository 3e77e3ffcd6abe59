import { plural } from '@lingui/core/macro';
import { useUnsentWork } from '@/data/together/unsent-work';

/** What signing out would lose, or null when the server has everything. */
export function useUnsyncedWarning(): string | null {
  const { changes: waiting, photos } = useUnsentWork();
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
  return losses.filter(Boolean).join(' ') || null;
}
