import { randomUUID } from 'node:crypto';
import { ApiError, type RouteInput } from '@tidy/api';
import { dayInZone, EVERY_WEEKDAY } from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import { withStartingPlan } from '@tidy/domain/planner';
import type { SyncReply, SyncRequest } from '@tidy/sync/protocol';
import {
  answerIfIdle,
  answerSync,
  firstWrite,
  noTotals,
  readsToSync,
  textLengthOf,
} from '@tidy/sync/server';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { textAllowance } from '../quota/index.ts';
import { Journeys } from './entities.ts';
import { impossiblePlan } from './impossible-plan.ts';
import type { JourneyStore } from './journey-store.ts';
import type { Membership } from './policy.ts';
import { storeWrite } from './write-rows.ts';

type NewJourney = Partial<RouteInput<'POST /api/journeys'>['body']> & {
  /** For someone who came only to join another's journey. */
  dormant?: boolean;
};

/** Returns the id of a new journey that holds the default checklist. */
export async function createJourney(
  tx: Sql,
  { id: ownerId, timeZone }: { id: string; timeZone: string },
  asked: NewJourney,
  now: number,
): Promise<string> {
  const today = dayInZone(new Date(now), timeZone);
  const { id = randomUUID(), name = null, startDate = today } = asked;
  const { pace = 'weekEach', finishDate = null, weekdays = EVERY_WEEKDAY } = asked;
  const checklist = startingRecords(id, startDate, randomUUID);
  const { problem, records } = withStartingPlan(checklist, { pace, finishDate, weekdays }, today);
  if (problem) throw impossiblePlan(problem);
  const past = (time: string): Date => new Date(Math.min(Date.parse(time), now));
  const createdAt = asked.createdAt ? past(asked.createdAt) : new Date(now);
  const endedAt = asked.endedAt ? past(asked.endedAt) : null;
  const journey = { id, ownerId, name, version: 0, totals: noTotals(), createdAt, endedAt };
  await tx.manager.insert(Journeys, journey);
  await storeWrite(tx, journey, firstWrite(records), now);
  // Reminders read only the agenda. This one stays empty until the journey's first change.
  if (asked.dormant) await tx.manager.update(Journeys, id, { agendaStale: false });
  return id;
}

export async function syncJourney(
  { db, settings, clock }: Context,
  journeyStore: JourneyStore,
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
  const context = { now, epoch: journey.epoch, sender: { role, userId }, textAllowed };
  const { reply } = await journeyStore.update(journey, now, {
    reads: readsToSync(request, context),
    decide(loaded) {
      const answer = answerSync(loaded, request, context);
      if ('turnedBack' in answer) throw new ApiError(answer.turnedBack, answer.message);
      return answer;
    },
  });
  return reply;
}
