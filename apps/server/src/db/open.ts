import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import type { DatabaseOptions } from './data-source.ts';
import type { Database } from './database.ts';
import { openPostgres } from './postgres.ts';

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
