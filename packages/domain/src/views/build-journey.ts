import { categoryNumber } from '../categories.ts';
import type { Day } from '../days.ts';
import type { Category, Farewell, Journey, SubCategory } from '../journey.ts';
import { compareOrder } from '../order.ts';
import { addedFields, isRenamed, type JourneyRecord, type RecordOf } from '../records.ts';
import { dueDatesOf, type DueDates } from './due-dates.ts';
import { viewItem } from './item-view.ts';
import { viewLists } from './lists.ts';
import { categoryProgress, countItemsIn, overallProgress } from './progress.ts';
import { sortedItems } from './sorted-items.ts';
import { byId, treeOf, type Tree } from './tree.ts';

function viewSubCategory(
  record: RecordOf<'subCategory'>,
  tree: Tree,
  datesIn: (list: readonly RecordOf<'item'>[]) => (item: RecordOf<'item'>) => Day,
): SubCategory {
  const { id, fields } = record;
  const items = sortedItems(record, tree.items.get(id) ?? []);
  const dueDateOf = datesIn(items);
  return {
    id,
    categoryId: fields.categoryId,
    name: fields.name,
    templateKey: fields.templateKey,
    isCustom: fields.templateKey === null,
    renamed: isRenamed(record),
    order: fields.order,
    items: items.map((item) => viewItem(item, dueDateOf(item), tree.photos.get(item.id))),
  };
}

function viewCategory(record: RecordOf<'category'>, tree: Tree, dates: DueDates): Category {
  const { id, fields } = record;
  const dueDate = dates.ofCategory(record);
  const subCategories = (tree.subCategories.get(id) ?? [])
    .map((subCategory) =>
      viewSubCategory(subCategory, tree, (list) => dates.ofItemsIn(record, list)),
    )
    .sort(compareOrder);
  return {
    id,
    kind: fields.kind,
    order: categoryNumber(fields.kind),
    ...categoryProgress(countItemsIn(subCategories), fields.unlocked),
    dueDate,
    dueDateEdited: fields.dueDate !== null,
    completedAt: fields.completedAt,
    subCategories,
  };
}

function viewFarewells({ farewells, farewellPhotos }: Tree): Farewell[] {
  return farewells
    .map(({ id, fields: { line, madeAt } }) => ({
      id,
      line,
      madeAt,
      photo: farewellPhotos.get(id) ?? null,
    }))
    .sort((a, b) => Date.parse(b.madeAt) - Date.parse(a.madeAt) || byId(a, b));
}

/** Derives all that people see from a journey's records. Null while they hold no plan yet. */
export function buildJourney(records: Iterable<JourneyRecord>): Journey | null {
  const tree = treeOf(records);
  if (!tree.plan) return null;
  const dates = dueDatesOf(tree.plan);
  const categories = tree.categories
    .map((category) => viewCategory(category, tree, dates))
    .sort((a, b) => a.order - b.order);
  return {
    id: tree.plan.id,
    ...addedFields.plan,
    ...tree.plan.fields,
    ...overallProgress(categories),
    categories,
    ...viewLists(tree.listed, tree.plan.id, categories),
    farewells: viewFarewells(tree),
  };
}
