import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { StartupError } from '../../config/startup-error.ts';

const SQLITE_BUSY = 5;

/**
 * Two processes on one database folder lose data silently. Node has no file locks of its own,
 * but SQLite takes one that the kernel drops when the process dies, so none is ever stale.
 * Returns the function that unlocks.
 */
export function lockFolder(dataDir: string): () => void {
  const lock = new DatabaseSync(join(dataDir, 'database.lock'));
  try {
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (!(error instanceof Error && 'errcode' in error && error.errcode === SQLITE_BUSY))
      throw error;
    throw new StartupError(
      `Another server is using the data folder ${dataDir}. Stop it, or set another DATA_DIR.`,
    );
  }
  return () => lock.close();
}
