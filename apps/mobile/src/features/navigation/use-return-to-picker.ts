import { t } from '@lingui/core/macro';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { takeInterruptedPick } from '@/platform/images/image-picker';
import { showToast } from '@/ui';

/** Android may close the app to give the camera its memory, and then starts it again at Home. */
export function useReturnToPicker(): void {
  const [startedAt] = useState(usePathname());
  useEffect(() => {
    const interrupted = takeInterruptedPick();
    // Someone who came by a link wants to see that.
    if (!interrupted || startedAt !== '/') return;
    router.push(interrupted.screen);
    showToast(t`The app was closed before your photo arrived. Please add it again.`);
  }, [startedAt]);
}
