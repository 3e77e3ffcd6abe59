import type { Sql } from '../db/database.ts';
import { closeAccount } from '../features/accounts/deletion/index.ts';
import { removeComment, setCommentState } from '../features/community/comments/index.ts';
import { setPresence } from '../features/community/members/index.ts';
import { removePost, setPostState } from '../features/community/posts/index.ts';
import { endVisit, type Guest } from '../features/together/index.ts';
import { hasTombstoneSql } from '../features/tombstones/index.ts';
import { rowsOf } from './catalog.ts';

// Editors find hidden posts and suspended members through the log, so each needs an entry there.
const LOG_DECISIONS_AGAIN = `
  INSERT INTO moderation_log (id, editor_id, action, target_type, target_id, member_id, created_at,
    automatic, undone, state_before)
  SELECT id, (SELECT id FROM users WHERE id = editor_id), action, target_type, target_id, member_id,
    created_at, automatic, undone, state_before
  FROM former_decisions WHERE member_id IN (SELECT id FROM users)
  ON CONFLICT DO NOTHING`;

const SUSPEND_ADDRESSES_AGAIN = `
  INSERT INTO suspended_addresses (hash, member_id, created_at)
  SELECT hash, (SELECT id FROM users WHERE id = member_id), created_at FROM former_suspensions
  ON CONFLICT DO NOTHING`;

/**
 * Before a restore replaces the data, this sets aside what was deleted or hidden, who was
 * suspended, and which guests may only watch.
 */
export async function noteRemovals(tx: Sql): Promise<void> {
  await rowsOf(
    tx,
    `CREATE TEMP TABLE former_tombstones ON COMMIT DROP AS SELECT hash, created_at FROM tombstones;
    CREATE TEMP TABLE former_suspensions ON COMMIT DROP AS TABLE suspended_addresses;
    CREATE TEMP TABLE former_watchers ON COMMIT DROP AS
      SELECT journey_id, user_id FROM guests WHERE role = 'watcher';
    CREATE TEMP TABLE formerly_hidden ON COMMIT DROP AS
      SELECT 'posts' AS kind, id FROM posts WHERE state = 'hidden'
      UNION ALL SELECT 'comments', id FROM comments WHERE state = 'hidden'
      UNION ALL SELECT 'users', id FROM users WHERE suspended;
    CREATE TEMP TABLE former_decisions ON COMMIT DROP AS SELECT * FROM moderation_log
      WHERE CASE action WHEN 'hide' THEN target_id WHEN 'suspend' THEN member_id END
        IN (SELECT id FROM formerly_hidden)`,
  );
}

/**
 * Applies what `noteRemovals` set aside to the restored data. It uses the server's usual actions,
 * which keep the counts right.
 */
export async function repeatRemovals(tx: Sql, now: number): Promise<void> {
  async function each(
    table: string,
    condition: string,
    act: (id: string) => Promise<unknown>,
  ): Promise<void> {
    const rows = await rowsOf<{ id: string }>(tx, `SELECT id FROM ${table} WHERE ${condition}`);
    for (const { id } of rows) await act(id);
  }
  const hide = (table: string, act: (id: string) => Promise<unknown>): Promise<void> =>
    each(table, `id IN (SELECT id FROM formerly_hidden WHERE kind = '${table}')`, act);

  await rowsOf(
    tx,
    'INSERT INTO tombstones (hash, created_at) TABLE former_tombstones ON CONFLICT DO NOTHING',
  );
  await rowsOf(
    tx,
    `UPDATE guests SET role = 'watcher' WHERE (journey_id, user_id) IN (TABLE former_watchers)`,
  );
  const gone = `SELECT journey_id AS "journeyId", user_id AS "userId" FROM guests
    WHERE ${hasTombstoneSql('guest')}`;
  for (const guest of await rowsOf<Guest>(tx, gone)) await endVisit(tx, guest, now);
  await hide('comments', (id) => setCommentState(tx, id, 'hidden', now));
  await hide('posts', (id) => setPostState(tx, id, 'hidden'));
  await hide('users', (id) => setPresence(tx, id, { suspended: true }));
  await rowsOf(tx, LOG_DECISIONS_AGAIN);
  await rowsOf(tx, SUSPEND_ADDRESSES_AGAIN);
  await each('comments', hasTombstoneSql('comment'), (id) => removeComment(tx, id, now));
  await each('posts', hasTombstoneSql('post'), (id) => removePost(tx, id, now));
  await each('users', `deleted_at IS NULL AND ${hasTombstoneSql('account')}`, (id) =>
    closeAccount(tx, id, now),
  );
}
