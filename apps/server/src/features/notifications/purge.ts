import { statement, type Sql } from '../../db/database.ts';
import { DAY } from '../../durations.ts';
import { IS_DISPENSABLE } from './entities.ts';

const KEPT_FOR = 180 * DAY;

// The notifications of a piece of news all expire at once, too many for one statement to delete in
// time.
const deleteSome = statement<[cutoff: Date]>(`
  DELETE FROM notifications WHERE id = ANY (ARRAY(
    SELECT id FROM notifications WHERE ${IS_DISPENSABLE} AND created_at <= $1 LIMIT 1000))
  RETURNING id`);

export async function purgeNotifications(sql: Sql, now: number): Promise<void> {
  const cutoff = new Date(now - KEPT_FOR);
  while ((await deleteSome(sql, cutoff)).length > 0);
}
