import type { CategoryKind } from '../categories.ts';
import type { Item, Journey, SubCategory } from '../journey.ts';
import { stemOf } from './ids.ts';
import { sameness } from './words.ts';

/** What default entries are called in the user's language. A list may use that or the stored text. */
export interface Wording {
  readonly itemTitle: (item: Item) => string;
  readonly subCategoryName: (subCategory: SubCategory) => string;
}

export interface Matcher {
  readonly subCategory: (kind: CategoryKind, name: string) => SubCategory | undefined;
  /** The item that an earlier import made of an entry, though it was renamed or moved since. */
  readonly imported: (stem: string) => Item | undefined;
  /** The items of this title in a sub-category, or in a whole category. */
  readonly titled: (within: string, title: string) => readonly Item[];
}

const keyOf = (within: string, text: string): string => `${within} ${sameness(text)}`;

export function matcherFor({ categories }: Journey, wording: Wording): Matcher {
  const subCategories = new Map<string, SubCategory>();
  const stems = new Map<string, Item>();
  const titles = new Map<string, Item[]>();
  for (const { kind, subCategories: lists } of categories) {
    for (const list of lists) {
      for (const name of [list.name, wording.subCategoryName(list)]) {
        if (!subCategories.has(keyOf(kind, name))) subCategories.set(keyOf(kind, name), list);
      }
      for (const item of list.items) {
        stems.set(stemOf(item.id), item);
        const keys = [item.title, wording.itemTitle(item)].flatMap((title) => [
          keyOf(kind, title),
          keyOf(list.id, title),
        ]);
        for (const key of new Set(keys)) titles.set(key, [...(titles.get(key) ?? []), item]);
      }
    }
  }
  return {
    subCategory: (kind, name) => subCategories.get(keyOf(kind, name)),
    imported: (stem) => stems.get(stem),
    titled: (within, title) => titles.get(keyOf(within, title)) ?? [],
  };
}
