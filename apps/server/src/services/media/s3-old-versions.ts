import { S3mini } from 's3mini';
import { DATABASE_TIMEOUT } from '../../db/database.ts';
import type { S3Settings } from './s3-settings.ts';

/** As long as an automatic backup may hold what was erased. */
export const MOST_DAYS_FOR_OLD_VERSIONS = 28;

// A rule with one of these spares some files, or some versions of each. Members' photos are in `u/`.
const EXCEPTION = /<(Tag|ObjectSize\w+|NewerNoncurrentVersions)>|<Prefix>(?!(u\/?)?<)/;

function expiresOldVersions(rule: string): boolean {
  const days = Number(/<NoncurrentVersionExpiration>\s*<NoncurrentDays>(\d+)/.exec(rule)?.[1]);
  return (
    rule.includes('<Status>Enabled<') && days <= MOST_DAYS_FOR_OLD_VERSIONS && !EXCEPTION.test(rule)
  );
}

/** In a bucket that has ever been versioned, a deleted file stays until a lifecycle rule ends it. */
export async function keepsErasedPhotos(settings: S3Settings): Promise<boolean> {
  const bucket = new S3mini({ ...settings, requestAbortTimeout: DATABASE_TIMEOUT });
  if ((await bucket.getBucketVersioning()) === 'Off') return false;
  const lifecycle = (await bucket.getObject('/', { lifecycle: '' })) ?? '';
  return !lifecycle.split('</Rule>').some(expiresOldVersions);
}
