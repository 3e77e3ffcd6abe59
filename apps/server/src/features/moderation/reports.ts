import { ApiError, type RouteInput } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { insertNew } from '../../db/insert-new.ts';
import { idTaken } from '../../http/errors.ts';
import { seenComment } from '../comments/index.ts';
import { requireSeenMember } from '../members/index.ts';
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
  sql: Sql,
  reporterId: string,
  report: RouteInput<'POST /api/reports'>['body'],
  now: number,
): Promise<void> {
  const earlier = await sql.manager.findOneBy(Reports, { id: report.id });
  if (earlier?.reporterId === reporterId && earlier.targetId === report.targetId) return;
  await requireSeen(sql, reporterId, report);
  if (earlier) throw idTaken();

  const authorId = await authorOf(sql, report);
  if (authorId === reporterId) {
    throw new ApiError(
      'invalid_input',
      `You cannot report your own ${report.targetType}.`,
      'targetId',
    );
  }
  await insertNew(sql, Reports, {
    note: '',
    ...report,
    reporterId,
    authorId,
    status: 'open',
    createdAt: new Date(now),
  });
}

/** No editor sees the reports of what was deleted, and each look at the queue would read them. */
export const closeReportsOfDeleted = statement<[]>(`
  UPDATE reports report SET status = 'resolved' WHERE status = 'open'
    AND NOT EXISTS (SELECT FROM ${targetAt('report.target_type', 'report.target_id')})`);

/** Returns whether any was open. */
export async function resolveReports(sql: Sql, { targetType, targetId }: Target): Promise<boolean> {
  const { affected } = await sql.manager.update(
    Reports,
    { targetType, targetId, status: 'open' },
    { status: 'resolved' },
  );
  return Boolean(affected);
}
