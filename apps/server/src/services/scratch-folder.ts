import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { freeBytesIn } from './disk-space.ts';
import { unlessMissing } from './missing-file.ts';

/** A place on this machine for files that are not finished. */
export interface ScratchFolder {
  /** Lends a path that nothing else uses, and removes its file afterwards. */
  withFile<Result>(work: (path: string) => Promise<Result>): Promise<Result>;
  freeBytes(): Promise<number>;
  /** Removes what a crash left behind. */
  clear(untouchedSince: number): Promise<void>;
}

export async function openScratchFolder(folder: string): Promise<ScratchFolder> {
  await mkdir(folder, { recursive: true });
  return {
    withFile(work) {
      const path = join(folder, randomUUID());
      return work(path).finally(() => rm(path, { force: true }));
    },

    freeBytes: () => freeBytesIn(folder),

    async clear(untouchedSince) {
      for (const name of await readdir(folder)) {
        const path = join(folder, name);
        const file = await unlessMissing(stat(path));
        if (file && file.mtimeMs <= untouchedSince) await rm(path, { force: true });
      }
    },
  };
}
