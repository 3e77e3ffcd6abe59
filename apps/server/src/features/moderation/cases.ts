import type { CaseView, ModerationCase, RouteReply } from '@tidy/api';
import type { Sql } from '../../db/database.ts';
import { pageOf } from '../../db/paging.ts';
import { presentMember } from '../members/index.ts';
import type { MediaLink } from '../photos/index.ts';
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
