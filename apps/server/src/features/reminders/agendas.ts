import { setImmediate } from 'node:timers/promises';
import { agendaOf } from '@tidy/domain';
import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import { isConnectionFault } from '../../db/outage.ts';
import { HOUR } from '../../durations.ts';
import { loadJourney, remindingJourneysSql } from '../journeys/index.ts';

/** A write that came in since `version` leaves the agenda marked as stale. */
const storeAgenda = statement<[journeyId: string, agendaAsJson: string, version: number]>(
  'UPDATE journeys SET agenda = $2, agenda_stale = version <> $3 WHERE id = $1',
);

const staleJourneysDue = statement<[by: Date], { id: string }>(`
  SELECT DISTINCT journey.id FROM users, LATERAL ${remindingJourneysSql('users.id')}
  WHERE users.remind_at <= $1 AND journey.agenda_stale`);

/** A journey that fails keeps its last agenda, so that it cannot hold up everyone's reminders. */
export async function rebuildAgendas(
  { db, log }: Pick<Context, 'db' | 'log'>,
  journeyIds: Iterable<string>,
): Promise<void> {
  for (const id of journeyIds) {
    try {
      const { journey, version } = await loadJourney(db, id, 'owner');
      await storeAgenda(db, id, JSON.stringify(journey ? agendaOf(journey) : []), version);
    } catch (err) {
      if (isConnectionFault(err)) throw err;
      log.error({ err }, "A journey's agenda could not be rebuilt");
    }
    // The embedded database answers without ever letting other requests in.
    await setImmediate();
  }
}

/** Rebuilds the agendas that the next hour's reminders will read, so that those go out on time. */
export async function prepareAgendas(context: Context): Promise<void> {
  const stale = await staleJourneysDue(context.db, new Date(context.clock() + HOUR));
  const ids = stale.map(({ id }) => id);
  await rebuildAgendas(context, ids);
}
