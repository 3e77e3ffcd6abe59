import type { RouteReply } from '@tidy/api';
import type { Arrival } from '../../http/handlers.ts';
import { signUrl } from '../../http/signed-urls.ts';
import type { Photo } from './entities.ts';
import { avatarKey, thumbnailKey } from './photo-files.ts';

/** Gives the signed URL of a file. */
export type MediaLink = (key: string) => string;

/** No stored file's key begins so, and the signature covers it. */
export const FOR_REVIEW = 'review/';

export function mediaLinks(secret: Buffer, arrival: Arrival): MediaLink {
  return (key) => signUrl(secret, 'GET /api/media', key, arrival);
}

/** For editors only: these URLs also show a photo that is hidden from members. */
export function reviewLinks(secret: Buffer, arrival: Arrival): MediaLink {
  const link = mediaLinks(secret, arrival);
  return (key) => link(FOR_REVIEW + key);
}

export function avatarUrl(
  { id, avatarPhotoId }: { id: string; avatarPhotoId: string | null },
  link: MediaLink,
): string | null {
  return avatarPhotoId && link(thumbnailKey(avatarKey(id, avatarPhotoId)));
}

/** Costs two hashes and no query, so a list can call it for each of its photos. */
export function presentPhoto(
  { key, width, height }: Pick<Photo, 'key' | 'width' | 'height'>,
  link: MediaLink,
): RouteReply<'GET /api/photos/:id'> {
  return { url: link(key), thumbnailUrl: link(thumbnailKey(key)), width, height };
}
