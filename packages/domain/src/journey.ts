import { CATEGORY_KINDS, categoryNumber, percentDone } from './categories.ts';
import type { Day } from './days.ts';
import { dueDatesOf, type DueDates } from './due-dates.ts';
import { compareOrder, sortRows } from './order.ts';
import { addedFields, type JourneyRecord, type RecordOf } from './records.ts';
import type {
  bagView,
  categoryView,
  checkUpView,
  farewellView,
  itemView,
  journeyView,
  photoView,
  sittingView,
  subCategoryView,
} from './schemas/journey.ts';

export type Journey = typeof journeyView.infer;
export type Category = typeof categoryView.infer;
export type SubCategory = typeof subCategoryView.infer;
export type Item = typeof itemView.infer;
export type Photo = typeof photoView.infer;
export type Sitting = typeof sittingView.infer;
export type Bag = typeof bagView.infer;
export type CheckUp = typeof checkUpView.infer;
export type Farewell = typeof farewellView.infer;
export type CategoryStatus = Category['status'];

/** The records that are not deleted, with the children listed under their parents' ids. */
interface Tree {
  plan?: RecordOf<'plan'>;
  readonly categories: RecordOf<'category'>[];
  readonly subCategories: Map<string, RecordOf<'subCategory'>[]>;
  readonly items: Map<string, RecordOf<'item'>[]>;
  readonly photos: Map<string, RecordOf<'photo'>[]>;
  readonly sittings: Sitting[];
  readonly bags: Bag[];
  readonly checkUps: CheckUp[];
  readonly farewells: RecordOf<'farewell'>[];
  readonly farewellPhotos: Map<string, Farewell['photo']>;
}

function append<T>(lists: Map<string, T[]>, key: string, value: T): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function viewPlain<Fields extends { deleted: boolean }>({
  id,
  fields: { deleted: _, ...fields },
}: {
  id: string;
  fields: Fields;
}): Omit<Fields, 'deleted'> & { id: string } {
  return { id, ...fields };
}

function viewBag(record: RecordOf<'bag'>): Bag {
  const { planId: _, ...bag } = viewPlain(record);
  return bag;
}

const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

function growTree(records: Iterable<JourneyRecord>): Tree {
  const tree: Tree = {
    categories: [],
    subCategories: new Map(),
    items: new Map(),
    photos: new Map(),
    sittings: [],
    bags: [],
    checkUps: [],
    farewells: [],
    farewellPhotos: new Map(),
  };
  for (const record of records) {
    if (record.type === 'plan') tree.plan = record;
    else if (record.type === 'category') tree.categories.push(record);
    else if (record.fields.deleted) continue;
    else if (record.type === 'item') append(tree.items, record.fields.subCategoryId, record);
    else if (record.type === 'photo') append(tree.photos, record.fields.itemId, record);
    else if (record.type === 'sitting') tree.sittings.push(viewPlain(record));
    else if (record.type === 'bag') tree.bags.push(viewBag(record));
    else if (record.type === 'checkUp') tree.checkUps.push(viewPlain(record));
    else if (record.type === 'farewell') tree.farewells.push(record);
    else if (record.type === 'farewellPhoto')
      tree.farewellPhotos.set(record.fields.farewellId, viewPlain(record));
    else append(tree.subCategories, record.fields.categoryId, record);
  }
  return tree;
}

const isoTime = (epochMs: number | undefined): string | null =>
  epochMs === undefined ? null : new Date(epochMs).toISOString();

function viewPhotos(records: readonly RecordOf<'photo'>[]): Photo[] {
  return records
    .map(viewPlain)
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt) || byId(a, b));
}

// A photo's entry never changes, so its id stands for all of it.
const showsPhotos = ({ photos }: Item, records: readonly RecordOf<'photo'>[]): boolean =>
  photos.length === records.length &&
  records.every(({ id }) => photos.some((photo) => photo.id === id));

// An unchanged record keeps its view, so a tick redraws one row and not thousands.
const itemViews = new WeakMap<RecordOf<'item'>, Item>();

