import { randomUUID } from 'node:crypto';
import { ApiError, type Decision } from '@tidy/api';
import type { Sql } from '../../../db/database.ts';
import { Users } from '../../accounts/index.ts';
import { notifyHidden } from '../../notifications/index.ts';
import { setCommentState } from '../comments/index.ts';
import { setPresence } from '../members/index.ts';
import { setPostState } from '../posts/index.ts';
import { ModerationLog, type LogRow } from './entities.ts';
import { record, type Act } from './log.ts';
import { resolveReports } from './reports.ts';
import { clearAddresses } from './suspended-addresses.ts';
import { authorOf } from './targets.ts';

/** A decision with its id, its editor and time, and the author of its target. */
type FullDecision = Required<Decision> & Act & { memberId: string };

/** What a decision came to, or null when it changed nothing. */
type Outcome = Pick<LogRow, 'action' | 'stateBefore'> | null;

/**
 * Closes the reports of the member's profile, and all that the member made. Those of their posts
 * and comments only leave the queue, since they must return with the posts on a reinstatement.
 */
async function suspend(tx: Sql, { id, memberId }: FullDecision): Promise<Outcome> {
  if ((await setPresence(tx, memberId, { suspended: true })).suspended) return null;
  await resolveReports(tx, { targetType: 'profile', targetId: memberId }, id);
  await resolveReports(tx, { reporterId: memberId }, id);
  return { action: 'suspend' };
}

async function reinstate(tx: Sql, key: Buffer, { memberId }: FullDecision): Promise<Outcome> {
  if (!(await setPresence(tx, memberId, { suspended: false })).suspended) return null;
  await clearAddresses(tx, key, await tx.manager.findOneByOrFail(Users, { id: memberId }));
  return { action: 'reinstate' };
}

async function dismiss(tx: Sql, { id, targetType, targetId }: FullDecision): Promise<Outcome> {
  return (await resolveReports(tx, { targetType, targetId }, id)) ? { action: 'dismiss' } : null;
}

async function setVisibility(tx: Sql, decision: FullDecision): Promise<Outcome> {
  const { id, action, targetType, targetId } = decision;
  if (targetType === 'profile') {
    throw new ApiError('invalid_input', 'A profile is hidden by suspending its member.', 'action');
  }
  const now = decision.createdAt.getTime();
  const state = action === 'hide' ? 'hidden' : 'visible';
  const setState = targetType === 'post' ? setPostState : setCommentState;
  const stateBefore = await setState(tx, targetId, state, now);
  if (stateBefore === state) return null;
  await resolveReports(tx, { targetType, targetId }, id);
  if (state === 'hidden') await notifyHidden(tx, targetType, targetId, now);
  const approves = stateBefore === 'held' && action === 'restore';
  return { action: approves ? 'approve' : action, stateBefore };
}

function carryOut(tx: Sql, suspensionKey: Buffer, decision: FullDecision): Promise<Outcome> {
  switch (decision.action) {
    case 'suspend':
      return suspend(tx, decision);
    case 'reinstate':
      return reinstate(tx, suspensionKey, decision);
    case 'dismiss':
      return dismiss(tx, decision);
    default:
      return setVisibility(tx, decision);
  }
}

export async function decide(
  tx: Sql,
  suspensionKey: Buffer,
  { id = randomUUID(), ...asked }: Decision,
  act: Act,
): Promise<void> {
  // A late repeat of the request must not make a decision again that was taken back meanwhile.
  if (await tx.manager.existsBy(ModerationLog, { id })) return;
  const decision = { id, ...asked, ...act, memberId: await authorOf(tx, asked) };
  const outcome = await carryOut(tx, suspensionKey, decision);
  if (outcome) await record(tx, { ...decision, ...outcome });
}
