import type { Item, Journey } from '../journey.ts';
import { itemsOf } from '../journey-queries.ts';
import { fold, searchWords } from './fold.ts';

export interface Home {
  readonly name: string;
  readonly folded: string;
  readonly itemCount: number;
}

/** The most used first. Spellings that a search cannot tell apart are one home. */
export function homesInUse(journey: Journey, apartFrom?: Pick<Item, 'id'>): Home[] {
  const homes = new Map<string, Home>();
  for (const { id, home } of journey.categories.flatMap(itemsOf)) {
    if (home === '' || id === apartFrom?.id) continue;
    const folded = fold(home);
    const known = homes.get(folded) ?? { name: home, folded, itemCount: 0 };
    homes.set(folded, { ...known, itemCount: known.itemCount + 1 });
  }
  return [...homes.values()].sort((a, b) => b.itemCount - a.itemCount);
}

/** The homes that what is typed so far could become. */
export function suggestHomes(homes: readonly Home[], typed: string): Home[] {
  const words = searchWords(typed);
  return homes.filter(
    ({ name, folded }) => name !== typed.trim() && words.every((word) => folded.includes(word)),
  );
}
