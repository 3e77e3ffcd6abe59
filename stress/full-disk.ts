import assert from 'node:assert/strict';
import { appendFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Scenario } from './scenario.ts';
import type { DatabaseKind } from './stage.ts';
import { writeThrough } from './trouble.ts';
import { WriteLoad } from './write-load.ts';

const DISK_MB = 160;
const MOST_FILLER_MB = 1000;
const WRITERS = 4;

/** Grows a file until its disk, which must be a small one, has no byte left. */
export async function fillUp(path: string): Promise<void> {
  async function grow(): Promise<void> {
    const megabyte = Buffer.alloc(1024 * 1024);
    for (let size = 0; size < MOST_FILLER_MB; size++) await appendFile(path, megabyte);
  }
  await assert.rejects(grow(), { code: 'ENOSPC' });
}

/** The database and the photos share a disk, which something else fills to the last byte. */
export const fullDisk =
  (kind: DatabaseKind): Scenario =>
  async ({ stage }) => {
    const disk = await stage.smallDisk(DISK_MB);
    const postgres = kind === 'Postgres' ? await stage.postgres(disk) : undefined;
    const server = await stage.server({
      DATA_DIR: join(disk, 'data'),
      DATABASE_URL: postgres?.url ?? '',
      // Without a reserve, the writes themselves meet the full disk.
      DISK_RESERVE_MB: '0',
    });
    const load = await WriteLoad.prepare(server, WRITERS);
    const filler = join(disk, 'filler');
    const refusals = await writeThrough(server, load, {
      begin: () => fillUp(filler),
      meanwhile: () => load.verify(server),
      end: () => rm(filler),
      statuses: [507],
    });
    return `only 507s (${refusals}), reads went on, and none of ${load.changeCount} changes lost`;
  };
