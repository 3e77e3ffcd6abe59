import type { Category, Item, Journey, SubCategory } from '../journey.ts';
import { findCategory, itemsOf, subCategoriesOf } from '../journey-queries.ts';
import type { Edit, EditOf } from '../records.ts';
import { lostText, type LostText } from './lost-texts.ts';

export interface CarryOver {
  readonly edits: Edit[];
  /** The id that each of the earlier items has in the present journey. */
  readonly itemIds: ReadonlyMap<string, string>;
  /** To be offered back to the user, like any text that was overwritten. */
  readonly lostTexts: LostText[];
}

type Listed = Pick<Item, 'id' | 'templateKey'>;

interface Pairing<Entry> {
  /** An earlier entry's counterpart, if it has one that no other has taken. */
  readonly take: (was: Listed) => Entry | undefined;
  readonly left: ReadonlySet<Entry>;
}

/** What was carried over keeps its id. Default entries have other ids in each journey. */
function pairingWith<Entry extends Listed>(entries: Entry[], earlier: Listed[]): Pairing<Entry> {
  const left = new Set(entries);
  const earlierIds = new Set(earlier.map(({ id }) => id));
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const defaults = entries.filter(({ id, templateKey }) => templateKey && !earlierIds.has(id));
  const byKey = new Map(defaults.map((entry) => [entry.templateKey, entry]));
  function take({ id, templateKey }: Listed): Entry | undefined {
    const entry = byId.get(id) ?? byKey.get(templateKey);
    return entry && left.delete(entry) ? entry : undefined;
  }
  return { take, left };
}

const allItemsOf = ({ categories }: Journey): Item[] => categories.flatMap(itemsOf);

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
  const { title, notes, order, done, doneAt, noneOwned, dueDate, home, templateKey } = was;
  return {
    ...((!now || (was.renamed && !now.renamed)) && { title }),
    ...(!now?.updatedAt && now?.subCategoryId !== subCategoryId && { subCategoryId }),
    ...(!now?.updatedAt && now?.order !== order && { order }),
    ...(done && !now?.done && { done, doneAt, noneOwned }),
    ...(!(now?.notes ?? '').includes(notes) && { notes }),
    ...(!now && !was.renamed && templateKey !== null && { templateKey }),
    ...(home !== '' && !now?.home && { home }),
    ...(was.dueDateEdited && !now?.dueDateEdited && { dueDate }),
    ...(!was.reminderOn && now?.reminderOn !== false && { reminderOn: false }),
  };
}

const hasTypedName = ({ isCustom, renamed }: Item | SubCategory): boolean => isCustom || renamed;

const isUnused = ({ updatedAt, photos }: Item): boolean => !updatedAt && photos.length === 0;

/** What is left over was deleted in the earlier journey, unless someone has used it since. */
function deletions(items: Iterable<Item>, lists: Iterable<SubCategory>): Edit[] {
  const set = { deleted: true };
  return [
    ...[...items].filter(isUnused).map(({ id }): Edit => ({ type: 'item', id, set })),
    ...[...lists]
      .filter((list) => !list.isCustom && !list.renamed && list.items.every(isUnused))
      .map(({ id }): Edit => ({ type: 'subCategory', id, set })),
  ];
}

export function carryChecklist(earlier: Journey, present: Journey): CarryOver {
  const lists = pairingWith(subCategoriesOf(present), subCategoriesOf(earlier));
  const items = pairingWith(allItemsOf(present), allItemsOf(earlier));
  const itemIds = new Map<string, string>();
  const edits: Edit[] = [];
  const lostTexts: LostText[] = [];

  for (const category of earlier.categories) {
    const home = findCategory(present, category.kind);
    if (!home) continue;
    edits.push({ type: 'category', id: home.id, set: categoryChanges(category, home) });
    for (const subCategory of category.subCategories) {
      const list = lists.take(subCategory);
      const listId = list?.id ?? subCategory.id;
      const set = subCategoryChanges(subCategory, list, home.id);
      // Another device may be making the same record. With a base, sync offers the loser's text back.
      const listEdit: Edit = {
        type: 'subCategory',
        id: listId,
        set,
        ...(!list && { base: { name: '' } }),
      };
      edits.push(listEdit);
      if (hasTypedName(subCategory))
        lostTexts.push(...lostText(listEdit, 'name', subCategory, list));
      for (const was of subCategory.items) {
        const now = items.take(was);
        const id = now?.id ?? was.id;
        itemIds.set(was.id, id);
        // The earlier note never saw the present one, so the replica merges the two.
        const base = { notes: '', ...(!now && { title: '', home: '' }) };
        const edit: Edit = { type: 'item', id, set: itemChanges(was, now, listId), base };
        edits.push(edit);
        lostTexts.push(...lostText(edit, 'home', was, now));
        if (hasTypedName(was)) lostTexts.push(...lostText(edit, 'title', was, now));
      }
    }
  }
  return { edits: [...edits, ...deletions(items.left, lists.left)], itemIds, lostTexts };
}
