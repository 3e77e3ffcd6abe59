import { buffer } from 'node:stream/consumers';
import type { MediaStore } from '../../services/media/media-store.ts';
import type { CleanImage } from './clean-image.ts';

export function postPhotoKey(ownerId: string, photoId: string): string {
  return `u/${ownerId}/posts/${photoId}.jpg`;
}

export function avatarKey(ownerId: string, photoId: string): string {
  return `u/${ownerId}/avatars/${photoId}.jpg`;
}

export function thumbnailKey(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, '.thumb.jpg');
}

export function fileKeysOf(photoKey: string): string[] {
  return [photoKey, thumbnailKey(photoKey)];
}

/** The key of the photo that a file is, or is the thumbnail of. */
export function photoKeyOf(fileKey: string): string {
  return fileKey.replace(/\.thumb\.jpg$/, '.jpg');
}

export async function readFiles(
  media: MediaStore,
  key: string,
): Promise<Omit<CleanImage, 'facts'> | null> {
  const [photo, thumbnail] = await Promise.all(
    fileKeysOf(key).map(async (fileKey) => {
      const file = await media.open(fileKey);
      return file && buffer(file.stream);
    }),
  );
  return photo && thumbnail ? { photo, thumbnail } : null;
}

export async function writeFiles(media: MediaStore, key: string, image: CleanImage): Promise<void> {
  const writes = [media.put(key, image.photo), media.put(thumbnailKey(key), image.thumbnail)];
  // Both must have ended before a failure is reported, or one could land after the clean-up.
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

export async function removeFiles(media: MediaStore, key: string): Promise<void> {
  await Promise.all([media.remove(key), media.remove(thumbnailKey(key))]);
}
