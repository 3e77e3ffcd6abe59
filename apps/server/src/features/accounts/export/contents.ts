import { stringifyChunked } from '@discoveryjs/json-ext';
import type { User } from '@tidy/api';
import type { Journey } from '@tidy/domain';
import type { Context } from '../../../context.ts';
import { pacedStream } from '../../../http/paced-stream.ts';
import { membershipsOf, type JourneyStore } from '../../journeys/index.ts';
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

const textFile = (path: string, pieces: Iterable<string>): ZippedFile => ({
  path,
  content: pacedStream(pieces),
});

function* jsonOf(value: unknown): Iterable<string> {
  yield* stringifyChunked(value, { space: 2 });
  yield '\n';
}

const jsonFile = (name: string, value: unknown): ZippedFile =>
  textFile(`${name}.json`, jsonOf(value));

function* journeyFiles(journey: Journey, folder: string, timeZone: string): Iterable<ZippedFile> {
  yield jsonFile(`${folder}journey`, journey);
  yield textFile(`${folder}checklist.csv`, checklistCsv(journey, timeZone));
  yield textFile(`${folder}farewells.csv`, farewellsCsv(journey, timeZone));
  for (const [path, csv] of Object.entries(finishingCsvs(journey, timeZone))) {
    yield textFile(folder + path, csv);
  }
}

/** The files of each journey that the member owns. It returns where their photos go, by id. */
async function* ownJourneyFiles(
  { db }: Context,
  journeyStore: JourneyStore,
  account: Pick<User, 'id' | 'timeZone'>,
): AsyncGenerator<ZippedFile, Map<string, string>> {
  const paths = new Map<string, string>();
  const own = (await membershipsOf(db, account.id)).filter(({ role }) => role === 'owner');
  for (const { journey: head, ended } of own) {
    const { journey } = await journeyStore.readWhole(head, 'owner');
    if (!journey) continue;
    const folder = ended ? `earlier/${journey.id}/` : '';
    yield* journeyFiles(journey, folder, account.timeZone);
    for (const [id, path] of [...photoPaths(journey), ...farewellPaths(journey)])
      paths.set(id, folder + path);
  }
  return paths;
}

export async function* exportedFiles(
  context: Context,
  journeyStore: JourneyStore,
  account: Omit<User, 'avatarUrl'>,
): AsyncIterable<ZippedFile> {
  const { db, media, log } = context;
  yield textFile('README.txt', [README]);
  yield jsonFile('account', account);

  let paths: Map<string, string>;
  const endTurn = await journeyStore.downloads.begin(account.id);
  try {
    paths = yield* ownJourneyFiles(context, journeyStore, account);
  } finally {
    endTurn();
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
