import type { CaseView, ModerationCase, RouteReply } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { nextPage, pageOf, positionOf, type Position } from '../../db/paging.ts';
import { memberJson, presentMember, type MemberRow } from '../members/index.ts';
import type { MediaLink } from '../photos/index.ts';
import { postsForReview } from '../posts/index.ts';
import { targetAt } from './targets.ts';
import { wordList } from './word-list.ts';
import { listedIn } from './word-match.ts';

const REPORTS_SHOWN = 10;

interface CaseRow extends Pick<
  ModerationCase,
  'targetType' | 'state' | 'text' | 'reportCount' | 'reports'
> {
  id: string;
  author: MemberRow;
  createdAt: Date;
  total: number;
}

// The LIMIT keeps the planner from reading all members for the sake of a few reports.
const OPEN_REPORTS = `reports report JOIN LATERAL (
    SELECT display_name FROM users WHERE id = report.reporter_id AND deleted_at IS NULL LIMIT 1
  ) reporter ON report.status = 'open'`;

const REPORTS_OF_CASE = `${OPEN_REPORTS}
  WHERE report.target_id = cases.id AND report.target_type = cases."targetType"`;

/** `sources` selects a type, an id and a time. `condition` is over `target` and `author`. */
function view(sources: string, condition: string, first: 'newest' | 'oldest') {
  const read = statement<[reportsShown: number, ...Position], CaseRow>(`
    WITH cases AS (
      SELECT found.type AS "targetType", found.id, found.at AS "createdAt", target.state,
        target.text, ${memberJson('author')} AS author,
        count(*) OVER ()::int AS total
      FROM (
        SELECT type, id, ${first === 'oldest' ? 'min' : 'max'}(at) AS at
        FROM (${sources}) source (type, id, at) GROUP BY type, id
      ) found
      CROSS JOIN ${targetAt('found.type', 'found.id')}
      JOIN users author ON author.id = target.author_id AND author.deleted_at IS NULL
      WHERE ${condition}
    )
    SELECT *, (SELECT count(*)::int FROM ${REPORTS_OF_CASE}) AS "reportCount", (
      SELECT coalesce(json_agg(latest), '[]') FROM (
        SELECT report.id, reason, note, coalesce(reporter.display_name, '') AS "reporterName"
        FROM ${REPORTS_OF_CASE} ORDER BY report.created_at DESC LIMIT $1
      ) latest
    ) AS reports
    FROM cases WHERE ${nextPage('"createdAt"', 'id', first)}`);
  return (sql: Sql, cursor: string | undefined) =>
    read(sql, REPORTS_SHOWN, ...positionOf(cursor, first));
}

// The log leads to what is hidden or suspended without a search through every post and member.
const views = {
  waiting: view(
    `SELECT target_type, target_id, report.created_at FROM ${OPEN_REPORTS}
      UNION ALL SELECT 'post', id, created_at FROM posts WHERE state = 'held'
      UNION ALL SELECT 'comment', id, created_at FROM comments WHERE state = 'held'`,
    'true',
    'oldest',
  ),
  hidden: view(
    `SELECT target_type, target_id, created_at FROM moderation_log WHERE action = 'hide'`,
    `target.state = 'hidden'`,
    'newest',
  ),
  suspended: view(
    `SELECT 'profile'::text, member_id, created_at FROM moderation_log WHERE action = 'suspend'`,
    'author.suspended',
    'newest',
  ),
};

export async function readCases(
  sql: Sql,
  { view: name = 'waiting', cursor }: { view?: CaseView; cursor?: string },
  link: MediaLink,
): Promise<RouteReply<'GET /api/editor/cases'>> {
  const rows = await views[name](sql, cursor);
  const posts = await postsForReview(
    sql,
    rows.map(({ id }) => id),
    link,
  );
  const words = await wordList(sql);

  function photosOf({ targetType, id, author }: CaseRow): ModerationCase['photos'] {
    if (targetType === 'comment') return [];
    if (targetType === 'post') return posts.find((post) => post.id === id)?.photos ?? [];
    const { avatarUrl } = presentMember(author, link);
    return avatarUrl ? [{ url: avatarUrl, thumbnailUrl: avatarUrl }] : [];
  }

  const page = pageOf(rows, (row) => ({
    targetType: row.targetType,
    targetId: row.id,
    state: row.state,
    author: {
      id: row.author.id,
      displayName: row.author.displayName,
      suspended: row.author.suspended,
    },
    text: row.text,
    photos: photosOf(row),
    listedWords: listedIn(row.text, words).map(({ word }) => word),
    reportCount: row.reportCount,
    reports: row.reports,
    since: row.createdAt.toISOString(),
  }));
  return { ...page, total: rows[0]?.total ?? 0 };
}
