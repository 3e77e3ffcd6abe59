import type { CategoryKind } from '@tidy/domain';
import type { Sql } from '../../db/database.ts';
import { notify } from '../notifications/index.ts';

/** Tells a journey's owner of each category that has just been completed. */
export function notifyMilestones(
  tx: Sql,
  ownerId: string,
  journeyId: string,
  completed: CategoryKind[],
  now: Date,
): Promise<void> {
  return notify(
    tx,
    completed.map((categoryKind) => ({
      kind: 'milestone',
      userId: ownerId,
      topic: `${categoryKind} ${journeyId}`,
      payload: { categoryKind, journeyId },
      createdAt: now,
    })),
  );
}
