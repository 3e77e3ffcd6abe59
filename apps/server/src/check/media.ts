import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { StartupError } from '../config/startup-error.ts';
import { errorReason } from '../error-facts.ts';
import { megabytes } from '../services/disk-space.ts';
import type { S3Settings } from '../services/media/s3-settings.ts';
import type { Finding } from './finding.ts';
import type { Site } from './site.ts';

async function keepTestFile({ openMedia }: Site): Promise<void> {
  const { media } = await openMedia();
  const content = randomUUID();
  const key = `check/${content}.txt`;
  await media.put(key, Buffer.from(content));
  const file = await media.open(key);
  const stored = file && (await text(file.stream));
  await media.remove(key);
  if (stored !== content) throw new Error('it did not come back as it was written');
}

export async function tryMedia(site: Site): Promise<Finding> {
  const { dataDir, s3 } = site.settings;
  await keepTestFile(site).catch((error: unknown) => {
    if (error instanceof StartupError) throw error;
    const mend = s3
      ? 'Check S3_URL and S3_REGION, and that the key may write, read and delete.'
      : `Let this user write to ${dataDir}/media.`;
    throw new StartupError(`A test file could not be kept (${errorReason(error)}). ${mend}`);
  });
  await import('sharp').catch((error: unknown) => {
    throw new StartupError(
      `The image library does not load. Install again, with npm's optional dependencies. ${errorReason(error)}`,
    );
  });
  return { found: 'A test file was stored, read and removed.' };
}

async function adviceOnVersions(s3: S3Settings): Promise<string[]> {
  const { keepsErasedPhotos, MOST_DAYS_FOR_OLD_VERSIONS } =
    await import('../services/media/s3-old-versions.ts');
  try {
    if (!(await keepsErasedPhotos(s3))) return [];
  } catch (error) {
    return [
      `The bucket does not say whether it keeps old versions (${errorReason(error)}). Let the key read its versioning and lifecycle settings.`,
    ];
  }
  throw new StartupError(
    `The bucket is versioned, so erased photos stay in it. Add a lifecycle rule that expires all noncurrent versions within ${MOST_DAYS_FOR_OLD_VERSIONS} days.`,
  );
}

export async function checkMedia({ settings, openMedia }: Site): Promise<Finding> {
  const { dataDir, diskReserveBytes, s3 } = settings;
  const { media, scratch } = await openMedia();
  const free = await scratch.freeBytes();
  if (free < diskReserveBytes) {
    throw new StartupError(
      `Photos are refused, since only ${megabytes(free)} are free in ${dataDir}. Make room, or lower DISK_RESERVE_MB.`,
    );
  }
  // There is no such file, but a store that is away or refuses the key throws.
  await media.open('check/none.txt');
  return {
    found: `${megabytes(free)} are free on the disk.`,
    advice: s3 && (await adviceOnVersions(s3)),
  };
}
