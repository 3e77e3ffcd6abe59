import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './file-store';

const folderOf = (account: string): Directory => new Directory(Paths.document, 'photos', account);

export function openPhotoFiles(account: string): FileStore {
  const folder = folderOf(account);
  const file = (name: string): File => new File(folder, name);
  // Made only here, so that a write that comes after a wipe cannot bring the folder back.
  try {
    folder.create({ intermediates: true, idempotent: true });
  } catch (error) {
    // A full disk must not keep the app from opening. Adding a photo will report it.
    console.warn(error);
  }

  return {
    async write(name, bytes) {
      const partial = file(`${name}.part`);
      await partial.write(bytes);
      await partial.move(file(name), { overwrite: true });
    },
    read: async (name) => (file(name).exists ? file(name).bytes() : null),
    uri: async (name) => (file(name).exists ? file(name).uri : null),
    remove: async (name) => file(name).delete(),
    names: async () => folder.list().map(({ name }) => name),
  };
}

export async function erasePhotoFiles(account: string): Promise<void> {
  const folder = folderOf(account);
  if (folder.exists) folder.delete();
}
