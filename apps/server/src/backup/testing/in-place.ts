import type { Database } from '../../db/database.ts';
import { onPostgres } from '../../testing/storage.ts';
import type { TestServer } from '../../testing/test-server.ts';
import { dump } from '../dump.ts';
import type { Progress } from '../format.ts';
import { checkBackup } from '../read-backup.ts';
import { restore } from '../restore.ts';
import { saveArchive } from '../save.ts';
import { newArchivePath, siteOf } from './sites.ts';

/** Backs up and restores a test server while it runs. `read` needs no session, since those end. */
export function inPlace(server: TestServer) {
  const { media, clock } = server;
  const { dataDir, databaseUrl = '' } = server.settings;
  const quietly = () => {};

  const onOneConnection = (work: (db: Database) => Promise<unknown>) =>
    onPostgres
      ? siteOf({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl }).open(work)
      : work(server.db);

  async function backUp(store = media) {
    const path = newArchivePath();
    await onOneConnection((db) => saveArchive(dump({ db, media: store }, clock()), path, quietly));
    return checkBackup(path, quietly);
  }

  const putBack = (backup: Awaited<ReturnType<typeof backUp>>, progress: Progress = quietly) =>
    onOneConnection((db) =>
      restore({ db, media }, backup, { tombstones: [], now: clock(), progress }),
    );

  const read = async (reader: { userId: string }, name: string, id = '') =>
    (await server.call(name, { token: `test-${reader.userId}`, params: { id } })).body;

  return { backUp, putBack, read };
}
