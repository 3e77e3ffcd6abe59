import { randomUUID } from 'node:crypto';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type } from 'arktype';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import { unlessMissing } from '../../services/missing-file.ts';
import { syncFolder } from '../../services/sync-folder.ts';
import { listTombstones, TOMBSTONES_KEPT_FOR, type Tombstone } from './tombstones.ts';

/**
 * The file has a list for each database that has run on this folder, named by its sync epoch.
 * So a server that starts on an empty database cannot write over what the lost one knew.
 */
const parseLists = type('string.json.parse').to({
  '[string]': {
    digest: 'string',
    tombstones: type({ hash: 'string', createdAt: 'number' }).array(),
  },
});

type Lists = typeof parseLists.infer;

const summary = statement<[], { epoch: string; digest: string }>(`
  SELECT id AS epoch, (SELECT concat(count(*), ' ', sum(hashtext(hash))) FROM tombstones) AS digest
  FROM sync_epoch`);

export const deletionsPath = (dataDir: string): string => join(dataDir, 'deletions.json');

/** A damaged file knows as little as a missing one. */
async function readLists(dataDir: string): Promise<Lists> {
  const lists = parseLists(await unlessMissing(readFile(deletionsPath(dataDir), 'utf8')));
  return lists instanceof type.errors ? {} : lists;
}

async function writeLists(dataDir: string, lists: Lists): Promise<void> {
  const draft = `${deletionsPath(dataDir)}.${randomUUID()}`;
  try {
    await writeFile(draft, JSON.stringify(lists), { flush: true });
    await rename(draft, deletionsPath(dataDir));
    await syncFolder(dataDir);
  } finally {
    await rm(draft, { force: true });
  }
}

const inTurn = pLimit(1);

/** Copies the tombstones to a file, for a restore that finds the database gone. */
export function saveDeletions({
  db,
  settings,
  clock,
}: Pick<Context, 'db' | 'settings' | 'clock'>): Promise<void> {
  const { dataDir, role } = settings;
  return inTurn(async () => {
    // A server that runs no jobs would not keep the file up to date, and a restore would take it
    // for complete.
    if (role === 'serve') return;
    const [database] = await summary(db);
    const lists = await readLists(dataDir);
    const isExpired = ({ createdAt }: Tombstone): boolean =>
      clock() - createdAt >= TOMBSTONES_KEPT_FOR;
    const hasExpired = Object.values(lists).some(({ tombstones }) => tombstones.some(isExpired));
    if (!database || (lists[database.epoch]?.digest === database.digest && !hasExpired)) return;

    const tombstones = await listTombstones(db);
    // What a restore has handed to this database is now its own, to keep or to take back.
    const own = new Set(tombstones.map(({ hash }) => hash));
    for (const list of Object.values(lists)) {
      list.tombstones = list.tombstones.filter((each) => !own.has(each.hash) && !isExpired(each));
    }
    await writeLists(dataDir, {
      ...lists,
      [database.epoch]: { digest: database.digest, tombstones },
    });
  });
}

/** All that the file holds, and the epochs of the databases that it speaks for. */
export async function readDeletions(
  dataDir: string,
): Promise<{ epochs: string[]; tombstones: Tombstone[] }> {
  const lists = await readLists(dataDir);
  return {
    epochs: Object.keys(lists),
    tombstones: Object.values(lists).flatMap(({ tombstones }) => tombstones),
  };
}
