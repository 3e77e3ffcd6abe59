import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { prepareDataFolder } from '../data-folder.ts';
import type { Launch } from '../launch.ts';
import { openMedia } from '../open-context.ts';
import { errorReason } from '../error-facts.ts';
import { StartupError } from '../startup-error.ts';
import type { Finding } from './finding.ts';

const megabytes = (bytes: number): string => `${Math.floor(bytes / 1e6).toLocaleString('en')} MB`;

/** Stores a small file, reads it back and removes it. Returns the free bytes of the local disk. */
async function tryStore(launch: Launch): Promise<number> {
  const { media, scratch } = await openMedia(launch);
  const content = randomUUID();
  const key = `check/${content}.txt`;
  await media.put(key, Buffer.from(content));
  const file = await media.open(key);
  const stored = file && (await text(file.stream));
  await media.remove(key);
  if (stored !== content) throw new Error('it did not come back as it was written');
  return scratch.freeBytes();
}

export async function checkMedia(launch: Launch): Promise<Finding> {
  const { dataDir, diskReserveBytes, s3 } = launch.settings;
  await prepareDataFolder(dataDir);
  const free = await tryStore(launch).catch((error: unknown) => {
    if (error instanceof StartupError) throw error;
    const mend = s3
      ? 'Check S3_URL and S3_REGION, and that the key may write, read and delete.'
      : `Let this user write to ${dataDir}/media.`;
    throw new StartupError(`A test file could not be kept (${errorReason(error)}). ${mend}`);
  });
  if (free < diskReserveBytes) {
    throw new StartupError(
      `Photos are refused, since only ${megabytes(free)} are free in ${dataDir}. Make room, or lower DISK_RESERVE_MB.`,
    );
  }
  await import('sharp').catch((error: unknown) => {
    throw new StartupError(
      `The image library does not load. Install again, with npm's optional dependencies. ${errorReason(error)}`,
    );
  });
  return { found: `A test file was stored, read and removed. ${megabytes(free)} are free.` };
}
