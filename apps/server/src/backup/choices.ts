import type { Sql } from '../db/database.ts';
import { rowsOf } from './catalog.ts';

/** Sets aside the members' choices that a restore must not take back behind their backs. */
export async function noteChoices(tx: Sql): Promise<void> {
  await rowsOf(
    tx,
    `CREATE TEMP TABLE former_choices ON COMMIT DROP AS
    SELECT id, email, goals_private, notify_prefs FROM users WHERE deleted_at IS NULL`,
  );
}

/**
 * Applies the choices that `noteChoices` set aside to the restored data. An old address must not
 * come back, since it may be someone else's by now and would let them sign in.
 */
export async function repeatChoices(tx: Sql): Promise<void> {
  await rowsOf(
    tx,
    `UPDATE users SET notify_prefs = former.notify_prefs,
      goals_private = users.goals_private OR former.goals_private,
      email = CASE WHEN EXISTS (SELECT FROM users other WHERE other.email = former.email)
        THEN users.email ELSE former.email END
    FROM former_choices former WHERE former.id = users.id AND users.deleted_at IS NULL`,
  );
}
