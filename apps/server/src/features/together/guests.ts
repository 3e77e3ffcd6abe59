import { ApiError } from '@tidy/api';
import type { GuestRole } from '@tidy/domain';
import { statement, type Sql } from '../../db/database.ts';
import { Guests, lockOwnJourneys, requireMembership, requireOwner } from '../journeys/index.ts';
import { addGuestTombstone } from '../tombstones/index.ts';

export interface Guest {
  journeyId: string;
  userId: string;
}

// Notifications go too, with any push that waits. So does the calendar address, which would
// otherwise work again should they return.
const deleteGuest = statement<[journeyId: string, userId: string]>(`
  WITH gone AS (
    DELETE FROM guests WHERE journey_id = $1 AND user_id = $2 RETURNING journey_id, user_id
  ), forgotten AS (
    DELETE FROM notifications entry USING gone
    WHERE $2 IN (entry.user_id, entry.actor_id) AND payload ->> 'journeyId' = gone.journey_id::text
  ), unsubscribed AS (
    DELETE FROM calendar_feeds WHERE (journey_id, user_id) IN (TABLE gone)
  )
  SELECT FROM gone`);

const revokeAll = statement<[ownerId: string]>(
  'DELETE FROM invitations USING journeys WHERE journeys.id = journey_id AND owner_id = $1',
);

const guestsAround = statement<[userId: string], Guest>(`
  SELECT journey_id AS "journeyId", user_id AS "userId" FROM guests WHERE user_id = $1
  UNION SELECT journey_id, user_id FROM guests JOIN journeys ON id = journey_id WHERE owner_id = $1
  ORDER BY 1, 2`);

function noSuchGuest(): ApiError {
  return new ApiError('not_found', 'This journey has no guest with that id.', 'userId');
}

/** False when there was no such guest. The tombstone tells their devices, and outlasts a restore. */
export async function endVisit(tx: Sql, guest: Guest, now: number): Promise<boolean> {
  const wasGuest = (await deleteGuest(tx, guest.journeyId, guest.userId)).length > 0;
  if (wasGuest) await addGuestTombstone(tx, guest, now);
  return wasGuest;
}

export async function removeGuest(
  tx: Sql,
  callerId: string,
  guest: Guest,
  now: number,
): Promise<void> {
  const check = guest.userId === callerId ? requireMembership : requireOwner;
  await check(tx, callerId, guest.journeyId);
  if (!(await endVisit(tx, guest, now))) throw noSuchGuest();
}

export async function changeRole(
  sql: Sql,
  callerId: string,
  guest: Guest,
  role: GuestRole,
): Promise<void> {
  await requireOwner(sql, callerId, guest.journeyId);
  const { affected } = await sql.manager.update(Guests, guest, { role });
  if (!affected) throw noSuchGuest();
}

/** For an account that is closed: it leaves every journey, and its own lose their guests. */
export async function partWithEveryone(tx: Sql, userId: string, now: number): Promise<void> {
  // This waits for someone who is joining, so that they are found below.
  await lockOwnJourneys(tx, userId);
  await revokeAll(tx, userId);
  for (const guest of await guestsAround(tx, userId)) await endVisit(tx, guest, now);
}
