import { compareOrder } from '../order.ts';
import type { RecordOf } from '../records.ts';

type ItemRecord = RecordOf<'item'>;

interface Sort {
  readonly given: readonly ItemRecord[];
  readonly places: readonly number[];
  readonly sorted: readonly ItemRecord[];
}

const lastSorts = new WeakMap<RecordOf<'subCategory'>, Sort>();

const isUnmoved = (item: ItemRecord, was: ItemRecord | undefined): boolean =>
  item === was || (item.id === was?.id && item.fields.order === was.fields.order);

const placesOf = (items: readonly ItemRecord[]): number[] =>
  items
    .map(({ id, fields: { order } }, place) => ({ id, order, place }))
    .sort(compareOrder)
    .map(({ place }) => place);

/** A list's items in their order. Most edits move none, and then its last sort is used again. */
export function sortedItems(
  list: RecordOf<'subCategory'>,
  given: readonly ItemRecord[],
): readonly ItemRecord[] {
  const last = lastSorts.get(list);
  const known = last?.given.length === given.length ? last : undefined;
  if (known && given.every((item, nth) => item === known.given[nth])) return known.sorted;

  const unmoved = known && given.every((item, nth) => isUnmoved(item, known.given[nth]));
  const places = unmoved ? known.places : placesOf(given);
  const sorted = places.map((place) => given[place]).filter((item) => item !== undefined);
  lastSorts.set(list, { given, places, sorted });
  return sorted;
}
