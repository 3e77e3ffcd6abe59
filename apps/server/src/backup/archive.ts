import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

export interface Entry {
  name: string;
  content: Buffer;
}

export type Bytes = AsyncIterable<Uint8Array>;

/** Far above any photo or part of a table, so only a foreign archive reaches it. */
const MAX_ENTRY_BYTES = 256 * 1024 * 1024;

/**
 * zlib hands each chunk to another thread. Its default size would need 64 times as many handovers.
 */
const chunkSize = 1024 * 1024;

/** A gzipped tar file. It takes the next entry only once the reader has taken the last. */
export async function* packEntries(entries: AsyncIterable<Entry>): Bytes {
  const tar = (await import('tar-stream')).default.pack();
  async function fill(): Promise<void> {
    for await (const { name, content } of entries) {
      await new Promise<void>((resolve, reject) => {
        const settle = (error?: Error | null): void => (error ? reject(error) : resolve());
        tar.entry({ name, mode: 0o600 }, content, settle).on('error', reject);
      });
    }
    tar.finalize();
  }
  // Most of the bytes are JPEG, on which more effort gains nothing.
  const gzip = createGzip({ level: 1, chunkSize });
  const fail = (error: Error): void => void gzip.destroy(error);
  const work = [fill().catch(fail), pipeline(tar, gzip).catch(fail)];
  try {
    yield* gzip;
  } finally {
    await Promise.all(work);
  }
}

/** Ends without an error only when the checksum of the whole file was right. */
export async function* unpackEntries(bytes: Bytes): AsyncIterable<Entry> {
  const tar = (await import('tar-stream')).default.extract();
  // A failure reaches the loop below, through `tar`.
  const feeding = pipeline(bytes, createGunzip({ chunkSize }), tar).catch(() => {});
  try {
    for await (const entry of tar) {
      const { name, size } = entry.header;
      if (size > MAX_ENTRY_BYTES) throw new RangeError(`${name} is too large.`);
      yield { name, content: await buffer(entry) };
    }
  } finally {
    await feeding;
  }
}
