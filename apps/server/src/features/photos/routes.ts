import { ApiError } from '@tidy/api';
import type { Context } from '../../context.ts';
import { HOUR } from '../../durations.ts';
import type { Handlers } from '../../http/handlers.ts';
import { rateLimit } from '../../http/rate-limit.ts';
import { signUrl } from '../../http/signed-urls.ts';
import { allPurposes } from './all-purposes.ts';
import type { Photo } from './entities.ts';
import { photoKeyOf } from './photo-files.ts';
import { guestLinks, mediaLinks, presentPhoto, readGrant } from './presenter.ts';
import { rulesOf } from './purposes.ts';
import { photoById, photoByKey } from './queries.ts';
import { createUploads } from './uploads.ts';

const UPLOADS_PER_USER = {
  name: 'uploads',
  count: 5000,
  per: HOUR,
  cause: 'You have started too many uploads.',
};

export function photoRoutes(
  context: Context,
): Handlers<'POST /api/uploads' | 'GET /api/photos/:id' | 'PUT /api/media' | 'GET /api/media'> {
  const { db, media, log, urlSigningKey } = context;
  const purposes = allPurposes(context);
  const uploads = createUploads(context, purposes);
  const countUpload = rateLimit(db, UPLOADS_PER_USER);

  async function isVisible(photo: Photo, userId: string): Promise<boolean> {
    return photo.state === 'stored' && rulesOf(purposes, photo).isVisible(photo, userId);
  }

  return {
    async 'POST /api/uploads'(request) {
      const { caller, body, now } = request;
      await countUpload(caller.userId);
      const key = await uploads.announce(caller.userId, body, now);
      return { url: signUrl(urlSigningKey, 'PUT /api/media', key, request) };
    },

    'PUT /api/media': ({ grant, image }) => uploads.receive(grant.key, image),

    async 'GET /api/photos/:id'(request) {
      const [photo] = await photoById(db, request.params.id);
      if (!photo || !(await isVisible(photo, request.caller.userId))) throw noSuchPhoto();
      const { userId } = request.caller;
      const link = mediaLinks(urlSigningKey, request);
      const isGuest = photo.purpose === 'item' && photo.ownerId !== userId;
      return presentPhoto(photo, isGuest ? guestLinks(link, userId) : link);
    },

    async 'GET /api/media'({ grant }) {
      // Only a guest's URL names its viewer. Any other ends when even the owner would not see the photo.
      const { key, audience, guestId } = readGrant(grant.key);
      const [photo] = await photoByKey(db, photoKeyOf(key));
      if (photo?.state !== 'stored') throw noSuchPhoto();
      const isServed =
        audience === 'editor' ||
        (await rulesOf(purposes, photo).isVisible(
          photo,
          guestId ?? photo.ownerId,
          audience === 'owner',
        ));
      if (!isServed) throw noSuchPhoto();
      const file = await media.open(key);
      if (file) return file;
      log.error({ photoId: photo.id }, "A photo's file is missing from the media store");
      throw noSuchPhoto();
    },
  };
}

function noSuchPhoto(): ApiError {
  return new ApiError('not_found', 'There is no such photo.');
}
