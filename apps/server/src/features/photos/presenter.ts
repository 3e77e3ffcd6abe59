import type { RouteReply } from '@tidy/api';
import type { BaseRequest } from '../../http/handlers.ts';
import { signUrl } from '../../http/signed-urls.ts';
import type { Photo } from './entities.ts';
import { avatarKey, thumbnailKey } from './photo-files.ts';

/** Gives the signed URL of a file. */
export type MediaLink = (key: string) => string;

export interface Owner {
  id: string;
  suspended: boolean;
}

// A URL may say whom it was made for. No file's key begins so, and the signature covers it.
const FOR_REVIEW = 'review/';
const FOR_OWNER = 'own/';
const FOR_GUEST = /^guest\/([\da-f-]{36})\/(.+)$/;

/** A suspension ends the URLs that other members hold, so the member gets URLs of their own. */
export function grantFor({ suspended }: Owner, key: string): string {
  return suspended ? FOR_OWNER + key : key;
}

/** Such a URL ends when its guest leaves the journey. */
export function guestLinks(link: MediaLink, guestId: string): MediaLink {
  return (key) => link(`guest/${guestId}/${key}`);
}

export function readGrant(granted: string): {
  key: string;
  audience: 'editor' | 'owner' | 'any';
  guestId?: string;
} {
  const [, guestId, guestsKey] = FOR_GUEST.exec(granted) ?? [];
  if (guestsKey) return { key: guestsKey, audience: 'any', guestId };
  const key = granted.replace(new RegExp(`^(${FOR_REVIEW}|${FOR_OWNER})+`), '');
  if (granted.startsWith(FOR_REVIEW)) return { key, audience: 'editor' };
  return { key, audience: granted.startsWith(FOR_OWNER) ? 'owner' : 'any' };
}

export function mediaLinks(secret: Buffer, request: BaseRequest): MediaLink {
  return (key) => signUrl(secret, 'GET /api/media', key, request);
}

/** For editors only: these URLs also show a photo that is hidden from members. */
export function reviewLinks(secret: Buffer, request: BaseRequest): MediaLink {
  const link = mediaLinks(secret, request);
  return (key) => link(FOR_REVIEW + key);
}

export function avatarUrl(
  owner: Owner & { avatarPhotoId: string | null },
  link: MediaLink,
): string | null {
  const { id, avatarPhotoId } = owner;
  return avatarPhotoId && link(grantFor(owner, thumbnailKey(avatarKey(id, avatarPhotoId))));
}

/** Costs two hashes and no query, so a list can call it for each of its photos. */
export function presentPhoto(
  { key, width, height }: Pick<Photo, 'key' | 'width' | 'height'>,
  link: MediaLink,
): RouteReply<'GET /api/photos/:id'> {
  return { url: link(key), thumbnailUrl: link(thumbnailKey(key)), width, height };
}
