import { Readable } from 'node:stream';
import type { User } from '@tidy/api';
import { journeyOf } from '@tidy/sync/server';
import type { Context } from '../../context.ts';
import { membershipsOf, type Ledgers } from '../journeys/index.ts';
import { checklistCsv, photoPaths } from './checklist.ts';
import { finishingCsvs } from './finishing.ts';
import { exportedLists, storedPhotos } from './queries.ts';
import type { ZippedFile } from './zip.ts';

const README = `Your data from Home Tidying Organizer

checklist.csv   Every item with its notes, for a spreadsheet. A cell that would
                read as a formula begins with an apostrophe.
plan.csv, sittings.csv, bags.csv, check-ups.csv
                Your plan, the time you spent, what left and how it held up.
photos/         Your photos, by category. Those of your posts and your profile are
                in "post" and "avatar". A name ends in the id that the JSON uses.
journey.json    The whole checklist, exactly as you wrote it.
account.json    Your profile and settings.

The other JSON files list your goals and what you did in the community.
Changes that a device has not sent yet are not included.
`;

const textFile = (path: string, text: string): ZippedFile => ({
  path,
  content: Readable.from(Buffer.from(text)),
});

const jsonFile = (name: string, value: unknown): ZippedFile =>
  textFile(`${name}.json`, `${JSON.stringify(value, null, 2)}\n`);

export async function* exportedFiles(
  { db, media, log }: Context,
  ledgers: Ledgers,
  account: Omit<User, 'avatarUrl'>,
): AsyncIterable<ZippedFile> {
  yield textFile('README.txt', README);
  yield jsonFile('account', account);

  const [membership] = await membershipsOf(db, account.id);
  const journey = membership && journeyOf(await ledgers.read(membership.journey));
  if (journey) {
    yield jsonFile('journey', journey);
    yield textFile('checklist.csv', checklistCsv(journey, account.timeZone));
    for (const [path, text] of Object.entries(finishingCsvs(journey, account.timeZone))) {
      yield textFile(path, text);
    }
  }
  for (const [name, list] of Object.entries(exportedLists)) {
    yield jsonFile(name, await list(db, account.id));
  }

  const paths = journey ? photoPaths(journey) : null;
  for (const { id, purpose, key } of await storedPhotos(db, account.id)) {
    // An item's photo that the checklist does not show is one that Undo could still bring back.
    const path = paths?.get(id) ?? `photos/${purpose === 'item' ? 'deleted' : purpose}/${id}.jpg`;
    const file = await media.open(key);
    if (file) yield { path, content: file.stream };
    else log.error({ photoId: id }, "A photo's file is missing from the media store");
  }
}
