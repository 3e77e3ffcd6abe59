import {
  daysInZone,
  itemsOf,
  type Category,
  type Item,
  type Journey,
  type Photo,
} from '@tidy/domain';
import { csvOf, type Csv } from './spreadsheet.ts';

const LONGEST_NAME = 40;
const COLUMNS = [
  'Category',
  'Sub-category',
  'Item',
  'Done',
  'Done on',
  'Due date',
  'Notes',
  'Photos',
  'Home',
];

/** Only letters and digits of a title reach the name, so it is a safe one on every system. */
function photoPath({ kind }: Category, { title }: Item, { id, phase }: Photo): string {
  const words = (title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['item']).join('-');
  const name = Array.from(words).slice(0, LONGEST_NAME).join('');
  return `photos/${kind}/${name}-${phase}-${id}.jpg`;
}

/** Where each photo that the checklist shows goes in the archive, by its id. */
export function photoPaths({ categories }: Journey): Map<string, string> {
  return new Map(
    categories.flatMap((category) =>
      itemsOf(category).flatMap((item) =>
        item.photos.map((photo) => [photo.id, photoPath(category, item, photo)] as const),
      ),
    ),
  );
}

function doneCell({ done, noneOwned }: Item): string {
  if (noneOwned) return 'none owned';
  return done ? 'yes' : 'no';
}

/** Days are the member's own, and bare, since spreadsheets read a UTC timestamp as mere text. */
export function checklistCsv({ categories }: Journey, timeZone: string): Csv {
  const dayOf = daysInZone(timeZone);
  const rows = categories.flatMap((category) =>
    category.subCategories.flatMap(({ name, items }) =>
      items.map((item) => [
        category.kind,
        name,
        item.title,
        doneCell(item),
        item.doneAt && dayOf(new Date(item.doneAt)),
        item.dueDate,
        item.notes,
        item.photos.map((photo) => photoPath(category, item, photo)).join('\n'),
        item.home,
      ]),
    ),
  );
  return csvOf(COLUMNS, rows);
}
