import { Directory, File, Paths } from 'expo-file-system';
import { shelfName, SHELVES, type FileStore, type Shelf } from './file-store';
import { isWiped, unlessWiped } from './wiped-accounts';

const folderOf = (userId: string, shelf: Shelf): Directory =>
  new Directory(Paths.document, 'photos', shelfName(userId, shelf));

export function openPhotoFiles(userId: string, shelf: Shelf = 'own'): FileStore {
  const folder = folderOf(userId, shelf);
  const file = (name: string): File => new File(folder, name);
  const knownUri = (name: string): string | undefined =>
    file(name).exists ? file(name).uri : undefined;
  // Made only here, so that a write that comes after a wipe cannot bring the folder back.
  try {
    if (!isWiped(userId)) folder.create({ intermediates: true, idempotent: true });
  } catch (error) {
    // A full disk must not keep the app from opening. Adding a photo will report it.
    console.warn(error);
  }

  return unlessWiped(userId, {
    async write(name, bytes) {
      const partial = file(`${name}.part`);
      await partial.write(bytes);
      await partial.move(file(name), { overwrite: true });
    },
    read: async (name) => (file(name).exists ? file(name).bytes() : null),
    uri: async (name) => knownUri(name) ?? null,
    knownUri,
    remove: async (name) => file(name).delete(),
    names: async () => folder.list().map(({ name }) => name),
  });
}

export async function erasePhotoFiles(
  userId: string,
  shelves: readonly Shelf[] = SHELVES,
): Promise<void> {
  for (const shelf of shelves) {
    const folder = folderOf(userId, shelf);
    if (folder.exists) folder.delete();
  }
}

/** Renames the files, which takes no room on the disk. */
export async function movePhotoFiles(
  fromName: string,
  toName: string,
  isWanted: (fileName: string) => boolean = () => true,
): Promise<void> {
  const [from, to] = [folderOf(fromName, 'own'), folderOf(toName, 'own')];
  if (!from.exists) return;
  to.create({ intermediates: true, idempotent: true });
  for (const { name } of from.list()) {
    if (isWanted(name)) await new File(from, name).move(new File(to, name), { overwrite: true });
  }
}