function viewItem(record: RecordOf<'item'>, tree: Tree, dueDate: Day): Item {
  const { id, fields, stamps } = record;
  const known = itemViews.get(record);
  const photos = tree.photos.get(id) ?? [];
  if (known && showsPhotos(known, photos)) {
    if (known.dueDate === dueDate) return known;
    // A re-plan changes this one field of thousands of items.
    const moved = { ...known, dueDate };
    itemViews.set(record, moved);
    return moved;
  }

  const times = Object.values(stamps);
  const item: Item = {
    id,
    subCategoryId: fields.subCategoryId,
    title: fields.title,
    templateKey: fields.templateKey,
    isCustom: fields.templateKey === null,
    // A piece that a device added got its title and its key in one change.
    renamed: (stamps.title ?? -1) > (stamps.templateKey ?? -1),
    notes: fields.notes,
    home: fields.home ?? addedFields.item.home,
    done: fields.done,
    doneAt: fields.done ? (fields.doneAt ?? isoTime(stamps.done)) : null,
    doneBy: fields.done && stamps.doneBy === stamps.done ? (fields.doneBy ?? null) : null,
    assigneeId: fields.assigneeId ?? null,
    noneOwned: fields.done && fields.noneOwned,
    dueDate,
    dueDateEdited: fields.dueDate !== null,
    reminderOn: fields.reminderOn,
    order: fields.order,
    updatedAt: times.length > 0 ? isoTime(Math.max(...times)) : null,
    photos: viewPhotos(photos),
  };
  itemViews.set(record, item);
  return item;
}

function viewSubCategory(
  record: RecordOf<'subCategory'>,
  tree: Tree,
  datesIn: (list: readonly RecordOf<'item'>[]) => (item: RecordOf<'item'>) => Day,
): SubCategory {
  const { id, fields, stamps } = record;
  const items = tree.items.get(id) ?? [];
  const dueDateOf = datesIn(items);
  return {
    id,
    categoryId: fields.categoryId,
    name: fields.name,
    templateKey: fields.templateKey,
    isCustom: fields.templateKey === null,
    renamed: 'name' in stamps,
    order: fields.order,
    items: sortRows(
      record,
      items.map((item) => viewItem(item, tree, dueDateOf(item))),
    ),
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
  let itemCount = 0;
  let doneCount = 0;
  for (const { items } of subCategories) {
    itemCount += items.length;
    for (const item of items) if (item.done) doneCount += 1;
  }
  const percent = percentDone(doneCount, itemCount);
  const unlockedStatus = percent === 100 ? 'completed' : 'active';
  return {
    id,
    kind: fields.kind,
    order: categoryNumber(fields.kind),
    status: fields.unlocked ? unlockedStatus : 'locked',
    percent,
    doneCount,
    itemCount,
    dueDate,
    dueDateEdited: fields.dueDate !== null,
    completedAt: fields.completedAt,
    subCategories,
  };
}

function standingSittings({ sittings }: Tree, categories: readonly Category[]): Sitting[] {
  if (sittings.length === 0) return sittings;
  const lists = categories.flatMap(({ subCategories }) => subCategories);
  const standing = new Set(lists.flatMap(({ items }) => items).map(({ id }) => id));
  return sittings.filter(({ itemId }) => standing.has(itemId)).sort(byId);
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
  const tree = growTree(records);
  if (!tree.plan) return null;
  const dates = dueDatesOf(tree.plan);
  const categories = tree.categories
    .map((category) => viewCategory(category, tree, dates))
    .sort((a, b) => a.order - b.order);
  const completedCount = categories.filter(({ status }) => status === 'completed').length;
  return {
    id: tree.plan.id,
    ...addedFields.plan,
    ...tree.plan.fields,
    completedCount,
    overallPercent: percentDone(completedCount, CATEGORY_KINDS.length),
    categories,
    sittings: standingSittings(tree, categories),
    bags: tree.bags.sort(byId),
    checkUps: tree.checkUps.sort(byId),
    farewells: viewFarewells(tree),
  };
}
