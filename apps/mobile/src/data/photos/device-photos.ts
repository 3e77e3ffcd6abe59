import type { Api } from '@tidy/api';
import type { FileStore } from '@/platform/file-store';
import { openPhotoFiles } from '@/platform/photo-files';
import type { TextStore } from '@/platform/text-store';
import { accountStore } from '../account-store';
import { sessionApi, type Session } from '../session';
import { openAlbum, type Album } from './album';
import { openPhotoQueue, type PhotoQueue } from './queue';

/** All that a device holds of one account's photos. */
export interface DevicePhotos {
  readonly userId: string;
  readonly api: Api;
  readonly store: TextStore;
  readonly files: FileStore;
  readonly queue: PhotoQueue;
  readonly album: Album;
}

let opened: { token: string; photos: DevicePhotos } | undefined;

/** The same for as long as the session lasts. */
export function devicePhotos({ token, user }: Session): DevicePhotos {
  if (opened?.token === token) return opened.photos;
  const api = sessionApi(token);
  const store = accountStore(user.id);
  const files = openPhotoFiles(user.id);
  const photos = {
    userId: user.id,
    api,
    store,
    files,
    queue: openPhotoQueue(store),
    album: openAlbum(api, files),
  };
  opened = { token, photos };
  return photos;
}
