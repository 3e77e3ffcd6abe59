import type { DataSource } from 'typeorm';
import { StartupError } from '../config/startup-error.ts';
import { errorReason } from '../error-facts.ts';
import { connect, migrate, type DatabaseOptions } from './data-source.ts';
import { databaseOver, type Database } from './database.ts';
import { isBehindPooler, throughPooler } from './pooler.ts';

/** Lets Postgres cancel a slow statement before the client gives the connection up as stalled. */
const STALL_MARGIN = 250;

/** One lasting connection without time limits, for work that may take longer than a request. */
export function connectUnhurried(
  url: string,
  { entities, timeout }: DatabaseOptions,
): Promise<DataSource> {
  const pool = { connectionString: url, connectionTimeoutMillis: timeout };
  return connect(entities, { ...pool, max: 1, idleTimeoutMillis: 0 }).catch((error: unknown) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${errorReason(error)}`);
  });
}

export async function openPostgres(
  url: string,
  { entities, timeout }: DatabaseOptions,
): Promise<Database> {
  const unhurried = await connectUnhurried(url, { entities: [], timeout });
  const isPooled = await migrate(unhurried)
    .then(() => isBehindPooler(unhurried))
    .finally(() => unhurried.destroy());

  const timeLimits = {
    statement_timeout: timeout,
    // A server that hangs must not keep a journey locked for the others.
    idle_in_transaction_session_timeout: 2 * timeout,
  };
  const source = await connect(entities, {
    connectionString: url,
    connectionTimeoutMillis: timeout,
    query_timeout: timeout + STALL_MARGIN,
    // PgBouncer turns away a connection that brings settings of its own.
    ...(!isPooled && timeLimits),
  });
  const db = databaseOver(source, 'postgres');
  return isPooled ? throughPooler(db, timeLimits) : db;
}
