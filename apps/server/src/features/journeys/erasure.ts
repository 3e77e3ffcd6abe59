import { DAYS_UNTIL_ERASED } from '@tidy/domain';
import { eraseExpired } from '@tidy/sync/server';
import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import { DAY } from '../../durations.ts';
import { IS_DELETED } from './entities.ts';
import type { Ledgers } from './ledgers.ts';

const journeysWithExpired = statement<[cutoff: Date], { id: string }>(`
  SELECT DISTINCT journey_id AS id FROM journey_records WHERE ${IS_DELETED} AND written_at <= $1`);

const expiredRecords = statement<[cutoff: Date, journeyId: string], { id: string }>(`
  SELECT id FROM journey_records WHERE ${IS_DELETED} AND written_at <= $1 AND journey_id = $2`);

/** Erases the content of records that have been deleted for longer than Undo is offered. */
export async function eraseLongDeleted(
  { db, clock, log }: Context,
  ledgers: Ledgers,
): Promise<void> {
  const now = clock();
  const cutoff = new Date(now - DAYS_UNTIL_ERASED * DAY);
  for (const journey of await journeysWithExpired(db, cutoff)) {
    await db
      .transaction((tx) =>
        ledgers.writeLocked(tx, journey.id, now, async (ledger) => {
          // Asked under the lock, since a record may have been restored and deleted anew meanwhile.
          const expired = await expiredRecords(tx, cutoff, journey.id);
          return { entries: eraseExpired(ledger, new Set(expired.map(({ id }) => id))) };
        }),
      )
      .catch((err: unknown) => {
        log.error({ err }, "A journey's deleted records could not be erased, and are tried again");
      });
  }
}
