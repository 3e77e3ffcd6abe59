import { statfsSync } from 'node:fs';
import type { ClientBase } from 'pg';
import type { Log } from '../../log.ts';

/** Room for one more 16 MB file of the log, and for the transaction that needs it. */
const RESERVE_BYTES = 32 * 1024 * 1024;

/**
 * Postgres ends when it cannot extend its log, and here nothing would start it again. So it is
 * read-only while the disk is nearly full. Call the function returned between transactions.
 */
export function guardAgainstFullDisk(folder: string, log: Log): (client: ClientBase) => void {
  let readOnly = false;
  return (client) => {
    const { bavail, bsize } = statfsSync(folder);
    const full = bavail * bsize < RESERVE_BYTES;
    if (full === readOnly) return;
    readOnly = full;
    if (full) log.error('The disk is full, so the database takes no changes');
    else log.info('The disk has room again');
    client.query(`SET default_transaction_read_only = ${full}`).catch((err: unknown) => {
      log.error({ err }, 'The database could not be switched');
    });
  };
}
