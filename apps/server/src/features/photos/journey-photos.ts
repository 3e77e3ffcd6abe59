import { ApiError } from '@tidy/api';
import { maySee } from '@tidy/domain';
import { isSeenBy, isStanding, type Ledger } from '@tidy/sync/server';
import type { Database } from '../../db/database.ts';
import { findMembership, membershipsOf, type Ledgers, type Membership } from '../journeys/index.ts';
import { entriesToAdd, type JourneyPurpose } from './journey-entries.ts';
import { requirePhotographer, sendersRole } from './photographers.ts';
import type { PurposeRules } from './purposes.ts';

const NO_IMAGE_YET = { width: 0, height: 0, placeholder: '' };

/** What a photo of a journey hangs on, and how a request names that. */
const HOLDERS = {
  item: { type: 'item', field: 'itemId', folder: 'items' },
  farewell: { type: 'farewell', field: 'farewellId', folder: 'farewells' },
} as const;

interface Asked {
  id: string;
  takenAt?: string;
  journeyId?: string;
}

/** Photos with an entry in a journey. They belong to its owner, and its members see an item's. */
export function journeyPhotos(
  db: Database,
  ledgers: Ledgers,
): { [Of in JourneyPurpose]: PurposeRules<Of> } {
  async function ledgerFor(
    purpose: JourneyPurpose,
    userId: string,
    journeyId: string,
  ): Promise<Ledger | undefined> {
    const membership = await findMembership(db, userId, journeyId);
    if (!membership || !mayReach(purpose, membership)) return undefined;
    return ledgers.read(membership.journey);
  }

  async function locate(
    purpose: JourneyPurpose,
    holderId: string,
    userId: string,
    asked: Asked,
    now: number,
  ) {
    const { id, takenAt, journeyId } = asked;
    for (const membership of await membershipsOf(db, userId)) {
      const { journey, ownerId } = membership;
      if ((journeyId && journeyId !== journey.id) || !mayReach(purpose, membership)) continue;
      const holder = (await ledgers.read(journey)).entries.get(holderId);
      if (!holder || !isSeenBy(membership.role, holder)) continue;
      requirePhotographer(membership);
      const key = `u/${ownerId}/${HOLDERS[purpose].folder}/${holderId}/${id}.jpg`;
      const target = { journeyId: journey.id, takenAt: new Date(takenAt ?? now).toISOString() };
      return { id, ownerId, key, target };
    }
    throw noSuchHolder(purpose);
  }

  const shared: Omit<PurposeRules<JourneyPurpose>, 'place'> = {
    async requireRoom(placement, now) {
      const { id, purpose, ownerId, target } = placement;
      const ledger = await ledgerFor(purpose, ownerId, target.journeyId);
      if (!ledger) throw noSuchHolder(purpose);
      // One that is there stays, whatever has become of the guest who sent it.
      const role = ledger.entries.has(id) ? 'owner' : await sendersRole(db, placement);
      entriesToAdd(ledger, placement, NO_IMAGE_YET, now, role);
    },

    async attach(tx, photo, now) {
      await ledgers.writeLocked(tx, photo.target.journeyId, now, async (ledger) => ({
        entries: entriesToAdd(ledger, photo, photo, now, await sendersRole(tx, photo)),
      }));
    },

    async isVisible({ id, purpose, target }, userId) {
      const ledger = await ledgerFor(purpose, userId, target.journeyId);
      return ledger !== undefined && isStanding(ledger, id);
    },
  };

  return {
    item: {
      ...shared,
      async place(userId, { purpose, itemId, phase, ...asked }, now) {
        const found = await locate(purpose, itemId, userId, asked, now);
        const guestId = userId === found.ownerId ? undefined : userId;
        return { ...found, purpose, target: { ...found.target, itemId, phase, guestId } };
      },
    },
    farewell: {
      ...shared,
      async place(userId, { purpose, farewellId, ...asked }, now) {
        const found = await locate(purpose, farewellId, userId, asked, now);
        return { ...found, purpose, target: { ...found.target, farewellId } };
      },
    },
  };
}

function mayReach(purpose: JourneyPurpose, { role }: Membership): boolean {
  return maySee(role, HOLDERS[purpose].type);
}

function noSuchHolder(purpose: JourneyPurpose): ApiError {
  const { type, field } = HOLDERS[purpose];
  return new ApiError('not_found', `You have no ${type} with that id.`, field);
}
