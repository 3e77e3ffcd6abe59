import type { CaseView, ModerationCase } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { nextPage, positionOf, type Position } from '../../../db/paging.ts';
import { memberJson, type MemberRow } from '../members/index.ts';
import { targetAt } from './targets.ts';

const REPORTS_SHOWN = 10;

export interface CaseRow extends Pick<
  ModerationCase,
  'targetType' | 'state' | 'text' | 'reportCount' | 'reports'
> {
  id: string;
  /** The target itself, or the post of a comment. Null for a profile. */
  postId: string | null;
  author: MemberRow;
  createdAt: Date;
  total: number;
}

interface View {
  /** Selects a type, an id and a time for each target, once. */
  found: string;
  /** Over `target` and `author`. */
  condition: string;
  /** Counts the cases of all pages. */
  total: string;
  first: 'newest' | 'oldest';
}

// The LIMIT keeps the planner from reading all members for the sake of a few reports.
const OPEN_REPORTS = `reports report JOIN LATERAL (
    SELECT display_name FROM users WHERE id = report.reporter_id AND deleted_at IS NULL LIMIT 1
  ) reporter ON report.status = 'open'`;

const REPORTS_OF_CASE = `${OPEN_REPORTS}
  WHERE report.target_id = cases.id AND report.target_type = cases."targetType"`;

type ReadPage = (sql: Sql, cursor: string | undefined) => Promise<CaseRow[]>;

function view({ found, condition, total, first }: View): ReadPage {
  const read = statement<Position, CaseRow>(`
    WITH cases AS (
      SELECT found.type AS "targetType", found.id, found.at AS "createdAt", shown.*
      FROM (${found}) found (type, id, at), LATERAL (
        SELECT target.state, target.text, target.post_id AS "postId",
          ${memberJson('author')} AS author
        FROM ${targetAt('found.type', 'found.id')} target
        JOIN users author ON author.id = target.author_id AND author.deleted_at IS NULL
        WHERE ${condition} LIMIT 1
      ) shown
    )
    SELECT *, (${total})::int AS total,
      (SELECT count(*)::int FROM ${REPORTS_OF_CASE}) AS "reportCount", (
        SELECT coalesce(json_agg(latest), '[]') FROM (
          SELECT report.id, reason, note, coalesce(reporter.display_name, '') AS "reporterName"
          FROM ${REPORTS_OF_CASE} ORDER BY report.created_at DESC LIMIT ${REPORTS_SHOWN}
        ) latest
      ) AS reports
    FROM cases WHERE ${nextPage('"createdAt"', 'id', first, 1)}`);
  return (sql, cursor) => read(sql, ...positionOf(cursor, first));
}

/**
 * The log tells when each target last met this action. OFFSET 0 keeps the planner to walking it
 * from its end, so a page costs the same however long the log is.
 */
function lastLogged(action: 'hide' | 'suspend', target: (entry: string) => string): string {
  return `SELECT ${target('entry')}, created_at FROM moderation_log entry
    WHERE action = '${action}' AND NOT EXISTS (
      SELECT FROM moderation_log later
      WHERE later.member_id = entry.member_id AND later.action = entry.action
        AND (${target('later')}) = (${target('entry')})
        AND (later.created_at, later.id) > (entry.created_at, entry.id)
      OFFSET 0)`;
}

export const casesPage: Record<CaseView, ReadPage> = {
  waiting: view({
    found: `SELECT type, id, min(at) FROM (
        SELECT target_type, target_id, report.created_at FROM ${OPEN_REPORTS}
        UNION ALL SELECT 'post', id, created_at FROM posts WHERE state = 'held'
        UNION ALL SELECT 'comment', id, created_at FROM comments WHERE state = 'held'
      ) source (type, id, at) GROUP BY type, id`,
    condition: 'NOT author.suspended',
    total: 'SELECT count(*) FROM cases',
    first: 'oldest',
  }),
  hidden: view({
    found: lastLogged('hide', (entry) => `${entry}.target_type, ${entry}.target_id`),
    condition: `target.state = 'hidden'`,
    total: `SELECT count(*) FROM (
        SELECT author_id FROM posts WHERE state = 'hidden'
        UNION ALL SELECT author_id FROM comments WHERE state = 'hidden'
      ) hidden WHERE author_id NOT IN (SELECT id FROM users WHERE deleted_at IS NOT NULL)`,
    first: 'newest',
  }),
  suspended: view({
    found: lastLogged('suspend', (entry) => `'profile'::text, ${entry}.member_id`),
    condition: 'author.suspended',
    total: 'SELECT count(*) FROM users WHERE suspended AND deleted_at IS NULL',
    first: 'newest',
  }),
};
