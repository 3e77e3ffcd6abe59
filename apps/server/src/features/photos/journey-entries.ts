import { ApiError } from '@tidy/api';
import { MAX_PHOTOS_PER_PHASE, type PhotoRecord, type Role } from '@tidy/domain';
import { addRecord, type Ledger, type LedgerEntry } from '@tidy/sync/server';
import type { ImageFacts, Targets } from './entities.ts';
import type { Placement } from './purposes.ts';

export type JourneyPurpose = 'item' | 'farewell';

function recordOf(
  id: string,
  { journeyId: _, guestId, ...place }: Targets[JourneyPurpose],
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
export function entriesToAdd(
  ledger: Ledger,
  { id, target }: Placement<JourneyPurpose>,
  facts: Omit<ImageFacts, 'bytes'>,
  now: number,
  role: Role,
): LedgerEntry[] {
  const added = addRecord(ledger, recordOf(id, target, facts), now, role);
  if (!('code' in added)) return added;
  const full =
    'phase' in target
      ? `This item already has ${MAX_PHOTOS_PER_PHASE} ${target.phase} photos.`
      : 'This farewell already has its photo.';
  throw new ApiError(added.code, added.code === 'no_room' ? full : added.message, added.field);
}
