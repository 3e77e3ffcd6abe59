import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { S3mini, S3ServiceError } from 's3mini';
import { DATABASE_TIMEOUT } from '../../db/database.ts';
import { errorReason } from '../../error-facts.ts';
import { checkedFolder, checkedKey, MediaOutage, type MediaStore } from './media-store.ts';
import type { S3Settings } from './s3-settings.ts';

const REMOVALS_AT_ONCE = 16;

function reaching<Result>(attempt: Promise<Result>): Promise<Result> {
  return attempt.catch((cause: unknown) => {
    throw new MediaOutage(`The photo store at S3_URL failed: ${errorReason(cause)}`, { cause });
  });
}

/** Amazon answers 204 to deleting a file that is not there, and some other stores answer 404. */
function unlessGone(error: unknown): void {
  const isGone =
    error instanceof S3ServiceError && error.status === 404 && error.serviceCode !== 'NoSuchBucket';
  if (!isGone) throw error;
}

/** The default time limit is the database's, since files are written inside its transactions. */
export function createS3Media(settings: S3Settings, timeout = DATABASE_TIMEOUT): MediaStore {
  const bucket = new S3mini({ ...settings, requestAbortTimeout: timeout });
  const remove = async (key: string): Promise<void> => {
    await reaching(bucket.deleteObject(key).catch(unlessGone));
  };

  return {
    async put(key, content) {
      await reaching(bucket.putObject(checkedKey(key), content));
    },

    // Read whole, so that a slow phone holds no connection to the store and meets no time limit.
    async open(key) {
      const content = await reaching(bucket.getObjectArrayBuffer(checkedKey(key)));
      if (!content) return null;
      const stream = Readable.from([Buffer.from(content)], { objectMode: false });
      return { bytes: content.byteLength, stream };
    },

    remove: async (key) => remove(checkedKey(key)),

    async removeFolder(folder) {
      const files = await reaching(bucket.listObjects('/', `${checkedFolder(folder)}/`));
      if (!files) throw new MediaOutage('There is no bucket at S3_URL.');
      await pLimit(REMOVALS_AT_ONCE).map(files, ({ Key }) => remove(Key));
    },
  };
}
