import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

const LOG_PAGE = 8192;
const CHECKPOINT_IN_CONTROL_FILE = 32;

/** The real folder and its key, less what a start never reads: the templates, and the log before its checkpoint. */
export async function packedDatabase(dataDir: string) {
  const control = await readFile(join(dataDir, 'database/global/pg_control'));
  const checkpoint = control.readUInt32LE(CHECKPOINT_IN_CONTROL_FILE);
  const logPath = join(dataDir, 'database/pg_wal/000000010000000000000001');
  const log = await readFile(logPath);
  await writeFile(
    logPath,
    log.fill(0, LOG_PAGE, checkpoint - log.length - (checkpoint % LOG_PAGE)),
  );

  const unread = ['base/1', 'base/4', 'pg_internal.init'].map((path) => `--exclude=${path}`);
  const tar = execFileSync('tar', ['-cf', '-', ...unread, '-C', dataDir, 'database', 'keys'], {
    maxBuffer: 2 ** 28,
  });
  return brotliCompressSync(tar, { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } });
}
