import type { Launch } from '../cli/launch.ts';
import { StartupError } from '../config/startup-error.ts';
import type { Sql } from '../db/database.ts';
import { deletionsPath } from '../features/tombstones/index.ts';
import { dataTables, rowsOf } from './catalog.ts';
import type { CheckedBackup } from './read-backup.ts';

/** Whether the database is the one that the backup was made of, or was restored from that. */
export async function descendsFrom(
  sql: Sql,
  { epoch, accountIds }: CheckedBackup,
): Promise<boolean> {
  if (!(await dataTables(sql)).includes('tombstones')) return false;
  const inCommon = await rowsOf(
    sql,
    'SELECT FROM sync_epoch WHERE id::text = $1 UNION ALL SELECT FROM users WHERE id = ANY($2) LIMIT 1',
    epoch,
    accountIds,
  );
  return inCommon.length > 0;
}

/** Says that deleted accounts would come back, and goes on only when the operator agrees. */
export async function agreeToUnknownDeletions(
  { settings, print, confirm }: Launch,
  { createdAt }: CheckedBackup,
  hasAgreed: boolean,
): Promise<void> {
  print(
    `Nothing here tells what was deleted after ${createdAt}. Any account, post or comment deleted since then will be back, and members will see it.`,
  );
  if (hasAgreed) return;
  print(
    `If you have the old server's deletions.json, copy it to ${deletionsPath(settings.dataDir)} first.`,
  );
  if (await confirm('Restore without it?')) return;
  throw new StartupError('Nothing was restored. To restore without deletions.json, add --yes.');
}
