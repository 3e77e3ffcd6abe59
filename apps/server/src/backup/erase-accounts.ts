import { rm } from 'node:fs/promises';
import { deleteAccountRows } from '../features/accounts/deletion/index.ts';
import { entities } from '../features/entities.ts';
import { listTombstones, type Tombstone } from '../features/tombstones/index.ts';
import { hashToken } from '../keys/tokens.ts';
import { saveFolder, type BackupSite } from './automatic.ts';
import type { AutomaticBackup } from './backups-folder.ts';
import { rowsOf } from './catalog.ts';
import { checkBackup, type CheckedBackup } from './read-backup.ts';
import { replaceData } from './restore.ts';

const quietly = (): void => {};

/**
 * Loads the backup into a database of its own and saves it again. There the server's usual actions
 * can delete the accounts, which keeps other members' counts right.
 */
async function saveWithout(
  site: BackupSite,
  backup: AutomaticBackup & CheckedBackup,
  tombstones: Tombstone[],
): Promise<void> {
  const db = await (await import('../db/embedded/index.ts')).connectInMemory(entities);
  try {
    await db.transaction(async (tx) => {
      const putFile = async (): Promise<void> => {};
      await replaceData(tx, backup, { tombstones, putFile, now: site.clock(), progress: quietly });
      const closed = 'SELECT id FROM users WHERE deleted_at IS NOT NULL';
      for (const { id } of await rowsOf<{ id: string }>(tx, closed))
        await deleteAccountRows(tx, id);
    });
    await saveFolder({ ...site, db }, backup, quietly);
  } finally {
    await db.close();
  }
}

/**
 * Replaces a backup that has to stay past its time by one without the accounts deleted since.
 * Erasure outranks keeping it, so it goes even if the new one cannot be made.
 */
export async function eraseDeletedAccounts(site: BackupSite, kept: AutomaticBackup): Promise<void> {
  const backup = { ...kept, ...(await checkBackup(kept.path, quietly)) };
  const tombstones = await listTombstones(site.db);
  const deleted = new Set(tombstones.map(({ hash }) => hash));
  if (!backup.accountIds.some((id) => deleted.has(hashToken(id)))) return;
  await saveWithout(site, backup, tombstones).finally(() =>
    rm(kept.path, { recursive: true, force: true }),
  );
}
