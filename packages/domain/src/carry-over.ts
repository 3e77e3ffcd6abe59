import { addFarewell, findFarewell } from './farewells.ts';
import type { Category, Item, Journey, SubCategory } from './journey.ts';
import { findCategory, itemsOf } from './journey-queries.ts';
import type { Edit, EditOf } from './records.ts';

export interface CarryOver {
  readonly edits: Edit[];
  /** The id that each of the earlier items has in the present journey. */
  readonly itemIds: ReadonlyMap<string, string>;
}

type Listed = Pick<Item, 'id' | 'templateKey'>;

/** Default entries have other ids in each journey. The user's own keep theirs. */
const identity = ({ id, templateKey }: Listed): string => templateKey ?? id;

const byIdentity = <Entry extends Listed>(entries: Entry[]): Map<string, Entry> =>
  new Map(entries.map((entry) => [identity(entry), entry]));

const subCategoriesOf = ({ categories }: Journey): SubCategory[] =>
  categories.flatMap(({ subCategories }) => subCategories);

function categoryChanges(was: Category, now: Category): EditOf<'category'>['set'] {
  return {
    ...(was.status !== 'locked' && now.status === 'locked' && { unlocked: true }),
    ...(was.completedAt && !now.completedAt && { completedAt: was.completedAt }),
    ...(was.dueDateEdited && !now.dueDateEdited && { dueDate: was.dueDate }),
  };
}

function subCategoryChanges(
  was: SubCategory,
  now: SubCategory | undefined,
  categoryId: string,
): EditOf<'subCategory'>['set'] {
  if (!now) return { categoryId, name: was.name, order: was.order };
  return {
    ...(was.renamed && !now.renamed && { name: was.name }),
    ...(was.order !== now.order && { order: was.order }),
  };
}

function itemChanges(
  was: Item,
  now: Item | undefined,
  subCategoryId: string,
): EditOf<'item'>['set'] {
  const { title, order, done, doneAt, noneOwned, dueDate, home, templateKey } = was;
  const notes = now?.notes ?? '';
  return {
    ...((!now || (was.renamed && !now.renamed)) && { title }),
    ...(!now?.updatedAt && now?.subCategoryId !== subCategoryId && { subCategoryId }),
    ...(!now?.updatedAt && now?.order !== order && { order }),
    ...(done && !now?.done && { done, doneAt, noneOwned }),
    ...(!notes.includes(was.notes) && { notes: notes ? `${notes}\n\n${was.notes}` : was.notes }),
    ...(!now && !was.renamed && templateKey !== null && { templateKey }),
    ...(home !== '' && !now?.home && { home }),
    ...(was.dueDateEdited && !now?.dueDateEdited && { dueDate }),
    ...(!was.reminderOn && now?.reminderOn !== false && { reminderOn: false }),
  };
}

/** A plan that was made for the new journey stands. */
function planChanges(
  { pace, finishDate, weekdays, pause, schedule }: Journey,
  present: Journey,
  itemIds: ReadonlyMap<string, string>,
): EditOf<'plan'>['set'] {
  if (!schedule || present.schedule) return {};
  const days = schedule.days.map(({ day, itemIds: ids }) => ({
    day,
    itemIds: ids.flatMap((id) => itemIds.get(id) ?? []),
  }));
  return { pace, finishDate, weekdays, pause, schedule: { ...schedule, days } };
}

function choiceChanges(
  { komonoAnswers, checkUpsOn }: Journey,
  now: Journey,
): EditOf<'plan'>['set'] {
  return {
    ...(komonoAnswers && !now.komonoAnswers && { komonoAnswers }),
    ...(!checkUpsOn && now.checkUpsOn && { checkUpsOn }),
  };
}

function missingCheckUps(earlier: Journey, present: Journey): Edit[] {
  const there = new Set(present.checkUps.map(({ id }) => id));
  return earlier.checkUps.flatMap(({ id, ...checkUp }): Edit[] => {
    const was = earlier.categories.find((category) => category.id === checkUp.categoryId);
    const now = was && findCategory(present, was.kind);
    if (!now || there.has(id)) return [];
    return [{ type: 'checkUp', id, set: { ...checkUp, categoryId: now.id } }];
  });
}

function missingBags(earlier: Journey, present: Journey): Edit[] {
  const there = new Set(present.bags.map(({ id }) => id));
  return earlier.bags
    .filter(({ id }) => !there.has(id))
    .map(({ id, ...bag }) => ({ type: 'bag', id, set: { ...bag, planId: present.id } }));
}

function sittingEdits(
  earlier: Journey,
  present: Journey,
  itemIds: ReadonlyMap<string, string>,
): Edit[] {
  const carried = new Set(present.sittings.map(({ id }) => id));
  return earlier.sittings.flatMap(({ id, ...sitting }): Edit[] => {
    const itemId = itemIds.get(sitting.itemId);
    return itemId && !carried.has(id) ? [{ type: 'sitting', id, set: { ...sitting, itemId } }] : [];
  });
}

/**
 * The edits that bring the work of a journey that the server has lost into a new one. They undo
 * no tick or text of the new journey, so a second device can do the same later.
 */
export function carryOver(earlier: Journey, present: Journey): CarryOver {
  const lists = byIdentity(subCategoriesOf(present));
  const items = byIdentity(present.categories.flatMap(itemsOf));
  const itemIds = new Map<string, string>();
  const edits: Edit[] = [];

  for (const category of earlier.categories) {
    const home = findCategory(present, category.kind);
    if (!home) continue;
    edits.push({ type: 'category', id: home.id, set: categoryChanges(category, home) });
    for (const subCategory of category.subCategories) {
      const list = lists.get(identity(subCategory));
      const listId = list?.id ?? subCategory.id;
      lists.delete(identity(subCategory));
      const set = subCategoryChanges(subCategory, list, home.id);
      edits.push({ type: 'subCategory', id: listId, set });
      for (const was of subCategory.items) {
        const now = items.get(identity(was));
        const id = now?.id ?? was.id;
        items.delete(identity(was));
        itemIds.set(was.id, id);
        edits.push({ type: 'item', id, set: itemChanges(was, now, listId) });
      }
    }
  }

  edits.push({ type: 'plan', id: present.id, set: planChanges(earlier, present, itemIds) });
  edits.push({ type: 'plan', id: present.id, set: choiceChanges(earlier, present) });
  edits.push(...missingBags(earlier, present), ...missingCheckUps(earlier, present));
  for (const farewell of earlier.farewells) {
    if (!findFarewell(present, farewell.id)) edits.push(...addFarewell(present, farewell));
  }
  edits.push(...sittingEdits(earlier, present, itemIds));

  // What is left over was deleted in the earlier journey, unless someone has used it since.
  const isUnused = ({ updatedAt, photos }: Item): boolean => !updatedAt && photos.length === 0;
  for (const { id } of [...items.values()].filter(isUnused)) {
    edits.push({ type: 'item', id, set: { deleted: true } });
  }
  for (const { id, isCustom, renamed, items: its } of lists.values()) {
    if (isCustom || renamed || !its.every(isUnused)) continue;
    edits.push({ type: 'subCategory', id, set: { deleted: true } });
  }
  return { edits: edits.filter(({ set }) => Object.keys(set).length > 0), itemIds };
}
