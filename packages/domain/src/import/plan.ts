import { generateKeyBetween } from 'fractional-indexing';
import type { CategoryKind } from '../categories.ts';
import type { Journey, SubCategory } from '../journey.ts';
import { roomForItems, roomForSubCategories } from '../journey-queries.ts';
import { orderAfter } from '../order.ts';
import type { Edit, JourneyRecord } from '../records.ts';
import { missingFrom, newItemFields } from './fields.ts';
import { idFrom, itemStem, stemFor } from './ids.ts';
import type { Entry } from './list.ts';
import { matcherFor, type Match, type Wording } from './matching.ts';
import { sameness } from './words.ts';

export interface ImportOptions extends Wording {
  /** Where the entries go that name no category, and no sub-category. */
  readonly kind: CategoryKind;
  readonly subCategory: string;
  readonly now: Date;
  readonly isErased: (id: string) => boolean;
  /** All of the journey's, since an entry can bring back an item that was deleted. */
  readonly records: () => readonly JourneyRecord[];
}

/** The new items of one sub-category. */
export interface Planned {
  readonly kind: CategoryKind;
  readonly name: string;
  readonly existing: SubCategory | undefined;
  readonly items: { readonly id: string; readonly entry: Entry }[];
}

/** An entry that the journey has already, or without a match one that repeats an earlier entry. */
export interface Known {
  readonly entry: Entry;
  readonly match: Match | undefined;
}

export interface ImportPlan {
  readonly groups: readonly Planned[];
  readonly newCount: number;
  readonly known: readonly Known[];
  readonly additions: readonly Edit[];
  /** Ticks, notes and homes for items that are already there, one edit for each. */
  readonly fillings: readonly Edit[];
  /** The limit that the additions would pass, and how many still fit under it. */
  readonly overflow: { readonly of: 'items' | 'subCategories'; readonly room: number } | null;
}

function sortOut(journey: Journey, entries: readonly Entry[], options: ImportOptions) {
  const find = matcherFor(journey, options);
  const groups = new Map<string, Planned>();
  const known: Known[] = [];
  const fillings: Edit[] = [];
  const seen = new Set<string>();
  for (const entry of entries) {
    const kind = entry.kind ?? options.kind;
    const stem = itemStem(journey.id, kind, entry);
    if (seen.has(stem)) {
      known.push({ entry, match: undefined });
      continue;
    }
    seen.add(stem);

    const match =
      find.imported(entry, kind, stem) ??
      find.namesakes(entry, kind).find(({ item }) => !seen.has(item.id));
    if (match) {
      const { item } = match;
      seen.add(item.id);
      known.push({ entry, match });
      const set = missingFrom(item, entry, options.now);
      if (Object.keys(set).length > 0) fillings.push({ type: 'item', id: item.id, set });
    } else {
      const name = entry.subCategory || options.subCategory;
      const existing = find.subCategory(kind, name);
      const key = existing?.id ?? `${kind} ${sameness(name)}`;
      const group = groups.get(key) ?? { kind, name, existing, items: [] };
      group.items.push({ id: idFrom(stem, options.isErased), entry });
      groups.set(key, group);
    }
  }
  return { groups: [...groups.values()], known, fillings };
}

function additionsOf(
  journey: Journey,
  groups: readonly Planned[],
  { now, isErased, records }: ImportOptions,
): Edit[] {
  const edits: Edit[] = [];
  const stored = new Map(records().map((record) => [record.id, record]));
  for (const { id: categoryId, kind, subCategories } of journey.categories) {
    let listOrder = orderAfter(subCategories);
    for (const { name, existing, items } of groups.filter((group) => group.kind === kind)) {
      // By its items and not its name, or a deleted namesake would come back with all it held.
      const subCategoryId = existing?.id ?? idFrom(stemFor(items.map(({ id }) => id)), isErased);
      if (!existing) {
        const set = { categoryId, name, order: listOrder, deleted: false };
        edits.push({ type: 'subCategory', id: subCategoryId, set });
        listOrder = generateKeyBetween(listOrder, null);
      }
      let order = orderAfter(existing?.items ?? []);
      for (const { id, entry } of items) {
        edits.push({
          type: 'item',
          id,
          set: { subCategoryId, order, ...newItemFields(entry, stored.get(id), now) },
        });
        order = generateKeyBetween(order, null);
      }
    }
  }
  return edits;
}

function overflowOf(journey: Journey, items: number, lists: number): ImportPlan['overflow'] {
  const room = roomForItems(journey);
  if (items > room) return { of: 'items', room };
  const listRoom = roomForSubCategories(journey);
  return lists > listRoom ? { of: 'subCategories', room: listRoom } : null;
}

/** What importing would do, for the preview, and the edits that do it. */
export function planImport(
  journey: Journey,
  entries: readonly Entry[],
  options: ImportOptions,
): ImportPlan {
  const { groups, known, fillings } = sortOut(journey, entries, options);
  const newCount = groups.reduce((sum, { items }) => sum + items.length, 0);
  const overflow = overflowOf(journey, newCount, groups.filter(({ existing }) => !existing).length);
  const additions = overflow ? [] : additionsOf(journey, groups, options);
  return { groups, newCount, known, additions, fillings, overflow };
}
