import { ApiError } from '@tidy/api';
import { isDeleted, MAX_PHOTOS_PER_PHASE, parentIdOf } from '@tidy/domain';
import { addRecord, type Ledger, type LedgerEntry } from '@tidy/sync/server';
import type { Database } from '../../db/database.ts';
import { findMembership, membershipsOf, type Ledgers } from '../journeys/index.ts';
import type { ImageFacts } from './entities.ts';
import type { Placement, PurposeRules } from './purposes.ts';

const NO_IMAGE_YET = { width: 0, height: 0, placeholder: '' };

/** Before and after photos. They belong to the journey's owner, and only its members see them. */
export function itemPhotos(db: Database, ledgers: Ledgers): PurposeRules<'item'> {
  async function ledgerFor(userId: string, journeyId: string): Promise<Ledger | undefined> {
    const membership = await findMembership(db, userId, journeyId);
    return membership && ledgers.read(membership.journey);
  }

  return {
    async place(userId, { id, itemId, phase, takenAt, journeyId }, now) {
      for (const { journey, ownerId } of await membershipsOf(db, userId)) {
        if (journeyId && journeyId !== journey.id) continue;
        if (!(await ledgers.read(journey)).entries.has(itemId)) continue;
        const taken = new Date(takenAt ?? now).toISOString();
        return {
          id,
          ownerId,
          purpose: 'item',
          target: { journeyId: journey.id, itemId, phase, takenAt: taken },
          key: `u/${ownerId}/items/${itemId}/${id}.jpg`,
        };
      }
      throw noSuchItem();
    },

    async requireRoom(placement, now) {
      const ledger = await ledgerFor(placement.ownerId, placement.target.journeyId);
      if (!ledger) throw noSuchItem();
      entriesToAdd(ledger, placement, NO_IMAGE_YET, now);
    },

    async attach(tx, photo, now) {
      await ledgers.writeLocked(tx, photo.target.journeyId, now, (ledger) => ({
        entries: entriesToAdd(ledger, photo, photo, now),
      }));
    },

    async isVisible({ id, target }, userId) {
      const ledger = await ledgerFor(userId, target.journeyId);
      return ledger !== undefined && isStanding(ledger, id);
    },
  };
}

function noSuchItem(): ApiError {
  return new ApiError('not_found', 'You have no item with that id.', 'itemId');
}

function entriesToAdd(
  ledger: Ledger,
  { id, target: { itemId, phase, takenAt } }: Placement<'item'>,
  { width, height, placeholder }: Omit<ImageFacts, 'bytes'>,
  now: number,
): LedgerEntry[] {
  const fields = { itemId, phase, takenAt, width, height, placeholder, deleted: false };
  const added = addRecord(ledger, { type: 'photo', id, fields, stamps: {} }, now);
  if (!('code' in added)) return added;
  const full = `This item already has ${MAX_PHOTOS_PER_PHASE} ${phase} photos.`;
  throw new ApiError(added.code, added.code === 'no_room' ? full : added.message, added.field);
}

/** Whether neither the record nor any above it is deleted. */
function isStanding(ledger: Ledger, id: string): boolean {
  const record = ledger.entries.get(id)?.record;
  if (!record || isDeleted(record)) return false;
  const parentId = parentIdOf(record);
  return parentId === null || isStanding(ledger, parentId);
}
