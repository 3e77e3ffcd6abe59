import { randomUUID } from 'node:crypto';
import { ApiError } from '@tidy/api';
import type { Day } from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import { withStartingPlan, type PlanChoice } from '@tidy/domain/planner';
import type { SyncReply, SyncRequest } from '@tidy/sync/protocol';
import { answerIfIdle, answerSync, emptyLedger, entriesFor, foldEntries } from '@tidy/sync/server';
import type { Sql } from '../../db/database.ts';
import { Journeys } from './entities.ts';
import type { Ledgers } from './ledgers.ts';
import { impossiblePlan } from './impossible-plan.ts';
import type { Membership } from './policy.ts';
import { appendEntries } from './queries.ts';

/** Returns the id of a new journey that holds the default checklist. */
export async function createJourney(
  tx: Sql,
  ownerId: string,
  { startDate, today, choice }: { startDate: Day; today: Day; choice: PlanChoice },
  now: number,
): Promise<string> {
  const id = randomUUID();
  const { problem, records } = withStartingPlan(
    startingRecords(id, startDate, randomUUID),
    choice,
    today,
  );
  if (problem) throw impossiblePlan(problem);
  const journey = { id, ownerId, version: emptyLedger.version, createdAt: new Date(now) };
  await tx.manager.insert(Journeys, journey);
  const entries = entriesFor(emptyLedger, records);
  await appendEntries(tx, journey, { entries, ledger: foldEntries(emptyLedger, entries) }, now);
  return id;
}

export async function syncJourney(
  ledgers: Ledgers,
  { journey }: Membership,
  request: SyncRequest,
  now: number,
): Promise<SyncReply> {
  const idle = answerIfIdle(request, journey, now);
  if (idle) return idle;
  const { reply } = await ledgers.write(journey, now, (ledger, { epoch }) => {
    const answer = answerSync(ledger, request, { now, epoch });
    if ('turnedBack' in answer) throw new ApiError(answer.turnedBack, answer.message);
    return answer;
  });
  return reply;
}
