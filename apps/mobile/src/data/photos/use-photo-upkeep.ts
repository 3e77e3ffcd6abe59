import { useEffect } from 'react';
import { onStoreChangedElsewhere } from '@/platform/storage/device-store';
import { useConnection } from '../journeys';
import { startLater } from '../start-later';
import { useDevicePhotos } from './hooks';

const loadUpkeep = () => import('./upkeep');

/** Works through the shown journey's photo queue. Call it once, above all of a member's screens. */
export function usePhotoUpkeep(): void {
  const photos = useDevicePhotos();
  const connection = useConnection();

  useEffect(() => {
    const stops = [
      startLater(loadUpkeep, ({ startPhotoUpkeep }) => startPhotoUpkeep(photos, connection)),
      onStoreChangedElsewhere(photos.queue.reload),
    ];
    photos.queue.reload();
    return () => stops.forEach((stop) => stop());
  }, [photos, connection]);
}
