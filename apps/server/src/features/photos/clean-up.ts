import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import { DAY, HOUR } from '../../durations.ts';
import { IS_LEFT_OUT } from './content-pictures.ts';
import { IS_UNUSED } from './entities.ts';
import { removeFiles } from './photo-files.ts';

const IS_ABANDONED = `(state = 'awaited' OR ${IS_UNUSED}) AND requested_at <= $1`;

// The journey is compared too: devices choose records' ids, so another journey may have the same
// id.
const IS_ERASED = `EXISTS (
  SELECT FROM journey_records entry
  WHERE entry.id = photos.id AND entry.record IS NULL
    AND entry.journey_id::text = photos.target ->> 'journeyId')`;

const unwanted = statement<[cutoff: Date], { id: string }>(`
  SELECT id FROM photos WHERE ${IS_ABANDONED} UNION SELECT id FROM photos WHERE ${IS_ERASED}
  UNION SELECT id FROM photos WHERE ${IS_LEFT_OUT}`);

const deleteIfUnwanted = statement<[cutoff: Date, id: string], { key: string }>(`
  DELETE FROM photos WHERE id = $2 AND (${IS_ABANDONED} OR ${IS_ERASED} OR ${IS_LEFT_OUT})
  RETURNING key`);

/** Clears uploads that were never finished or used, the files of erased photos, and a crash's leftovers. */
export async function cleanUpPhotos({ db, media, scratch, clock }: Context): Promise<void> {
  const now = clock();
  await scratch.clear(now - HOUR);
  const cutoff = new Date(now - DAY);
  for (const { id } of await unwanted(db, cutoff)) {
    // The row stays locked until its files are gone, and stays for the next run if they are not.
    await db.transaction(async (tx) => {
      const [photo] = await deleteIfUnwanted(tx, cutoff, id);
      if (photo) await removeFiles(media, photo.key);
    });
  }
}
