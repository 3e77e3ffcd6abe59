import type { CaseView, ModerationCase, RouteReply } from '@tidy/api';
import type { Sql } from '../../../db/database.ts';
import { pageOf } from '../../../db/paging.ts';
import { avatarUrl, type MediaLink } from '../../photos/index.ts';
import { postsForReview } from '../posts/index.ts';
import { casesPage, type CaseRow } from './case-queries.ts';
import { wordList } from './word-list.ts';
import { listedIn } from './word-match.ts';

export async function readCases(
  sql: Sql,
  { view = 'waiting', cursor }: { view?: CaseView; cursor?: string },
  link: MediaLink,
): Promise<RouteReply<'GET /api/editor/cases'>> {
  const rows = await casesPage[view](sql, cursor);
  const postIds = rows.flatMap(({ postId }) => postId ?? []);
  const posts = await postsForReview(sql, postIds, link);
  const postOf = ({ postId }: CaseRow): ModerationCase['post'] =>
    (postId && posts.get(postId)) || null;
  const words = await wordList(sql);

  function photosOf(row: CaseRow): ModerationCase['photos'] {
    if (row.targetType === 'comment') return [];
    if (row.targetType === 'post') return postOf(row)?.photos ?? [];
    const url = avatarUrl(row.author, link);
    return url ? [{ url, thumbnailUrl: url }] : [];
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
    post: row.targetType === 'comment' ? postOf(row) : null,
    listedWords: listedIn(row.text, words).map(({ word }) => word),
    reportCount: row.reportCount,
    reports: row.reports,
    since: row.createdAt.toISOString(),
  }));
  return { ...page, total: rows[0]?.total ?? 0 };
}
