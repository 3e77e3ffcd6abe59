import { writeFile } from 'node:fs/promises';
import { ApiError } from '@tidy/api';
import type { Context } from '../../context.ts';
import { isConnectionFault } from '../../db/outage.ts';
import { requireQuota } from '../quota/index.ts';
import { uploadGate, withDiskSpace } from './capacity.ts';
import { cleanImage, type CleanImage } from './clean-image.ts';
import { Photos, type Photo } from './entities.ts';
import { removeFiles, writeFiles } from './photo-files.ts';
import { rulesOf, type Placement, type Purposes, type UploadRequest } from './purposes.ts';
import { claimId, lockPhoto, photoByKey } from './queries.ts';

export interface Uploads {
  /** Returns the key that the photo's bytes are to be sent for. */
  announce(userId: string, request: UploadRequest, now: number): Promise<string>;
  receive(key: string, content: AsyncIterable<Buffer>): Promise<void>;
  /** Takes an image that is clean already, in place of `receive`. */
  keep(key: string, image: CleanImage): Promise<void>;
}

export function createUploads(context: Context, purposes: Purposes): Uploads {
  const { db, media, scratch, settings, clock } = context;
  const admit = uploadGate();

  async function refuseEarly(placement: Placement, now: number): Promise<void> {
    await rulesOf(purposes, placement).requireRoom(placement, now);
    await requireQuota(db, settings.photoQuotaBytes, placement.ownerId, 1);
  }

  /** Of two uploads of one photo the first is kept, and the second touches nothing. */
  function store(key: string, image: CleanImage): Promise<void> {
    return db.transaction(async (tx) => {
      const photo = announced(await lockPhoto(tx, key));
      if (photo.state === 'stored') return;
      try {
        await writeFiles(media, key, image);
        await rulesOf(purposes, photo).attach(tx, { ...photo, ...image.facts }, clock());
        await requireQuota(tx, settings.photoQuotaBytes, photo.ownerId, image.facts.bytes);
        await tx.manager.update(Photos, photo.id, { ...image.facts, state: 'stored' });
      } catch (error) {
        // If the connection broke, the lock went with it, and another attempt may have written
        // these files since.
        if (!isConnectionFault(error)) await removeFiles(media, key);
        throw error;
      }
    });
  }

  return {
    async announce(userId, request, now) {
      const placement = await rulesOf(purposes, request).place(userId, request, now);
      const { id, ownerId, purpose, target, key } = placement;
      const [known] = await photoByKey(db, key);
      if (known?.state === 'stored') await rulesOf(purposes, known).requireRoom(known, now);
      else await refuseEarly(placement, now);

      const at = new Date(now);
      const claimed = await claimId(db, id, ownerId, purpose, JSON.stringify(target), key, at);
      if (claimed.length === 0) throw noSuchUpload();
      return key;
    },

    keep: (key, image) => withDiskSpace(context, () => store(key, image)),

    async receive(key, content) {
      const photo = announced(await photoByKey(db, key));
      if (photo.state === 'stored') return;
      await refuseEarly(photo, clock());
      await admit(photo.ownerId, () =>
        withDiskSpace(context, async () => {
          const image = await scratch.withFile(async (path) => {
            await writeFile(path, content);
            return cleanImage(path);
          });
          await store(key, image);
        }),
      );
    },
  };
}

function noSuchUpload(): ApiError {
  return new ApiError('not_found', 'You have no upload with that id for this place.', 'id');
}

function announced([photo]: Photo[]): Photo {
  if (!photo) throw noSuchUpload();
  return photo;
}
