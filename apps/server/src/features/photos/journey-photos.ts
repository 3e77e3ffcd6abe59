import { ApiError } from '@tidy/api';
import { maySee } from '@tidy/domain';
import { isAlive, isSeenBy, readsToAdd } from '@tidy/sync/server';
import type { Database } from '../../db/database.ts';
import {
  findMembership,
  loadRecord,
  loadRows,
  membershipsOf,
  updateLocked,
  type Membership,
} from '../journeys/index.ts';
import { addPhotoRecord, recordOf, type JourneyPurpose } from './journey-entries.ts';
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
export function journeyPhotos(db: Database): { [Of in JourneyPurpose]: PurposeRules<Of> } {
  async function journeyFor(
    purpose: JourneyPurpose,
    userId: string,
    journeyId: string,
  ): Promise<Membership['journey'] | undefined> {
    const membership = await findMembership(db, userId, journeyId);
    return membership && mayReach(purpose, membership) ? membership.journey : undefined;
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
      const holder = (await loadRecord(db, journey, holderId)).row(holderId);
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
      const journey = await journeyFor(purpose, ownerId, target.journeyId);
      if (!journey) throw noSuchHolder(purpose);
      const record = recordOf(placement, NO_IMAGE_YET);
      const loaded = await loadRows(db, journey, readsToAdd(record));
      // One that is there stays, whatever has become of the guest who sent it.
      const role = loaded.row(id) ? 'owner' : await sendersRole(db, placement);
      addPhotoRecord(loaded, record, now, role);
    },

    async attach(tx, photo, now) {
      const record = recordOf(photo, photo);
      await updateLocked(tx, photo.target.journeyId, now, {
        reads: readsToAdd(record),
        decide: async (loaded) => ({
          write: addPhotoRecord(loaded, record, now, await sendersRole(tx, photo)),
        }),
      });
    },

    async isVisible({ id, purpose, target }, userId) {
      const journey = await journeyFor(purpose, userId, target.journeyId);
      return journey !== undefined && isAlive((await loadRecord(db, journey, id)).find, id);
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
