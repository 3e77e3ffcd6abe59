import { useEffect } from 'react';
import { onConnectivityChange } from '@/platform/connectivity';
import { onStoreChangedElsewhere } from '@/platform/device-store';
import { afterFirstScreen } from '@/platform/first-screen';
import { useConnection } from '../journey';
import { useDevicePhotos } from './hooks';

/** Works through the photo queue. Goes once, around all of a member's screens. */
export function usePhotoUpkeep(): void {
  const photos = useDevicePhotos();
  const connection = useConnection();

  useEffect(() => {
    let wanted = true;
    async function start(): Promise<void> {
      const { startPhotoUpkeep } = await import('./upkeep');
      if (wanted) stops.push(startPhotoUpkeep(photos, connection));
      wanted = false;
    }
    // A browser may lose its connection before it has this code, so each new one tries again.
    const tryToStart = (): void => void start().catch(console.warn);
    const stops = [
      afterFirstScreen(tryToStart),
      onConnectivityChange(tryToStart),
      onStoreChangedElsewhere(photos.queue.reload),
    ];
    photos.queue.reload();
    return () => {
      wanted = false;
      stops.forEach((stop) => stop());
    };
  }, [photos, connection]);
}
