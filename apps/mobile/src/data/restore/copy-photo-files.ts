import { openPhotoFiles } from '@/platform/storage/photo-files';

export async function copyPhotoFiles(fromName: string, toName: string): Promise<void> {
  if (fromName === toName) return;
  const [from, to] = [openPhotoFiles(fromName), openPhotoFiles(toName)];
  for (const name of await from.names()) {
    const bytes = await from.read(name);
    if (bytes) await to.write(name, bytes);
  }
}
