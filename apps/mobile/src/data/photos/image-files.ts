import { fetchImage, type Api } from '@tidy/api';
import type { RenderedImage } from '@/platform/images/chosen-image';
import type { Bytes, FileStore } from '@/platform/storage/file-store';
import { dataUri } from './data-uri';

export type PhotoVariant = 'thumbnail' | 'full';

export const fileName = (id: string, variant: PhotoVariant): string => `${id}.${variant}.jpg`;

export async function keepImage(files: FileStore, id: string, image: RenderedImage): Promise<void> {
  await Promise.all([
    files.write(fileName(id, 'full'), image.full),
    files.write(fileName(id, 'thumbnail'), image.thumbnail),
  ]);
}

export async function readImage(
  files: FileStore,
  id: string,
  variant: PhotoVariant,
): Promise<Bytes> {
  const bytes = await files.read(fileName(id, variant));
  if (!bytes) throw new Error("The photo's file is missing.");
  return bytes;
}

/** One journey's photo files on this device, by photo id. */
export interface PhotoUris {
  readonly known: (id: string, variant: PhotoVariant) => string | undefined;
  /** Fetches the file when the device lacks it, and rejects when that fails. */
  readonly find: (id: string, variant: PhotoVariant) => Promise<string>;
}

export function openPhotoUris(api: Api, files: FileStore): PhotoUris {
  const searches = new Map<string, Promise<string>>();

  async function search(id: string, variant: PhotoVariant): Promise<string> {
    const name = fileName(id, variant);
    let uri = await files.uri(name);
    if (uri === null) {
      const { url, thumbnailUrl } = await api('GET /api/photos/:id', { params: { id } });
      const jpeg = await fetchImage(variant === 'full' ? url : thumbnailUrl);
      const kept = files.write(name, jpeg).then(() => files.uri(name));
      uri = await kept.catch(() => null);
      if (uri === null) return dataUri(jpeg);
    }
    return uri;
  }

  return {
    known: (id, variant) => files.knownUri(fileName(id, variant)),
    find(id, variant) {
      const name = fileName(id, variant);
      const running =
        searches.get(name) ?? search(id, variant).finally(() => searches.delete(name));
      searches.set(name, running);
      return running;
    },
  };
}
