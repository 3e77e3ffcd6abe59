import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import pg from 'pg';
import type { Settings } from '../config/settings.ts';
import { StartupError } from '../config/startup-error.ts';
import { DATABASE_TIMEOUT } from '../db/database.ts';
import { migrations } from '../db/migrations/index.ts';
import { errorReason } from '../error-facts.ts';
import { askRunningServer } from '../services/command-sockets.ts';
import { adviceOf, type Finding } from './finding.ts';
import { takeReadings, type Query } from './readings.ts';

interface DatabaseFinding extends Finding {
  /** The readings, if it has all of this release's tables. */
  json?: string;
  isServing?: boolean;
}

/** Only reads, so that a new release can check a database that the old one is still serving. */
async function inspect(name: string, query: Query): Promise<DatabaseFinding> {
  const { rows } = await query({
    text: `SELECT
    split_part(current_setting('server_version'), ' ', 1) AS version,
    current_setting('server_encoding') AS encoding,
    current_setting('fsync') AS fsync,
    has_schema_privilege(current_schema(), 'CREATE')
      AND has_database_privilege(current_database(), 'CREATE') AS may_create,
    to_regclass('migrations') IS NOT NULL AS migrated`,
  });
  const [{ version, encoding, fsync, may_create: mayCreate, migrated } = {}] = rows;
  if (encoding !== 'UTF8') {
    throw new StartupError(`Its encoding is ${String(encoding)}. Create it anew, as UTF8.`);
  }
  if (!mayCreate) {
    throw new StartupError('The user in DATABASE_URL may not create tables. Make it the owner.');
  }
  const applied = migrated ? (await query({ text: 'SELECT 1 FROM migrations' })).rows.length : 0;
  const pending = migrations.length - applied;
  if (pending < 0) throw new StartupError('It belongs to a newer release. Upgrade this server.');
  const next = pending > 0 ? ` The next start applies ${pending} migrations.` : '';
  return {
    found: `${name} ${String(version)} answers.${next}`,
    json: pending > 0 ? undefined : await takeReadings(query, Date.now()),
    advice: adviceOf(fsync === 'off' && 'A power cut could lose data. Turn its fsync on.'),
  };
}

async function checkPostgres(connectionString: string): Promise<DatabaseFinding> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: DATABASE_TIMEOUT,
    query_timeout: DATABASE_TIMEOUT,
  });
  await client.connect().catch((error: unknown) => {
    throw new StartupError(
      `Cannot connect (${errorReason(error)}). Check that Postgres runs, and the host, user, password and name in DATABASE_URL.`,
    );
  });
  return inspect('Postgres', (config) => client.query(config)).finally(() => client.end());
}

async function askServer(dataDir: string, folder: string): Promise<DatabaseFinding> {
  const found = `A running server has ${folder} open.`;
  const answer = await askRunningServer(dataDir, 'check');
  if (answer) return { found, json: await text(answer), isServing: true };
  return {
    found,
    advice: ['It could not be asked how it is. The console’s status page says more.'],
  };
}

async function checkEmbedded(dataDir: string): Promise<DatabaseFinding> {
  const folder = join(dataDir, 'database');
  if (!existsSync(folder)) return { found: `The first start creates it in ${folder}.` };
  const { lockFolder } = await import('../db/embedded/folder-lock.ts');
  let unlock: () => void;
  try {
    unlock = lockFolder(dataDir);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    return askServer(dataDir, folder);
  }
  try {
    const engine = await (await import('../db/embedded/engine.ts')).startEngine(folder);
    return await inspect('The embedded Postgres', (config) =>
      engine.query(config.text, config.values),
    ).finally(() => engine.close());
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      `${folder} does not open (${errorReason(error)}). Run this as the user that owns it, or restore a backup.`,
    );
  } finally {
    unlock();
  }
}

export function tryDatabase({ databaseUrl, dataDir }: Settings): Promise<DatabaseFinding> {
  return databaseUrl ? checkPostgres(databaseUrl) : checkEmbedded(dataDir);
}
