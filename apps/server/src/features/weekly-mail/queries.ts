import type { Language } from '@tidy/domain/languages';
import { statement } from '../../db/database.ts';
import { WANTS_WEEKLY_MAIL } from '../accounts/index.ts';
import { seesWriting } from '../community/visibility/index.ts';

export interface Reader {
  id: string;
  displayName: string;
  timeZone: string;
  language: Language;
  lastMailAt: Date | null;
}

export interface Reply {
  postId: string;
  by: string;
  text: string;
  /** Of all the replies in that time, listed or not. */
  total: number;
}

const isOwed = (cutoff: string): string => `${WANTS_WEEKLY_MAIL} AND onboarded
  AND deleted_at IS NULL AND (weekly_mail_at IS NULL OR weekly_mail_at < ${cutoff})`;

export const readersZones = statement<[], { zone: string }>(
  `SELECT DISTINCT time_zone AS zone FROM users WHERE ${WANTS_WEEKLY_MAIL}`,
);

export const owedReaders = statement<[zone: string, cutoff: Date], Reader>(`
  SELECT id, display_name AS "displayName", time_zone AS "timeZone", language,
    weekly_mail_at AS "lastMailAt"
  FROM users WHERE time_zone = $1 AND ${isOwed('$2')}`);

/** Gives no row when another worker was first, or the reader has just unsubscribed. */
export const claimReader = statement<[id: string, cutoff: Date, now: Date], { email: string }>(
  `UPDATE users SET weekly_mail_at = $3 WHERE id = $1 AND ${isOwed('$2')} RETURNING email`,
);

export const latestReplies = statement<[userId: string, from: Date, to: Date], Reply>(`
  SELECT post.id AS "postId", commenter.display_name AS by, comment.text,
    count(*) OVER ()::int AS total
  FROM posts post JOIN users author ON author.id = post.author_id
  JOIN comments comment ON comment.post_id = post.id
  JOIN users commenter ON commenter.id = comment.author_id
  WHERE post.author_id = $1 AND comment.author_id <> $1
    AND ${seesWriting('$1', 'post', 'author')} AND ${seesWriting('$1', 'comment', 'commenter')}
    AND comment.created_at > $2 AND comment.created_at <= $3
  ORDER BY comment.created_at DESC LIMIT 5`);

export const readersLanguage = statement<[userId: string], { language: Language }>(
  'SELECT language FROM users WHERE id = $1',
);

export const unsubscribe = statement<[userId: string]>(
  `UPDATE users SET notify_prefs = notify_prefs || '{"weeklyMail": false}' WHERE id = $1`,
);
