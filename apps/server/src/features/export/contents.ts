import { Readable } from 'node:stream';
import type { User } from '@tidy/api';
import type { Journey } from '@tidy/domain';
import { journeyOf } from '@tidy/sync/server';
import type { Context } from '../../context.ts';
import { membershipsOf, type Ledgers } from '../journeys/index.ts';
import { checklistCsv, photoPaths } from './checklist.ts';
import { farewellPaths, farewellsCsv } from './farewells.ts';
import { finishingCsvs } from './finishing.ts';
import { exportedLists, storedPhotos } from './queries.ts';
import type { ZippedFile } from './zip.ts';

const README = `Your data from Home Tidying Organizer

checklist.csv   Every item with its notes, for a spreadsheet. A cell that would
                read as a formula begins with an apostrophe.
plan.csv, sittings.csv, bags.csv, check-ups.csv
                Your plan, the time you spent, what left and how it held up.
farewells.csv   Your farewell album. Its photos are in photos/farewell.
photos/         Your photos, by category. Those of your posts and your profile are
                in "post" and "avatar". A name ends in the id that the JSON uses.
journey.json    The whole checklist, exactly as you wrote it.
earlier/        The same for each journey that you had before this one.
journeys.json   Your journeys, and those of others that you have joined.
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

function journeyFiles(journey: Journey, folder: string, timeZone: string): ZippedFile[] {
  const sheets = {
    'checklist.csv': checklistCsv(journey, timeZone),
    'farewells.csv': farewellsCsv(journey, timeZone),
    ...finishingCsvs(journey, timeZone),
  };
  return [
    jsonFile(`${folder}journey`, journey),
    ...Object.entries(sheets).map(([path, text]) => textFile(folder + path, text)),
  ];
}

export async function* exportedFiles(
  { db, media, log }: Context,
  ledgers: Ledgers,
  account: Omit<User, 'avatarUrl'>,
): AsyncIterable<ZippedFile> {
  yield textFile('README.txt', README);
  yield jsonFile('account', account);

  const paths = new Map<string, string>();
  const own = (await membershipsOf(db, account.id)).filter(({ role }) => role === 'owner');
  for (const { journey: head, ended } of own) {
    const journey = journeyOf(await ledgers.read(head));
    if (!journey) continue;
    const folder = ended ? `earlier/${journey.id}/` : '';
    yield* journeyFiles(journey, folder, account.timeZone);
    for (const [id, path] of [...photoPaths(journey), ...farewellPaths(journey)])
      paths.set(id, folder + path);
  }
  for (const [name, list] of Object.entries(exportedLists)) {
    yield jsonFile(name, await list(db, account.id));
  }

  for (const { id, purpose, key } of await storedPhotos(db, account.id)) {
    // A journey's photo that it does not show is one that Undo could still bring back.
    const folder = purpose === 'item' || purpose === 'farewell' ? 'deleted' : purpose;
    const path = paths.get(id) ?? `photos/${folder}/${id}.jpg`;
    const file = await media.open(key);
    if (file) yield { path, content: file.stream };
    else log.error({ photoId: id }, "A photo's file is missing from the media store");
  }
}
