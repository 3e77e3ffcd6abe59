import type { Item } from '@tidy/domain';
import { useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { onConnectivityChange } from '@/platform/connectivity';
import { NO_JOURNEY, useConnection } from '../journey';
import { useSession } from '../session';
import type { PhotoVariant } from './album';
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

export type PhotoUri =
  | { readonly state: 'ready'; readonly uri: string }
  | { readonly state: 'loading' | 'unavailable'; readonly uri?: undefined };

const LOOK_AGAIN_MS = 15_000;

/** A photo's file on this device, which is fetched and kept when it is missing. */
export function usePhotoUri(id: string, variant: PhotoVariant): PhotoUri {
  const { album } = useDevicePhotos();
  const key = `${id} ${variant}`;
  const [outcome, setOutcome] = useState<{ key: string; uri?: string }>();
  const settled = outcome?.key === key ? outcome : undefined;
  const uri = settled?.uri ?? album.known(id, variant);
  const missing = uri === undefined;

  useEffect(() => {
    if (!missing) return undefined;
    let wanted = true;
    const look = (): void =>
      void album.find(id, variant).then(
        (found) => wanted && setOutcome({ key, uri: found }),
        () => wanted && setOutcome({ key }),
      );
    look();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    const stopWatching = onConnectivityChange(look);
    return () => {
      wanted = false;
      clearInterval(timer);
      stopWatching();
    };
  }, [album, id, variant, key, missing]);

  if (uri !== undefined) return { state: 'ready', uri };
  return { state: settled ? 'unavailable' : 'loading' };
}
