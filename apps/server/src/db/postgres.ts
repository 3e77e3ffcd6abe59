import { errorReason, StartupError } from '../startup-error.ts';
import { connect, migrate, type DatabaseOptions } from './data-source.ts';
import { databaseOver, type Database } from './database.ts';

/** Lets Postgres cancel a slow statement before the client gives the connection up as stalled. */
const STALL_MARGIN = 250;

export async function openPostgres(
  url: string,
  { entities, timeout }: DatabaseOptions,
): Promise<Database> {
  const connection = { connectionString: url, connectionTimeoutMillis: timeout };

  // A migration may take longer than a request, so it has a connection without time limits.
  const unhurried = await connect([], connection).catch((error: unknown) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${errorReason(error)}`);
  });
  await migrate(unhurried).finally(() => unhurried.destroy());

  const source = await connect(entities, {
    ...connection,
    statement_timeout: timeout,
    query_timeout: timeout + STALL_MARGIN,
    // A server that hangs must not keep a journey locked for the others.
    idle_in_transaction_session_timeout: 2 * timeout,
  });
  return databaseOver(source, 'postgres');
}
