import { ApiError, type Decision } from '@tidy/api';
import type { Sql } from '../../db/database.ts';
import { setCommentState } from '../comments/index.ts';
import { setPresence } from '../members/index.ts';
import { notifyHidden } from '../notifications/index.ts';
import { setPostState } from '../posts/index.ts';
import type { LogRow } from './entities.ts';
import { record, type Act } from './log.ts';
import { resolveReports } from './reports.ts';
import { authorOf } from './targets.ts';

/** What a decision came to, or null when it changed nothing. */
type Outcome = LogRow['action'] | null;

async function setSuspension(
  tx: Sql,
  action: 'suspend' | 'reinstate',
  memberId: string,
): Promise<Outcome> {
  const suspended = action === 'suspend';
  const before = await setPresence(tx, memberId, { suspended });
  if (before.suspended === suspended) return null;
  // Reports of their posts and comments stay open, since those return if they are reinstated.
  if (suspended) await resolveReports(tx, { targetType: 'profile', targetId: memberId });
  return action;
}

async function setVisibility(tx: Sql, decision: Decision, now: number): Promise<Outcome> {
  const { action, targetType, targetId } = decision;
  if (targetType === 'profile') {
    throw new ApiError('invalid_input', 'A profile is hidden by suspending its member.', 'action');
  }
  const state = action === 'hide' ? 'hidden' : 'visible';
  const setState = targetType === 'post' ? setPostState : setCommentState;
  const before = await setState(tx, targetId, state, now);
  if (before === state) return null;
  await resolveReports(tx, decision);
  if (state === 'hidden') await notifyHidden(tx, targetType, targetId, now);
  return before === 'held' && action === 'restore' ? 'approve' : action;
}

async function carryOut(
  tx: Sql,
  decision: Decision,
  memberId: string,
  now: number,
): Promise<Outcome> {
  switch (decision.action) {
    case 'suspend':
    case 'reinstate':
      return setSuspension(tx, decision.action, memberId);
    case 'dismiss':
      return (await resolveReports(tx, decision)) ? 'dismiss' : null;
    default:
      return setVisibility(tx, decision, now);
  }
}

export async function decide(tx: Sql, decision: Decision, act: Act): Promise<void> {
  const memberId = await authorOf(tx, decision);
  const action = await carryOut(tx, decision, memberId, act.createdAt.getTime());
  if (action) await record(tx, { ...act, ...decision, action, memberId });
}
