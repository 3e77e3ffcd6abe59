import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { StartupError } from '../config/startup-error.ts';
import { errorReason } from '../error-facts.ts';
import { syncFolder } from '../services/sync-folder.ts';
import type { Bytes } from './archive.ts';
import { inspect, type Contents, type Progress } from './format.ts';

export const DRAFT_SUFFIX = '.partial';

/** Checks an archive on its way to the disk. The file gets its name only once it is whole. */
export async function saveArchive(
  bytes: Bytes,
  path: string,
  progress: Progress,
): Promise<Contents> {
  const draft = `${path}.${process.pid}${DRAFT_SUFFIX}`;
  const failed = (error: unknown): never => {
    throw new StartupError(`The backup ${path} was not made: ${errorReason(error)}`);
  };

  async function* written(): Bytes {
    const file = await open(draft, 'wx', 0o600).catch(failed);
    try {
      for await (const chunk of bytes) {
        await file.appendFile(chunk);
        yield chunk;
      }
      await file.sync();
    } catch (error) {
      failed(error);
    } finally {
      await file.close().catch(failed);
    }
  }

  try {
    const contents = await inspect(written(), path, progress);
    await rename(draft, path).catch(failed);
    await syncFolder(dirname(path));
    return contents;
  } finally {
    await rm(draft, { force: true });
  }
}
