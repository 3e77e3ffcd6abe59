import type { Api } from '@tidy/api';
import type { FileStore } from '@/platform/storage/file-store';
import { openPhotoFiles } from '@/platform/storage/photo-files';
import type { TextStore } from '@/platform/storage/text-store';
import type { Connection } from '../journeys';
import { sessionApi, type Session } from '../session';
import { openPhotoUris, type PhotoUris } from './image-files';
import { openPhotoQueue, type PhotoQueue } from './queue';

/** All that a device holds of one journey's photos. */
export interface DevicePhotos {
  readonly api: Api;
  readonly store: TextStore;
  readonly files: FileStore;
  readonly queue: PhotoQueue;
  readonly photoUris: PhotoUris;
}

const opened = new WeakMap<Connection, DevicePhotos>();

/** The same for as long as the connection lasts. */
export function devicePhotos({ token }: Session, connection: Connection): DevicePhotos {
  const known = opened.get(connection);
  if (known) return known;
  const api = sessionApi(token);
  const { name, store } = connection.storage;
  const files = openPhotoFiles(name);
  const photos = {
    api,
    store,
    files,
    queue: openPhotoQueue(store),
    photoUris: openPhotoUris(api, files),
  };
  opened.set(connection, photos);
  return photos;
}
