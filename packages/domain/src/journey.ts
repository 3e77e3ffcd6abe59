import { CATEGORY_KINDS, categoryNumber, percentDone, suggestedDueDate } from './categories.ts';
import type { Day } from './days.ts';
import { compareOrder, sortRows } from './order.ts';
import type { JourneyRecord, RecordOf } from './records.ts';
import type {
  categoryView,
  itemView,
  journeyView,
  photoView,
  subCategoryView,
} from './schemas/journey.ts';

export type Journey = typeof journeyView.infer;
export type Category = typeof categoryView.infer;
export type SubCategory = typeof subCategoryView.infer;
export type Item = typeof itemView.infer;
export type Photo = typeof photoView.infer;
export type CategoryStatus = Category['status'];

/** The records that are not deleted, with the children listed under their parents' ids. */
interface Tree {
  plan?: RecordOf<'plan'>;
  readonly categories: RecordOf<'category'>[];
  readonly subCategories: Map<string, RecordOf<'subCategory'>[]>;
  readonly items: Map<string, RecordOf<'item'>[]>;
  readonly photos: Map<string, RecordOf<'photo'>[]>;
}

function append<T>(lists: Map<string, T[]>, key: string, value: T): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function growTree(records: Iterable<JourneyRecord>): Tree {
  const tree: Tree = {
    categories: [],
    subCategories: new Map(),
    items: new Map(),
    photos: new Map(),
  };
  for (const record of records) {
    if (record.type === 'plan') tree.plan = record;
    else if (record.type === 'category') tree.categories.push(record);
    else if (record.fields.deleted) continue;
    else if (record.type === 'item') append(tree.items, record.fields.subCategoryId, record);
    else if (record.type === 'photo') append(tree.photos, record.fields.itemId, record);
    else append(tree.subCategories, record.fields.categoryId, record);
  }
  return tree;
}

const isoTime = (epochMs: number | undefined): string | null =>
  epochMs === undefined ? null : new Date(epochMs).toISOString();

function viewPhotos(records: readonly RecordOf<'photo'>[]): Photo[] {
  return records
    .map(({ id, fields: { deleted: _, ...fields } }) => ({ id, ...fields }))
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt) || (a.id < b.id ? -1 : 1));
}

// A photo's entry never changes, so its id stands for all of it.
const showsPhotos = ({ photos }: Item, records: readonly RecordOf<'photo'>[]): boolean =>
  photos.length === records.length &&
  records.every(({ id }) => photos.some((photo) => photo.id === id));

// An unchanged record keeps its view, so a tick redraws one row and not thousands.
const itemViews = new WeakMap<RecordOf<'item'>, Item>();

function viewItem(record: RecordOf<'item'>, tree: Tree, categoryDue: Day): Item {
  const { id, fields, stamps } = record;
  const dueDate = fields.dueDate ?? fields.plannedDate ?? categoryDue;
  const known = itemViews.get(record);
  const photos = tree.photos.get(id) ?? [];
  if (known?.dueDate === dueDate && showsPhotos(known, photos)) return known;

  const times = Object.values(stamps);
  const item: Item = {
    id,
    subCategoryId: fields.subCategoryId,
    title: fields.title,
    templateKey: fields.templateKey,
    isCustom: fields.templateKey === null,
    renamed: 'title' in stamps,
    notes: fields.notes,
    done: fields.done,
    doneAt: fields.done ? (fields.doneAt ?? isoTime(stamps.done)) : null,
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

function viewSubCategory(record: RecordOf<'subCategory'>, tree: Tree, due: Day): SubCategory {
  const { id, fields, stamps } = record;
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
      (tree.items.get(id) ?? []).map((item) => viewItem(item, tree, due)),
    ),
  };
}

function viewCategory({ id, fields }: RecordOf<'category'>, tree: Tree, start: Day): Category {
  const dueDate = fields.dueDate ?? fields.plannedDate ?? suggestedDueDate(start, fields.kind);
  const subCategories = (tree.subCategories.get(id) ?? [])
    .map((subCategory) => viewSubCategory(subCategory, tree, dueDate))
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

/** Derives all that people see from a journey's records. Null while they hold no plan yet. */
export function buildJourney(records: Iterable<JourneyRecord>): Journey | null {
  const tree = growTree(records);
  if (!tree.plan) return null;
  const { startDate } = tree.plan.fields;
  const categories = tree.categories
    .map((category) => viewCategory(category, tree, startDate))
    .sort((a, b) => a.order - b.order);
  const completedCount = categories.filter(({ status }) => status === 'completed').length;
  return {
    id: tree.plan.id,
    startDate,
    completedCount,
    overallPercent: percentDone(completedCount, CATEGORY_KINDS.length),
    categories,
  };
}
