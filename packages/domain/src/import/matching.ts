import type { CategoryKind } from '../categories.ts';
import type { Item, Journey, SubCategory } from '../journey.ts';
import { hasStem, itemStem, stemOf } from './ids.ts';
import type { Entry } from './list.ts';
import { sameness } from './words.ts';

/** What default entries are called in the user's language. A list may use that or the stored text. */
export interface Wording {
  readonly itemTitle: (item: Item) => string;
  readonly subCategoryName: (subCategory: SubCategory) => string;
}

/** An item of the journey, and where it is. */
export interface Match {
  readonly item: Item;
  readonly kind: CategoryKind;
  readonly list: SubCategory;
}

/** An entry that names no category is looked for in all of them, and first in `kind`. */
interface Matcher {
  readonly subCategory: (kind: CategoryKind, name: string) => SubCategory | undefined;
  /** The item that an earlier import made of an entry, though it was renamed or moved since. */
  readonly imported: (entry: Entry, kind: CategoryKind, stem: string) => Match | undefined;
  /** The items of the entry's title, within its sub-category if it names one. */
  readonly namesakes: (entry: Entry, kind: CategoryKind) => readonly Match[];
}

const keyOf = (within: string, text: string): string => `${sameness(within)}\n${sameness(text)}`;

export function matcherFor(journey: Journey, wording: Wording): Matcher {
  const subCategories = new Map<string, SubCategory>();
  const stems = new Map<string, Match>();
  const titles = new Map<string, Set<Match>>();
  for (const { kind, subCategories: lists } of journey.categories) {
    for (const list of lists) {
      const names = [...new Set([list.name, wording.subCategoryName(list)])];
      for (const name of names) {
        if (!subCategories.has(keyOf(kind, name))) subCategories.set(keyOf(kind, name), list);
      }
      for (const item of list.items) {
        const match = { item, kind, list };
        if (hasStem(item.id)) stems.set(stemOf(item.id), match);
        const keys = [...new Set([item.title, wording.itemTitle(item)])].flatMap((title) =>
          ['', ...names].map((within) => keyOf(within, title)),
        );
        for (const key of keys) titles.set(key, (titles.get(key) ?? new Set<Match>()).add(match));
      }
    }
  }
  // A stem takes a while to compute, so it is tried only for categories that hold an import.
  const importedInto = [...new Set([...stems.values()].map(({ kind }) => kind))];

  return {
    subCategory: (kind, name) => subCategories.get(keyOf(kind, name)),
    imported(entry, kind, stem) {
      const others = entry.kind ? [] : importedInto.filter((other) => other !== kind);
      return (
        stems.get(stem) ??
        others.map((other) => stems.get(itemStem(journey.id, other, entry))).find(Boolean)
      );
    },
    namesakes(entry, kind) {
      const all = [...(titles.get(keyOf(entry.subCategory, entry.title)) ?? [])];
      const near = all.filter((match) => match.kind === kind);
      return entry.kind ? near : [...near, ...all];
    },
  };
}
