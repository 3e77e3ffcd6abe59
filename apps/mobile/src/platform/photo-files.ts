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

export async function erasePhotoFiles(userId: string): Promise<void> {
  for (const shelf of SHELVES) {
    const folder = folderOf(userId, shelf);
    if (folder.exists) folder.delete();
  }
}
