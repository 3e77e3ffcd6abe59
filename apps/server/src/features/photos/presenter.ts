import type { RouteReply } from '@tidy/api';
import type { Arrival } from '../../http/handlers.ts';
import { signUrl } from '../../http/signed-urls.ts';
import type { Photo } from './entities.ts';
import { thumbnailKey } from './photo-files.ts';

/** Costs two hashes and no query, so a list can call it for each of its photos. */
export function presentPhoto(
  secret: Buffer,
  { key, width, height }: Pick<Photo, 'key' | 'width' | 'height'>,
  arrival: Arrival,
): RouteReply<'GET /api/photos/:id'> {
  return {
    url: signUrl(secret, 'GET /api/media', key, arrival),
    thumbnailUrl: signUrl(secret, 'GET /api/media', thumbnailKey(key), arrival),
    width,
    height,
  };
}
