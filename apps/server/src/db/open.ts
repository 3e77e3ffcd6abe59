import type { EntitySchema } from 'typeorm';
import type { Settings } from '../config/settings.ts';
import type { Log } from '../log.ts';
import type { DatabaseOptions } from './data-source.ts';
import { DATABASE_TIMEOUT, databaseOver, type Database } from './database.ts';
import { connectUnhurried, openPostgres } from './postgres.ts';

/** Opens the database that the settings name, with all migrations applied. */
export async function openDatabase(
  { databaseUrl, dataDir }: Settings,
  options: DatabaseOptions,
  log: Log,
): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl, options);
  // Loaded only when used, so that a server on Postgres does not carry it.
  const { openEmbedded } = await import('./embedded/index.ts');
  return openEmbedded(dataDir, options, log);
}

/**
 * Runs work on the database without migrating it, over a single connection that has no time limits.
 */
export async function withDatabaseAsItIs<Result>(
  { settings, log }: { settings: Settings; log: Log },
  entities: EntitySchema[],
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl, dataDir } = settings;
  const options = { entities, timeout: DATABASE_TIMEOUT };
  const db = databaseUrl
    ? databaseOver(await connectUnhurried(databaseUrl, options), 'postgres')
    : await (await import('./embedded/index.ts')).connectEmbedded(dataDir, options, log);
  return work(db).finally(() => db.close());
}
