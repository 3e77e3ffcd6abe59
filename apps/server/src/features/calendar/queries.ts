import type { Language } from '@tidy/domain/languages';
import { statement } from '../../db/database.ts';
import type { Feed } from './entities.ts';

const addFeed = (keptId: string) =>
  statement<[id: string, userId: string, journeyId: string, now: Date], Pick<Feed, 'id'>>(`
    INSERT INTO calendar_feeds (id, user_id, journey_id, created_at) VALUES ($1, $2, $3, $4)
    ON CONFLICT (user_id, journey_id) DO UPDATE SET id = ${keptId} RETURNING id`);

export const ensureFeed = addFeed('calendar_feeds.id');
export const renewFeed = addFeed('excluded.id');

/** A deleted account's feed ends at once, though its row waits for the purge. */
export const liveFeed = statement<[id: string], Feed & { language: Language }>(`
  SELECT feed.id, user_id AS "userId", journey_id AS "journeyId", feed.created_at AS "createdAt",
    users.language
  FROM calendar_feeds feed JOIN users ON users.id = user_id AND users.deleted_at IS NULL
  WHERE feed.id = $1`);
