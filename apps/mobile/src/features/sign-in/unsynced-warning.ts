import { plural } from '@lingui/core/macro';
import { useSyncStatus } from '@/data/journey';
import { useUnsentPhotoCount } from '@/data/photos';

/** What signing out would lose, or null when the server has everything. */
export function useUnsyncedWarning(): string | null {
  const { waiting } = useSyncStatus();
  const photos = useUnsentPhotoCount();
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
