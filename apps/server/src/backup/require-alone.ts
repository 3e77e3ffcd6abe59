import { StartupError } from '../config/startup-error.ts';
import type { Database, Sql } from '../db/database.ts';
import { HEARTBEAT, isBehindPooler } from '../db/pooler.ts';
import { SECOND } from '../durations.ts';
import { rowsOf } from './catalog.ts';

const OTHER_CONNECTIONS = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user
    AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

/** A pooler keeps connections that nobody uses, so this watches them for a few heartbeats. */
async function connectionsInUse(tx: Sql): Promise<unknown[]> {
  const seconds = HEARTBEAT / SECOND;
  await rowsOf(tx, 'SELECT pg_sleep($1)', 4 * seconds);
  return rowsOf(
    tx,
    `${OTHER_CONNECTIONS} AND (state <> 'idle' OR state_change > now() + make_interval(secs => $1))`,
    seconds,
  );
}

/**
 * Refuses while a server is using this Postgres. The embedded database needs no such check, since
 * its folder is locked.
 */
export async function requireAlone(db: Database): Promise<void> {
  if (db.kind === 'embedded') return;
  const others = (await isBehindPooler(db.manager.dataSource))
    ? await db.transaction(connectionsInUse)
    : await rowsOf(db, OTHER_CONNECTIONS);
  if (others.length === 0) return;
  throw new StartupError('Something else is connected to this database. Stop every server first.');
}
