import { ApiError, type RouteInput } from '@tidy/api';
import { MAX_OWN_JOURNEYS } from '@tidy/domain';
import type { Sql } from '../../db/database.ts';
import { idTaken } from '../../http/errors.ts';
import { lockAccount } from '../accounts/index.ts';
import { createJourney, Journeys } from '../journeys/index.ts';

/** The journey that was current stays to look back on, or stays current if the new one has ended. */
export async function beginAnew(
  tx: Sql,
  ownerId: string,
  answers: RouteInput<'POST /api/journeys'>['body'],
  now: number,
): Promise<void> {
  const { journey, timeZone } = await lockAccount(tx, ownerId);
  if (!journey) throw new ApiError('not_onboarded', 'The first journey begins with onboarding.');
  const known = await tx.manager.findOne(Journeys, {
    select: { id: true, ownerId: true },
    where: { id: answers.id },
  });
  if (known?.ownerId === ownerId) return;
  if (known) throw idTaken();
  if ((await tx.manager.countBy(Journeys, { ownerId })) >= MAX_OWN_JOURNEYS) {
    throw new ApiError('quota_exceeded', `An account holds up to ${MAX_OWN_JOURNEYS} journeys.`);
  }
  if (!answers.endedAt) await tx.manager.update(Journeys, journey.id, { endedAt: new Date(now) });
  await createJourney(tx, { id: ownerId, timeZone }, answers, now);
}
