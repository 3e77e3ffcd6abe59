import { DAYS_UNTIL_ERASED } from '@tidy/domain';
import { eraseExpired, readsToErase } from '@tidy/sync/server';
import type { Context } from '../../context.ts';
import { statement, type Sql } from '../../db/database.ts';
import { DAY } from '../../durations.ts';
import { IS_DELETED } from './entities.ts';
import { updateLocked } from './journey-store.ts';
import { lockHead } from './queries.ts';

const journeysWithExpired = statement<[cutoff: Date], { id: string }>(`
  SELECT DISTINCT journey_id AS id FROM journey_records WHERE ${IS_DELETED} AND written_at <= $1`);

const expiredRecords = statement<[cutoff: Date, journeyId: string], { id: string }>(`
  SELECT id FROM journey_records WHERE ${IS_DELETED} AND written_at <= $1 AND journey_id = $2`);

async function eraseIn(tx: Sql, journeyId: string, cutoff: Date, now: number): Promise<void> {
  // Asked under the lock, since a record may have been restored and deleted anew meanwhile.
  await lockHead(tx, journeyId);
  const ids = (await expiredRecords(tx, cutoff, journeyId)).map(({ id }) => id);
  await updateLocked(tx, journeyId, now, {
    reads: readsToErase(ids),
    decide: (loaded) => ({ write: eraseExpired(loaded, ids) }),
  });
}

/** Erases the content of records that have been deleted for longer than Undo is offered. */
export async function eraseLongDeleted({ db, clock, log }: Context): Promise<void> {
  const now = clock();
  const cutoff = new Date(now - DAYS_UNTIL_ERASED * DAY);
  for (const journey of await journeysWithExpired(db, cutoff)) {
    await db
      .transaction((tx) => eraseIn(tx, journey.id, cutoff, now))
      .catch((err: unknown) => {
        log.error({ err }, "A journey's deleted records could not be erased, and are tried again");
      });
  }
}
