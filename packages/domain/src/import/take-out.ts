import { deleteItem, deleteSubCategory } from '../edits.ts';
import type { Journey } from '../journey.ts';
import type { Edit } from '../records.ts';
import { itemStem, stemOf } from './ids.ts';
import type { Match, Wording } from './matching.ts';

/** The ids of the items and sub-categories that an import added. */
export type Added = readonly string[];

interface TakeOutOptions extends Pick<Wording, 'subCategoryName'> {
  /** The items with work that only the device knows of, such as an unsent photo. */
  readonly spared: readonly string[];
}

/** An imported item's id comes from what the list said of it, so the id tells whether that still holds. */
function isAsImported(journeyId: string, { item, kind, list }: Match, listName: string): boolean {
  if (item.photos.length > 0 || item.assigneeId !== null || !item.reminderOn) return false;
  const ticked = item.noneOwned ? 'noneOwned' : 'yes';
  const done = item.done ? ticked : 'no';
  const dueDate = item.dueDateEdited ? item.dueDate : null;
  return [list.name, '', listName].some(
    (subCategory) =>
      itemStem(journeyId, kind, { ...item, subCategory, done, dueDate }) === stemOf(item.id),
  );
}

/**
 * Deletes the items of an import that nobody has worked on since, and counts those that stay. A
 * sub-category goes only if that empties it.
 */
export function takeOut(
  journey: Journey,
  added: Added,
  { subCategoryName, spared }: TakeOutOptions,
): { edits: Edit[]; keptCount: number } {
  const ids = new Set(added);
  const workedOn = new Set([...spared, ...journey.sittings.map(({ itemId }) => itemId)]);
  const edits: Edit[] = [];
  let keptCount = 0;
  for (const { kind, subCategories } of journey.categories) {
    for (const list of subCategories) {
      const listName = subCategoryName(list);
      const imported = list.items.filter(({ id }) => ids.has(id));
      const untouched = imported.filter(
        (item) =>
          !workedOn.has(item.id) && isAsImported(journey.id, { item, kind, list }, listName),
      );
      const isEmptied = ids.has(list.id) && untouched.length === list.items.length;
      edits.push(...(isEmptied ? deleteSubCategory(list) : untouched.flatMap(deleteItem)));
      keptCount += imported.length - untouched.length;
    }
  }
  return { edits, keptCount };
}
