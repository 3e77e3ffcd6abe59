import type { PlacedItem } from '../journey-queries.ts';
import { compareOrder, placeAt, type Ordered } from '../order.ts';
import type { Edit } from '../records.ts';
import { cleanText, textProblem, textRules } from '../text.ts';

export const MAX_PIECES = 20;

/** One title for each line that has words on it. */
export function pieceTitles(lines: string): string[] {
  return lines
    .split(/[\n\r\u2028\u2029]/)
    .filter((line) => textProblem(textRules.itemTitle, line) !== 'blank')
    .map((line) => cleanText(textRules.itemTitle, line));
}

/** Adds smaller items right below one, which stays as it is. They take its own date and reminder. */
export function splitItem(
  { item, subCategory }: PlacedItem,
  titles: readonly string[],
  newId: () => string,
): Edit[] {
  const inherited = {
    subCategoryId: subCategory.id,
    ...(item.dueDateEdited && !item.done && { dueDate: item.dueDate }),
    ...(!item.reminderOn && { reminderOn: false }),
  };
  const first = subCategory.items.findIndex(({ id }) => id === item.id) + 1;
  const pieces = new Map(titles.map((title) => [newId(), title]));
  const placed = new Map<string, Ordered>();
  let list: readonly Ordered[] = subCategory.items;
  [...pieces.keys()].forEach((id, nth) => {
    const rows = placeAt(list, id, first + nth);
    for (const row of rows) placed.set(row.id, row);
    list = [...list.filter((row) => !placed.has(row.id)), ...placed.values()].sort(compareOrder);
  });
  return [...placed.values()].map(({ id, order }) => {
    const title = pieces.get(id);
    return { type: 'item', id, set: title ? { ...inherited, title, order } : { order } };
  });
}
