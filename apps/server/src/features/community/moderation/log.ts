import { randomUUID } from 'node:crypto';
import type { ModerationLogEntry } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { nextPage, pageOf, positionOf, type Page, type Position } from '../../../db/paging.ts';
import { ModerationLog, type LogRow } from './entities.ts';
import { targetAt } from './targets.ts';

/** Which editor is acting, and when. */
export type Act = Pick<LogRow, 'editorId' | 'createdAt'>;

export async function record(tx: Sql, entry: Omit<LogRow, 'id'> & { id?: string }): Promise<void> {
  await tx.manager.insert(ModerationLog, { id: randomUUID(), ...entry });
}

const EXCERPT_LENGTH = 200;

const entries = statement<Position, Omit<ModerationLogEntry, 'createdAt'> & { createdAt: Date }>(`
  SELECT entry.id, CASE WHEN entry.automatic THEN 'suspend_again' ELSE entry.action END AS action,
    entry.undone, entry.target_type AS "targetType", entry.created_at AS "createdAt",
    editor.email AS "editorEmail", member.display_name AS "memberName",
    coalesce(entry.words, left(target.text, ${EXCERPT_LENGTH})) AS excerpt
  FROM moderation_log entry
  LEFT JOIN users editor ON editor.id = entry.editor_id AND editor.deleted_at IS NULL
  LEFT JOIN users member ON member.id = entry.member_id AND member.deleted_at IS NULL
  LEFT JOIN ${targetAt('entry.target_type', 'entry.target_id')} target ON member.id IS NOT NULL
  WHERE ${nextPage('entry.created_at', 'entry.id', 'newest', 1)}`);

export async function readLog(
  sql: Sql,
  cursor: string | undefined,
): Promise<Page<ModerationLogEntry>> {
  const rows = await entries(sql, ...positionOf(cursor, 'newest'));
  return pageOf(rows, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
