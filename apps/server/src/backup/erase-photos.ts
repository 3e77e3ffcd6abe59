import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context.ts';
import { packEntries, type Entry } from './archive.ts';
import { fileNameOf, inTurn, listBackups, namesIn, photosIn } from './backups-folder.ts';
import { entryOf, type Part } from './format.ts';
import { partsOf } from './read-backup.ts';
import { requireRoom } from './room.ts';
import { saveArchive } from './save.ts';

type Site = Pick<Context, 'settings' | 'log'>;

const quietly = (): void => {};

async function eraseFromFolder(backup: string, prefix: string): Promise<void> {
  for (const name of await namesIn(photosIn(backup))) {
    if (name.startsWith(fileNameOf(prefix))) await rm(join(photosIn(backup), name));
  }
}

async function eraseFromArchive(
  { settings, log }: Site,
  path: string,
  prefix: string,
): Promise<void> {
  const goes = (part: Part): boolean => part.kind === 'file' && part.key.startsWith(prefix);
  async function* remaining(): AsyncIterable<Entry> {
    for await (const part of partsOf(path, quietly)) {
      yield entryOf('key' in part && goes(part) ? { kind: 'missing', key: part.key } : part);
    }
  }
  try {
    let holdsAny = false;
    for await (const part of partsOf(path, quietly)) holdsAny ||= goes(part);
    if (!holdsAny) return;
    await requireRoom(settings, (await stat(path)).size);
    await saveArchive(packEntries(remaining()), path, quietly);
  } catch (err) {
    log.warn({ err, path }, 'A backup was removed, since a deleted account could not be taken out');
    await rm(path, { force: true });
  }
}

/** Takes a folder of the media store, such as `u/<userId>`, out of every automatic backup. */
export function erasePhotosFromBackups(site: Site, mediaFolder: string): Promise<void> {
  const prefix = `${mediaFolder}/`;
  return inTurn(async () => {
    for (const { path, isArchive } of await listBackups(site.settings.dataDir)) {
      await (isArchive ? eraseFromArchive(site, path, prefix) : eraseFromFolder(path, prefix));
    }
  });
}
