import { isDeepStrictEqual } from 'node:util';
import { ApiError, type ContentDraft } from '@tidy/api';
import type { Context } from '../../context.ts';
import { statement, type Sql } from '../../db/database.ts';
import { insertNew } from '../../db/insert-new.ts';
import { notifyNews } from '../notifications/index.ts';
import { Photos } from '../photos/index.ts';
import { Content, type ContentRow } from './entities.ts';

export function noSuchContent(): ApiError {
  return new ApiError('not_found', 'There is no such article or piece of news.');
}

async function lockContent(tx: Sql, id: string): Promise<ContentRow> {
  const row = await tx.manager.findOne(Content, {
    where: { id },
    lock: { mode: 'pessimistic_write' },
  });
  if (!row) throw noSuchContent();
  return row;
}

function requireSeen(row: ContentRow, version: number): void {
  if (row.version === version) return;
  throw new ApiError('edit_conflict', 'This draft has changed since you last saw it.', 'version');
}

/** Also brings back a draft that someone deleted while another editor was still writing it. */
export async function saveDraft(
  tx: Sql,
  id: string,
  { version, draft }: { version: number; draft: ContentDraft },
  now: number,
): Promise<void> {
  const { imageId } = draft;
  if (
    imageId &&
    !(await tx.manager.existsBy(Photos, { id: imageId, purpose: 'content', state: 'stored' }))
  ) {
    throw new ApiError(
      'invalid_input',
      'That picture is not in the library. Choose another.',
      'draft.imageId',
    );
  }
  const saved = { draft, version: version + 1, updatedAt: new Date(now) };
  await insertNew(tx, Content, { id, ...saved, announced: false });

  const row = await lockContent(tx, id);
  if (isDeepStrictEqual(row.draft, draft)) return;
  requireSeen(row, version);
  await tx.manager.update(Content, id, saved);
}

export async function publish(
  tx: Sql,
  id: string,
  { version, at }: { version: number; at?: string },
  now: number,
): Promise<void> {
  const row = await lockContent(tx, id);
  requireSeen(row, version);
  if (!row.draft.title || !row.draft.bodyMarkdown.trim()) {
    throw new ApiError('invalid_input', 'Write a title and some text before publishing.');
  }
  if (at && Date.parse(at) <= now) {
    throw new ApiError('invalid_input', 'That time has passed. Choose a later one.', 'at');
  }
  // A correction keeps its date, and with it its place in the library.
  const time = at ?? Math.min(row.publishedAt?.getTime() ?? now, now);
  await tx.manager.update(Content, id, { published: row.draft, publishedAt: new Date(time) });
}

export async function unpublish(sql: Sql, id: string): Promise<void> {
  await sql.manager.update(Content, id, { published: null, publishedAt: null });
}

const dueNews = statement<[now: Date], { id: string }>(`
  SELECT id FROM content
  WHERE NOT announced AND published_at <= $1 AND published ->> 'kind' = 'news'`);

/** Notifies members of the news whose time has come. With the library off, the news waits. */
export async function announceNews({ db, settings, clock }: Context): Promise<void> {
  if (!settings.flags.content) return;
  const now = clock();
  // Not in a transaction, which would keep every request from the embedded database meanwhile.
  for (const news of await dueNews(db, new Date(now))) {
    await notifyNews(db, news.id, now);
    await db.manager.update(Content, news.id, { announced: true });
  }
}
