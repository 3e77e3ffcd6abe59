import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { tempFolder } from '../../testing/temp-folder.ts';
import { openDiskMedia } from './disk-media-store.ts';
import { itIsAMediaStore } from './testing/media-store-contract.ts';

itIsAMediaStore(async () => (await openDiskMedia(tempFolder())).media);

it('leaves no draft behind when a write fails', async () => {
  const dataDir = tempFolder();
  const { media } = await openDiskMedia(dataDir);
  await mkdir(join(dataDir, 'media/u/taken.jpg'), { recursive: true });
  await expect(media.put('u/taken.jpg', Buffer.alloc(9))).rejects.toMatchObject({ code: 'EISDIR' });
  expect(await readdir(join(dataDir, 'media/.scratch'))).toEqual([]);
});
