import type { CategoryKind } from '@tidy/domain';
import { statement } from '../../db/database.ts';
import { notifySql } from '../notifications/index.ts';

/** Tells a journey's owner of each category that has just been completed. */
export const notifyMilestones = statement<
  [ownerId: string, journeyId: string, completed: CategoryKind[], now: Date]
>(
  notifySql({
    kind: 'milestone',
    from: 'unnest($3::text[]) completed (category)',
    to: '$1::uuid',
    topic: `category || ' ' || $2::text`,
    payload: `jsonb_build_object('categoryKind', category, 'journeyId', $2::text)`,
    at: '$4',
  }),
);
