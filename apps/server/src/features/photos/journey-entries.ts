import { ApiError } from '@tidy/api';
import { MAX_PHOTOS_PER_PHASE, type PhotoRecord, type Role } from '@tidy/domain';
import { addRecord, type JourneyWrite, type LoadedRows } from '@tidy/sync/server';
import type { ImageFacts } from './entities.ts';
import type { Placement } from './purposes.ts';

export type JourneyPurpose = 'item' | 'farewell';

export function recordOf(
  { id, target: { journeyId: _, guestId, ...place } }: Placement<JourneyPurpose>,
  { width, height, placeholder }: Omit<ImageFacts, 'bytes'>,
): PhotoRecord {
  const image = { width, height, placeholder, deleted: false };
  return 'itemId' in place
    ? {
        type: 'photo',
        id,
        fields: { ...place, ...image, ...(guestId && { addedBy: guestId }) },
        stamps: {},
      }
    : { type: 'farewellPhoto', id, fields: { ...place, ...image }, stamps: {} };
}

/** What to store so that the journey shows this photo. Throws if it has no place there. */
export function addPhotoRecord(
  loaded: LoadedRows,
  record: PhotoRecord,
  now: number,
  role: Role,
): JourneyWrite {
  const added = addRecord(loaded, record, now, role);
  if (!('code' in added)) return added;
  const full =
    record.type === 'photo'
      ? `This item already has ${MAX_PHOTOS_PER_PHASE} ${record.fields.phase} photos.`
      : 'This farewell already has its photo.';
  throw new ApiError(added.code, added.code === 'no_room' ? full : added.message, added.field);
}
