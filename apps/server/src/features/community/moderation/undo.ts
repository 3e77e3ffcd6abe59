import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { setCommentState } from '../comments/index.ts';
import { setPresence } from '../members/index.ts';
import { setPostState } from '../posts/index.ts';
import { ModerationLog, SuspendedAddresses } from './entities.ts';

// A suspension is about the member, whichever of their posts it was decided over.
const laterDecisions = statement<[id: string]>(`
  SELECT FROM moderation_log entry JOIN moderation_log later
    ON later.member_id = entry.member_id AND later.created_at > entry.created_at
  WHERE entry.id = $1 AND NOT later.undone AND CASE
    WHEN entry.action IN ('suspend', 'reinstate') THEN later.action IN ('suspend', 'reinstate')
    ELSE later.target_id = entry.target_id AND later.action NOT IN ('suspend', 'reinstate') END`);

// A member has one open report for each target, and may have made another since.
const reopenReports = statement<[decisionId: string]>(`
  UPDATE reports closed SET status = 'open', decision_id = NULL
  WHERE decision_id = $1 AND NOT EXISTS (
    SELECT FROM reports WHERE status = 'open' AND (target_id, target_type, reporter_id)
      = (closed.target_id, closed.target_type, closed.reporter_id))`);

/** Puts back what one of this editor's decisions changed. It stays in the log, marked as undone. */
export async function undoDecision(
  tx: Sql,
  editorId: string,
  id: string,
  now: number,
): Promise<void> {
  const entry = await tx.manager.findOne(ModerationLog, {
    where: { id, editorId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!entry?.memberId || !entry.targetId) {
    throw new ApiError('not_found', 'No decision of yours with that id has changed anything.');
  }
  if (entry.undone) return;
  if ((await laterDecisions(tx, id)).length > 0) {
    throw new ApiError('edit_conflict', 'There has been another decision about this since.');
  }

  const { action, memberId, targetType, targetId, stateBefore } = entry;
  if (action === 'suspend' || action === 'reinstate') {
    await setPresence(tx, memberId, { suspended: action === 'reinstate' });
  }
  // A suspension that is taken back must not live on in an address that was given up meanwhile.
  if (action === 'suspend') await tx.manager.delete(SuspendedAddresses, { memberId });
  if (stateBefore) {
    const setState = targetType === 'post' ? setPostState : setCommentState;
    await setState(tx, targetId, stateBefore, now);
  }
  await reopenReports(tx, id);
  await tx.manager.update(ModerationLog, { id }, { undone: true });
}
