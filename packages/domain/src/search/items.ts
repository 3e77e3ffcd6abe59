import type { CategoryKind } from '../categories.ts';
import type { Item, Journey } from '../journey.ts';
import { itemsOf } from '../journey-queries.ts';
import { fold, searchWords } from './fold.ts';

export interface SearchEntry {
  readonly item: Item;
  readonly kind: CategoryKind;
  /** As it is shown, so in the user's language. */
  readonly title: string;
  /** Title, home and notes on a line each, so that one look finds a word and tells where. */
  readonly folded: string;
  readonly titleEnd: number;
  readonly homeEnd: number;
}

function entryOf(item: Item, kind: CategoryKind, title: string): SearchEntry {
  const [foldedTitle, home] = [fold(title), fold(item.home)];
  const folded = [foldedTitle, home, fold(item.notes)].join('\n');
  const titleEnd = foldedTitle.length;
  return { item, kind, title, folded, titleEnd, homeEnd: titleEnd + 1 + home.length };
}

// An unchanged item keeps its view, so an edit folds one item again and not thousands.
const entries = new WeakMap<Item, SearchEntry>();

export function searchIndex(journey: Journey, titleOf: (item: Item) => string): SearchEntry[] {
  return journey.categories.flatMap((category) =>
    itemsOf(category).map((item) => {
      const { kind } = category;
      const title = titleOf(item);
      const known = entries.get(item);
      if (known?.title === title && known.kind === kind) return known;
      const entry = entryOf(item, kind, title);
      entries.set(item, entry);
      return entry;
    }),
  );
}

const LEAD_IN = 24;
const EXCERPT_LENGTH = 120;

/** Folding can change a text's length, so a binary search finds the same place in the original. */
function startOfMatch(characters: readonly string[], word: string, foldedPlace: number): number {
  const there = characters.slice(foldedPlace, foldedPlace + word.length).join('');
  if (fold(there).startsWith(word)) return foldedPlace;
  let [low, high] = [0, characters.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (fold(characters.slice(0, middle).join('')).includes(word)) high = middle;
    else low = middle + 1;
  }
  return high - word.length;
}

/** The part of the notes that explains a result. Null when its title and home already do. */
export function noteExcerpt({ item, folded, homeEnd }: SearchEntry, query: string): string | null {
  const word = searchWords(query).find((each) => folded.indexOf(each) > homeEnd);
  if (word === undefined) return null;
  const characters = Array.from(item.notes.replace(/\s+/g, ' ').trim());
  const start = startOfMatch(characters, word, folded.indexOf(word) - homeEnd - 1);
  const earliest = Math.max(0, start - LEAD_IN);
  const wordStart = characters.indexOf(' ', earliest) + 1;
  const from = earliest > 0 && wordStart > 0 && wordStart <= start ? wordStart : earliest;
  const to = from + EXCERPT_LENGTH;
  const excerpt = characters.slice(from, to).join('');
  return `${from > 0 ? '…' : ''}${excerpt}${to < characters.length ? '…' : ''}`;
}
