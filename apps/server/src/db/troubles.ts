import { EntitySchema } from 'typeorm';
import type { Log } from '../log.ts';
import type { Sql } from './database.ts';

/**
 * Failures that a job or a request has met. They are stored so that the checks can report them from
 * any process.
 */
export const Troubles = new EntitySchema<{ name: string; cause: string; seenAt: Date }>({
  name: 'troubles',
  columns: {
    name: { type: 'text', primary: true },
    cause: { type: 'text' },
    seenAt: { name: 'seen_at', type: 'timestamptz' },
  },
});

/**
 * A name about proxies includes the value of `TRUST_PROXY`, so it no longer applies once that
 * changes.
 */
export type TroubleName = 'mail' | `job ${string}` | `proxy ${number}` | `no proxy ${number}`;

/** Never fails, since the database may be the trouble. The cause must name no member. */
export async function noteTrouble(
  { db, clock, log }: { db: Sql; clock: () => number; log: Log },
  name: TroubleName,
  cause: string,
): Promise<void> {
  await db.manager
    .upsert(Troubles, { name, cause, seenAt: new Date(clock()) }, ['name'])
    .catch((err: unknown) => log.debug({ err }, 'A trouble could not be noted'));
}

export async function clearTrouble(sql: Sql, name: TroubleName): Promise<void> {
  await sql.manager.delete(Troubles, { name });
}
