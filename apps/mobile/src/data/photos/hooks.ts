import type { Item } from '@tidy/domain';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { NO_JOURNEY, useConnection } from '../journeys';
import { useSession } from '../session';
import { devicePhotos, type DevicePhotos } from './device-photos';
import { itemPhotos, type ItemPhoto } from './item-photos';
import { isUnsent, type QueuedPhoto } from './queue';

/** For screens behind the sign-in guard. */
export function useDevicePhotos(): DevicePhotos {
  const session = useSession();
  const connection = useConnection();
  if (!session) throw new Error('Photos need a signed-in user.');
  return devicePhotos(session, connection);
}

const NO_QUEUE = createStore<readonly QueuedPhoto[]>(() => []);

export function useQueuedPhotos(): readonly QueuedPhoto[] {
  const session = useSession();
  const connection = useConnection();
  const held = session && connection !== NO_JOURNEY;
  return useStore(held ? devicePhotos(session, connection).queue.state : NO_QUEUE);
}

/** How many photos exist only on this device. */
export function useUnsentPhotoCount(): number {
  return useQueuedPhotos().filter(isUnsent).length;
}

/** Uploaded and queued photos together, oldest first. */
export function useItemPhotos(item: Pick<Item, 'id' | 'photos'>): ItemPhoto[] {
  const queued = useQueuedPhotos();
  return useMemo(() => itemPhotos(item, queued), [item, queued]);
}
