import type { Notification } from '@tidy/api';
import { MAX_UNREAD_COUNT } from '@tidy/domain';
import { statement } from '../../../db/database.ts';
import { nextPage, type Position } from '../../../db/paging.ts';
import { memberJson, type MemberRow } from '../../community/members/index.ts';
import { isPresent, seesWriting } from '../../community/visibility/index.ts';

type Stored<Each> = Each extends unknown ? Omit<Each, 'actor' | 'createdAt'> : never;
export type EntryRow = Stored<Notification> & { actor: MemberRow | null; createdAt: Date };

/**
 * A SELECT of the notifications that a reader sees. It calls the table `entry`, and ends in a WHERE
 * clause that callers may add to.
 *
 * A notification shows only while its post, comment or article does, and quotes their current text.
 * One that tells of a hidden post or comment is the reverse: it goes when that is restored. A
 * milestone shows while its category is completed, as the badge does.
 *
 * Each LIMIT makes Postgres look rows up one by one, however large their table is.
 */
export const entriesSeenBy = (reader: string, now: string): string => `
  SELECT entry.id, entry.kind, entry.ref_id AS "refId", entry.comment_id AS "commentId",
    coalesce(news.payload, entry.payload) AS payload, entry.read,
    entry.created_at AS "createdAt", actor.shown AS actor,
    nullif(coalesce(hidden.text, said.text, about.text), '') AS excerpt
  FROM notifications entry
  LEFT JOIN LATERAL (SELECT ${memberJson('users')} AS shown FROM users
    WHERE users.id = entry.actor_id AND (${isPresent('users')} OR entry.kind = 'joined')
    LIMIT 1) actor ON true
  LEFT JOIN LATERAL (SELECT post.text FROM posts post JOIN users author ON author.id = post.author_id
    WHERE post.id = entry.post_id AND ${seesWriting(reader, 'post', 'author')}
    LIMIT 1) about ON true
  LEFT JOIN LATERAL (SELECT comment.text
    FROM comments comment JOIN users commenter ON commenter.id = comment.author_id
    WHERE comment.id = entry.comment_id AND ${seesWriting(reader, 'comment', 'commenter')}
    LIMIT 1) said ON true
  LEFT JOIN LATERAL (SELECT jsonb_build_object('title', published -> 'title') AS payload
    FROM content WHERE entry.kind = 'news' AND id = entry.ref_id AND published_at <= ${now}
      AND published ->> 'kind' = 'news'
    LIMIT 1) news ON true
  LEFT JOIN LATERAL (SELECT text FROM (
      SELECT text, state FROM comments WHERE id = entry.comment_id
      UNION ALL SELECT text, state FROM posts WHERE id = entry.post_id AND entry.comment_id IS NULL
    ) writing WHERE entry.kind = 'hidden' AND state = 'hidden' LIMIT 1) hidden ON true
  WHERE entry.user_id = ${reader} AND CASE entry.kind
    WHEN 'news' THEN news.payload IS NOT NULL
    WHEN 'milestone' THEN (SELECT entry.payload ->> 'categoryKind' = ANY (journey.completed)
      FROM journeys journey
      WHERE journey.owner_id = entry.user_id AND journey.id::text = split_part(entry.topic, ' ', 2))
    WHEN 'hidden' THEN hidden.text IS NOT NULL
    ELSE (entry.actor_id IS NULL OR actor.shown IS NOT NULL)
      AND (entry.post_id IS NULL OR about.text IS NOT NULL)
      AND (entry.comment_id IS NULL OR said.text IS NOT NULL) END`;

export const INTERACTION_KINDS = `('encourage', 'comment', 'follow')`;

type Reading = [userId: string, now: Date];

const ENTRIES = entriesSeenBy('$1', '$2');

const latest = (condition: string, count: number): string =>
  `${ENTRIES} AND ${condition} ORDER BY entry.created_at DESC, entry.id DESC LIMIT ${count}`;

export const entriesPage = statement<[...Reading, ...Position], EntryRow>(
  `${ENTRIES} AND ${nextPage('entry.created_at', 'entry.id', 'newest', 3)}`,
);

export const latestInteractions = statement<Reading, EntryRow>(
  latest(`entry.kind IN ${INTERACTION_KINDS}`, 5),
);

export const unreadHighlights = statement<Reading, EntryRow>(
  latest(`NOT entry.read AND entry.kind IN ('encourage', 'milestone')`, 10),
);

export const unreadCount = statement<Reading, { count: number }>(
  `SELECT count(*)::int FROM (${latest('NOT entry.read', MAX_UNREAD_COUNT)}) unread`,
);
