import type { Notification } from '@tidy/api';
import { MAX_UNREAD_COUNT } from '@tidy/domain';
import { statement } from '../../db/database.ts';
import { nextPage, type Position } from '../../db/paging.ts';
import { memberJson, type MemberRow } from '../members/index.ts';
import { commentsSeenBy, isPresent, postsSeenBy } from '../visibility/index.ts';

type Stored<Each> = Each extends unknown ? Omit<Each, 'actor' | 'createdAt'> : never;
export type EntryRow = Stored<Notification> & { actor: MemberRow | null; createdAt: Date };

// Subqueries with a LIMIT are looked up entry by entry, however large their tables are.
export const entriesSeenBy = (reader: string): string => `
  SELECT entry.id, entry.kind, entry.ref_id AS "refId", entry.payload, entry.read,
    entry.created_at AS "createdAt", actor.shown AS actor,
    nullif(coalesce(said.text, about.text), '') AS excerpt
  FROM notifications entry
  LEFT JOIN LATERAL (SELECT ${memberJson('users')} AS shown FROM users
    WHERE users.id = entry.actor_id AND ${isPresent('users')} LIMIT 1) actor ON true
  LEFT JOIN LATERAL (SELECT post.text FROM ${postsSeenBy(reader)}
    WHERE post.id = entry.post_id LIMIT 1) about ON true
  LEFT JOIN LATERAL (SELECT comment.text FROM ${commentsSeenBy(reader)}
    WHERE comment.id = entry.comment_id LIMIT 1) said ON true
  WHERE entry.user_id = ${reader}
    AND (entry.actor_id IS NULL OR actor.shown IS NOT NULL)
    AND (entry.post_id IS NULL OR about.text IS NOT NULL)
    AND (entry.comment_id IS NULL OR said.text IS NOT NULL)`;

const ENTRIES = entriesSeenBy('$1');

const latest = (condition: string, count: number): string =>
  `${ENTRIES} AND ${condition} ORDER BY entry.created_at DESC, entry.id DESC LIMIT ${count}`;

export const entriesPage = statement<[userId: string, ...Position], EntryRow>(
  `${ENTRIES} AND ${nextPage('entry.created_at', 'entry.id', 'newest')}`,
);

export const latestInteractions = statement<[userId: string], EntryRow>(
  latest(`entry.kind IN ('encourage', 'comment', 'follow')`, 5),
);

export const unreadHighlights = statement<[userId: string], EntryRow>(
  latest(`NOT entry.read AND entry.kind IN ('encourage', 'milestone')`, 10),
);

export const unreadCount = statement<[userId: string], { count: number }>(
  `SELECT count(*)::int FROM (${latest('NOT entry.read', MAX_UNREAD_COUNT)}) unread`,
);
