import type { Settings } from '../config/settings.ts';
import { StartupError } from '../config/startup-error.ts';
import type { Sql } from '../db/database.ts';
import { freeBytesIn, megabytes } from '../services/disk-space.ts';
import { rowsOf } from './catalog.ts';

type Disk = Pick<Settings, 'dataDir' | 'diskReserveBytes'>;

/** What a backup of the tables takes at most: their temporary copy, and then their archive. */
export const BYTES_FOR_TABLES = `
  SELECT 2 * sum(pg_table_size(oid))::float8 AS bytes FROM pg_class
  WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace`;

export async function bytesForTables(sql: Sql): Promise<number> {
  const [size] = await rowsOf<{ bytes: number }>(sql, BYTES_FOR_TABLES);
  return size?.bytes ?? 0;
}

/** Backups may use half of the reserve, so that they go on when photos have filled all the rest. */
export async function requireRoom(
  { dataDir, diskReserveBytes }: Disk,
  bytes: number,
): Promise<void> {
  const needed = bytes + diskReserveBytes / 2;
  if ((await freeBytesIn(dataDir)) >= needed) return;
  throw new StartupError(
    `A backup needs ${megabytes(needed)} free in ${dataDir}. Make room, or set DAILY_BACKUPS=0 and make backups yourself.`,
  );
}
