import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { unlessMissing } from '../missing-file.ts';
import { openScratchFolder, type ScratchFolder } from '../scratch-folder.ts';
import { syncFolder } from '../sync-folder.ts';
import { checkedFolder, checkedKey, type MediaStore } from './media-store.ts';

const rootOf = (dataDir: string): string => join(dataDir, 'media');

export const diskPathOf = (dataDir: string, key: string): string =>
  join(rootOf(dataDir), checkedKey(key));

/** Automatic backups link to these files, so one is only ever replaced, and never written into. */
export async function openDiskMedia(
  dataDir: string,
): Promise<{ media: MediaStore; scratch: ScratchFolder }> {
  const root = rootOf(dataDir);
  // Inside the store, because a rename is only atomic within one volume.
  const scratch = await openScratchFolder(join(root, '.scratch'));
  const pathOf = (key: string): string => diskPathOf(dataDir, key);

  const media: MediaStore = {
    async put(key, content) {
      const path = pathOf(key);
      await scratch.withFile(async (draft) => {
        await writeFile(draft, content, { flush: true });
        await mkdir(dirname(path), { recursive: true });
        await rename(draft, path);
      });
      await Promise.all(foldersAbove(key).map((folder) => syncFolder(join(root, folder))));
    },

    async open(key) {
      const file = await unlessMissing(open(pathOf(key)));
      return file && { bytes: (await file.stat()).size, stream: file.createReadStream() };
    },

    async remove(key) {
      await rm(pathOf(key), { force: true });
    },

    async removeFolder(folder) {
      await rm(join(root, checkedFolder(folder)), { force: true, recursive: true });
    },
  };
  return { media, scratch };
}

function foldersAbove(key: string): string[] {
  return key.split('/').map((_, depth, parts) => join(...parts.slice(0, depth)));
}
