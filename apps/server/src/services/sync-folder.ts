import { open } from 'node:fs/promises';

/** A new name outlasts a power cut only once the folder that lists it is synced. */
export async function syncFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
