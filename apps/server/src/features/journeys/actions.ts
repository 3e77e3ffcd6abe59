import { randomUUID } from 'node:crypto';
import { ApiError, type RouteInput } from '@tidy/api';
import { dayInZone, EVERY_WEEKDAY } from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import { withStartingPlan } from '@tidy/domain/planner';
import type { SyncReply, SyncRequest } from '@tidy/sync/protocol';
import {
  answerIfIdle,
  answerSync,
  emptyLedger,
  entriesFor,
  foldEntries,
  textLengthOf,
} from '@tidy/sync/server';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { textAllowance } from '../quota/index.ts';
import { appendLocked } from './append.ts';
import { Journeys } from './entities.ts';
import type { Ledgers } from './ledgers.ts';
import { impossiblePlan } from './impossible-plan.ts';
import type { Membership } from './policy.ts';

type Outset = Partial<RouteInput<'POST /api/journeys'>['body']> & {
  /** For someone who came only to join another's journey. */
  dormant?: boolean;
};

/** Returns the id of a new journey that holds the default checklist. */
export async function createJourney(
  tx: Sql,
  { id: ownerId, timeZone }: { id: string; timeZone: string },
  outset: Outset,
  now: number,
): Promise<string> {
  const today = dayInZone(new Date(now), timeZone);
  const { id = randomUUID(), name = null, startDate = today } = outset;
  const { pace = 'weekEach', finishDate = null, weekdays = EVERY_WEEKDAY } = outset;
  const checklist = startingRecords(id, startDate, randomUUID);
  const { problem, records } = withStartingPlan(checklist, { pace, finishDate, weekdays }, today);
  if (problem) throw impossiblePlan(problem);
  const past = (time: string): Date => new Date(Math.min(Date.parse(time), now));
  const createdAt = outset.createdAt ? past(outset.createdAt) : new Date(now);
  const endedAt = outset.endedAt ? past(outset.endedAt) : null;
  const journey = { id, ownerId, name, version: emptyLedger.version, createdAt, endedAt };
  await tx.manager.insert(Journeys, journey);
  const entries = entriesFor(emptyLedger, records);
  await appendLocked(tx, journey, { entries, ledger: foldEntries(emptyLedger, entries) }, now);
  // Reminders read only the agenda, which the journey's next change writes anew.
  if (outset.dormant) await tx.manager.update(Journeys, id, { agenda: [] });
  return id;
}

export async function syncJourney(
  { db, settings, clock }: Context,
  ledgers: Ledgers,
  { journey, role, userId }: Membership,
  request: SyncRequest,
): Promise<SyncReply> {
  const now = clock();
  const idle = answerIfIdle(request, journey, now);
  if (idle) return idle;
  const bringsText = request.changes.some(({ set }) => textLengthOf({ fields: set }) > 0);
  const textAllowed = bringsText
    ? await textAllowance(db, settings.photoQuotaBytes, journey)
    : Infinity;
  const { reply } = await ledgers.write(journey, now, (ledger, { epoch }) => {
    const answer = answerSync(ledger, request, {
      now,
      epoch,
      sender: { role, userId },
      textAllowed,
    });
    if ('turnedBack' in answer) throw new ApiError(answer.turnedBack, answer.message);
    return answer;
  });
  return reply;
}
