import type { Day } from './days.ts';
import type { Category, Item, Journey, SubCategory } from './journey.ts';
import { itemsOf } from './journey-queries.ts';
import { orderAfter, placeAt } from './order.ts';
import type { Edit, EditOf } from './records.ts';
import { cleanText, textRules } from './text.ts';

type Identified = Pick<Item, 'id'>;

const ofItem = ({ id }: Identified, set: EditOf<'item'>['set']): Edit[] => [
  { type: 'item', id, set },
];

const ofSubCategory = ({ id }: Identified, set: EditOf<'subCategory'>['set']): Edit[] => [
  { type: 'subCategory', id, set },
];

export function tickItem(item: Identified, now: Date): Edit[] {
  return ofItem(item, { done: true, doneAt: now.toISOString(), noneOwned: false });
}

export function untickItem(item: Identified): Edit[] {
  return ofItem(item, { done: false, doneAt: null, noneOwned: false });
}

/** "I don't have any." */
export function markNoneOwned(item: Identified, now: Date): Edit[] {
  return ofItem(item, { done: true, doneAt: now.toISOString(), noneOwned: true });
}

export function markAllDone(category: Category, now: Date): Edit[] {
  return itemsOf(category).flatMap((item) => (item.done ? [] : tickItem(item, now)));
}

export function addItem(subCategory: SubCategory, id: string, title: string): Edit[] {
  return ofItem(
    { id },
    {
      subCategoryId: subCategory.id,
      title: cleanText(textRules.itemTitle, title),
      order: orderAfter(subCategory.items),
    },
  );
}

export function renameItem(item: Identified, title: string): Edit[] {
  return ofItem(item, { title: cleanText(textRules.itemTitle, title) });
}

export function deleteItem(item: Identified): Edit[] {
  return ofItem(item, { deleted: true });
}

export function writeNotes(item: Identified, notes: string): Edit[] {
  return ofItem(item, { notes });
}

/** Where what was kept now lives. Blank forgets it. */
export function setHome(item: Identified, home: string): Edit[] {
  return ofItem(item, { home: cleanText(textRules.home, home) });
}

/** Null leaves it to the owner. */
export function assignItem(item: Identified, assigneeId: string | null): Edit[] {
  return ofItem(item, { assigneeId });
}

export function setReminder(item: Identified, reminderOn: boolean): Edit[] {
  return ofItem(item, { reminderOn });
}

/** Null goes back to the suggested date. */
export function setItemDueDate(item: Identified, dueDate: Day | null): Edit[] {
  return ofItem(item, { dueDate });
}

/** Puts an item at `index` of a sub-category, its own or another. */
export function moveItem(item: Item, target: SubCategory, index: number): Edit[] {
  return placeAt(target.items, item.id, index).flatMap(({ id, order }) =>
    id === item.id && target.id !== item.subCategoryId
      ? ofItem({ id }, { order, subCategoryId: target.id })
      : ofItem({ id }, { order }),
  );
}

export function deletePhoto({ id }: Identified): Edit[] {
  return [{ type: 'photo', id, set: { deleted: true } }];
}

export function addSubCategory(category: Category, id: string, name: string): Edit[] {
  return ofSubCategory(
    { id },
    {
      categoryId: category.id,
      name: cleanText(textRules.subCategoryName, name),
      order: orderAfter(category.subCategories),
    },
  );
}

export function renameSubCategory(subCategory: Identified, name: string): Edit[] {
  return ofSubCategory(subCategory, { name: cleanText(textRules.subCategoryName, name) });
}

/** Each item is deleted by name, so that the list can stay for any that this device has not seen. */
export function deleteSubCategory(list: Identified & { items: readonly Identified[] }): Edit[] {
  return [...list.items.flatMap(deleteItem), ...ofSubCategory(list, { deleted: true })];
}

export function moveSubCategory(subCategory: Identified, within: Category, index: number): Edit[] {
  return placeAt(within.subCategories, subCategory.id, index).flatMap(({ id, order }) =>
    ofSubCategory({ id }, { order }),
  );
}

/** Null goes back to the suggested date. */
export function setCategoryDueDate({ id }: Identified, dueDate: Day | null): Edit[] {
  return [{ type: 'category', id, set: { dueDate } }];
}

export function setStartDate({ id }: Pick<Journey, 'id'>, startDate: Day): Edit[] {
  return [{ type: 'plan', id, set: { startDate } }];
}
