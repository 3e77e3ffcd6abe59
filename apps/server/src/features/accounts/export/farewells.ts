import { daysInZone, type Journey } from '@tidy/domain';
import { csvOf, type Csv } from './spreadsheet.ts';

const pathOf = ({ id }: { id: string }): string => `photos/farewell/${id}.jpg`;

/** Where the album's photos go in an export, by their ids. */
export function farewellPaths({ farewells }: Journey): [id: string, path: string][] {
  return farewells.flatMap(({ photo }) => (photo ? [[photo.id, pathOf(photo)]] : []));
}

export function farewellsCsv({ farewells }: Journey, timeZone: string): Csv {
  const dayOf = daysInZone(timeZone);
  return csvOf(
    ['Day', 'Line', 'Photo'],
    farewells.map(({ madeAt, line, photo }) => [
      dayOf(new Date(madeAt)),
      line,
      photo && pathOf(photo),
    ]),
  );
}
