import type { Farewell } from '../journey.ts';
import type { JourneyRecord, RecordOf } from '../records.ts';
import { withKnownValues } from './known-values.ts';

/** The records that are not deleted, with the children listed under their parents' ids. */
export interface Tree {
  plan?: RecordOf<'plan'>;
  readonly categories: RecordOf<'category'>[];
  readonly subCategories: Map<string, RecordOf<'subCategory'>[]>;
  readonly items: Map<string, RecordOf<'item'>[]>;
  readonly photos: Map<string, RecordOf<'photo'>[]>;
  /** Those of all other types. */
  readonly listed: JourneyRecord[];
  readonly farewells: RecordOf<'farewell'>[];
  readonly farewellPhotos: Map<string, Farewell['photo']>;
}

function append<T>(lists: Map<string, T[]>, key: string, value: T): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

export function viewPlain<Fields extends { deleted: boolean }>({
  id,
  fields: { deleted: _, ...fields },
}: {
  id: string;
  fields: Fields;
}): Omit<Fields, 'deleted'> & { id: string } {
  return { id, ...fields };
}

export const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

export function treeOf(records: Iterable<JourneyRecord>): Tree {
  const tree: Tree = {
    categories: [],
    subCategories: new Map(),
    items: new Map(),
    photos: new Map(),
    listed: [],
    farewells: [],
    farewellPhotos: new Map(),
  };
  for (const stored of records) {
    const record = withKnownValues(stored);
    if (!record) continue;
    if (record.type === 'plan') tree.plan = record;
    else if (record.type === 'category') tree.categories.push(record);
    else if (record.fields.deleted) continue;
    else if (record.type === 'item') append(tree.items, record.fields.subCategoryId, record);
    else if (record.type === 'photo') append(tree.photos, record.fields.itemId, record);
    else if (record.type === 'farewell') tree.farewells.push(record);
    else if (record.type === 'farewellPhoto')
      tree.farewellPhotos.set(record.fields.farewellId, viewPlain(record));
    else if (record.type === 'subCategory')
      append(tree.subCategories, record.fields.categoryId, record);
    else tree.listed.push(record);
  }
  return tree;
}
