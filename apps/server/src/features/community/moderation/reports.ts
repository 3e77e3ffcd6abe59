import { ApiError, type RouteInput } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { insertNew } from '../../../db/insert-new.ts';
import { idTaken } from '../../../http/errors.ts';
import { seenComment } from '../comments/index.ts';
import { lockMembers, requirePresent, requireSeenMember } from '../members/index.ts';
import { requireSeenPost } from '../posts/index.ts';
import { Reports, type Target } from './entities.ts';
import { authorOf, noSuchTarget, targetAt } from './targets.ts';

async function requireSeen(
  sql: Sql,
  viewerId: string,
  { targetType, targetId }: Target,
): Promise<void> {
  if (targetType === 'post') await requireSeenPost(sql, viewerId, targetId);
  else if (targetType === 'profile') await requireSeenMember(sql, viewerId, targetId);
  else if ((await seenComment(sql, viewerId, targetId)).length === 0)
    throw noSuchTarget(targetType);
}

/** A member has one open report per target, and a repeat never reopens a settled one. */
export async function fileReport(
  tx: Sql,
  reporterId: string,
  report: RouteInput<'POST /api/reports'>['body'],
  now: number,
): Promise<void> {
  // Under this lock, a suspension either refuses the report or finds it and closes it.
  requirePresent((await lockMembers(tx, [reporterId]))[0]);
  const earlier = await tx.manager.findOneBy(Reports, { id: report.id });
  if (earlier?.reporterId === reporterId && earlier.targetId === report.targetId) return;
  await requireSeen(tx, reporterId, report);
  if (earlier) throw idTaken();

  const authorId = await authorOf(tx, report);
  if (authorId === reporterId) {
    throw new ApiError(
      'invalid_input',
      `You cannot report your own ${report.targetType}.`,
      'targetId',
    );
  }
  await insertNew(tx, Reports, {
    note: '',
    ...report,
    reporterId,
    authorId,
    status: 'open',
    createdAt: new Date(now),
  });
}

/**
 * Closes the reports of deleted posts and comments. Editors never see them, but they would slow
 * every look at the queue.
 */
export const closeReportsOfDeleted = statement<[]>(`
  UPDATE reports report SET status = 'resolved' WHERE status = 'open'
    AND NOT EXISTS (SELECT FROM ${targetAt('report.target_type', 'report.target_id')} target)`);

/** Closes the open reports of a target, or by a member. Returns whether there were any. */
export async function resolveReports(
  sql: Sql,
  which: Target | { reporterId: string },
  decisionId: string,
): Promise<boolean> {
  const { affected } = await sql.manager.update(
    Reports,
    { ...which, status: 'open' },
    { status: 'resolved', decisionId },
  );
  return Boolean(affected);
}
