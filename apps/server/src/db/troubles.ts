import { EntitySchema } from 'typeorm';
import type { Log } from '../log.ts';
import type { Sql } from './database.ts';

/** What a job or a request has run into, so that the checks of any other process can tell of it. */
export const Troubles = new EntitySchema<{ name: string; cause: string; seenAt: Date }>({
  name: 'troubles',
  columns: {
    name: { type: 'text', primary: true },
    cause: { type: 'text' },
    seenAt: { name: 'seen_at', type: 'timestamptz' },
  },
});

/** Those about proxies hold the value of `TRUST_PROXY`, so that changing it ends them. */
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
