import type { Bytes, FileStore } from '@/platform/storage/file-store';
import { dataUri } from '../photos/data-uri';
import type { StoredJson } from '../storage/stored-json';

export const MAX_PICTURES = 300;
export const MAX_BYTES = 30_000_000;

/** Each kept file's name and size, the longest unseen first. */
export type PictureSizes = [name: string, bytes: number][];

export interface SeenPictures {
  readonly known: (name: string) => string | undefined;
  /** Fetches the file when the device lacks it, and rejects when that fails. */
  readonly find: (name: string, url: string) => Promise<string>;
}

export function openSeenPictures(
  files: FileStore,
  storedSizes: StoredJson<PictureSizes>,
  fetchImage: (url: string) => Promise<Bytes>,
): SeenPictures {
  const sizes = new Map(storedSizes.read());
  const searches = new Map<string, Promise<string>>();

  function markSeen(name: string, bytes = sizes.get(name) ?? 0): void {
    sizes.delete(name);
    sizes.set(name, bytes);
  }

  async function keep(name: string, jpeg: Bytes): Promise<string | null> {
    await files.write(name, jpeg);
    markSeen(name, jpeg.length);
    let total = [...sizes.values()].reduce((sum, bytes) => sum + bytes, 0);
    for (const [oldest, bytes] of sizes) {
      if (sizes.size <= MAX_PICTURES && total <= MAX_BYTES) break;
      total -= bytes;
      sizes.delete(oldest);
      files.remove(oldest).catch(console.warn);
    }
    storedSizes.write([...sizes]);
    return files.uri(name);
  }

  async function search(name: string, url: string): Promise<string> {
    let uri = await files.uri(name);
    if (uri === null) {
      const jpeg = await fetchImage(url);
      uri = await keep(name, jpeg).catch(() => null);
      if (uri === null) return dataUri(jpeg);
    }
    markSeen(name);
    return uri;
  }

  return {
    known: (name) => files.knownUri(name),
    find(name, url) {
      const running = searches.get(name) ?? search(name, url).finally(() => searches.delete(name));
      searches.set(name, running);
      return running;
    },
  };
}
