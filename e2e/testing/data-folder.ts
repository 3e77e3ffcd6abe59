import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { copyEmptyDatabase } from '../../apps/server/src/testing/empty-database.ts';

/** A folder in which a server starts in half the time, since its database is already there. */
export async function dataFolder() {
  const path = await mkdtemp(join(tmpdir(), 'tidy-data-'));
  await copyEmptyDatabase(path);
  return { path, [Symbol.asyncDispose]: () => rm(path, { recursive: true, force: true }) };
}
