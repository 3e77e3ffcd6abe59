import type { Api } from '@tidy/api';
import type { FileStore } from '@/platform/file-store';
import { openPhotoFiles } from '@/platform/photo-files';
import type { TextStore } from '@/platform/text-store';
import type { Connection } from '../journey';
import { sessionApi, type Session } from '../session';
import { openAlbum, type Album } from './album';
import { openPhotoQueue, type PhotoQueue } from './queue';

/** All that a device holds of one journey's photos. */
export interface DevicePhotos {
  readonly api: Api;
  readonly store: TextStore;
  readonly files: FileStore;
  readonly queue: PhotoQueue;
  readonly album: Album;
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
    album: openAlbum(api, files),
  };
  opened.set(connection, photos);
  return photos;
}
