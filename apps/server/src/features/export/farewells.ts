import { dayInZone, type Journey } from '@tidy/domain';
import { csvOf } from './spreadsheet.ts';

const pathOf = ({ id }: { id: string }): string => `photos/farewell/${id}.jpg`;

/** Where the album's photos go in an export, by their ids. */
export function farewellPaths({ farewells }: Journey): [id: string, path: string][] {
  return farewells.flatMap(({ photo }) => (photo ? [[photo.id, pathOf(photo)]] : []));
}

export function farewellsCsv({ farewells }: Journey, timeZone: string): string {
  return csvOf(
    ['Day', 'Line', 'Photo'],
    farewells.map(({ madeAt, line, photo }) => [
      dayInZone(new Date(madeAt), timeZone),
      line,
      photo && pathOf(photo),
    ]),
  );
}
