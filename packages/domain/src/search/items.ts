import type { CategoryKind } from '../categories.ts';
import type { Item, Journey } from '../journey.ts';
import { itemsOf } from '../journey-queries.ts';
import { fold, searchWords } from './fold.ts';

export interface SearchEntry {
  readonly item: Item;
  readonly kind: CategoryKind;
  /** As it is shown, so in the user's language. */
  readonly title: string;
  readonly folded: { readonly title: string; readonly home: string; readonly notes: string };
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
      const folded = { title: fold(title), home: fold(item.home), notes: fold(item.notes) };
      const entry = { item, kind, title, folded };
      entries.set(item, entry);
      return entry;
    }),
  );
}

interface Step {
  readonly typed: string;
  readonly inListOrder: readonly SearchEntry[];
  readonly ranked: readonly SearchEntry[];
}

function narrow(candidates: readonly SearchEntry[], words: readonly string[]): Omit<Step, 'typed'> {
  const inListOrder: SearchEntry[] = [];
  const byTitle: SearchEntry[] = [];
  const byHome: SearchEntry[] = [];
  const byNotes: SearchEntry[] = [];
  for (const entry of candidates) {
    const { title, home, notes } = entry.folded;
    let found: SearchEntry[] | null = byTitle;
    for (const word of words) {
      if (title.includes(word)) continue;
      if (home.includes(word)) found = found === byNotes ? byNotes : byHome;
      else found = notes.includes(word) ? byNotes : null;
      if (!found) break;
    }
    found?.push(entry);
    if (found) inListOrder.push(entry);
  }
  return { inListOrder, ranked: byTitle.concat(byHome, byNotes) };
}

/** Gives the items that hold every word: by title first, then by home, then by notes. */
export type Search = (query: string) => readonly SearchEntry[];

/** A further letter looks only through the last results, and a deleted one looks through none. */
export function searchIn(index: readonly SearchEntry[]): Search {
  let trail: Step[] = [];
  return (query) => {
    const words = searchWords(query);
    if (words.length === 0) return [];
    const typed = words.join(' ');
    trail = trail.filter((step) => typed.startsWith(step.typed));
    const last = trail.at(-1);
    if (last?.typed === typed) return last.ranked;
    const step = { typed, ...narrow(last?.inListOrder ?? index, words) };
    trail.push(step);
    return step.ranked;
  };
}

const LEAD_IN = 24;
const EXCERPT_LENGTH = 120;

/** Folding changes lengths, so the place in the written text is found by halving. */
function endOfMatch(characters: readonly string[], word: string): number {
  let [low, high] = [0, characters.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (fold(characters.slice(0, middle).join('')).includes(word)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/** The part of the notes that explains a result. Null when its title and home already do. */
export function noteExcerpt({ item, folded }: SearchEntry, query: string): string | null {
  const word = searchWords(query).find(
    (each) => !folded.title.includes(each) && !folded.home.includes(each),
  );
  if (word === undefined) return null;
  const characters = Array.from(item.notes.replace(/\s+/g, ' ').trim());
  const start = endOfMatch(characters, word) - word.length;
  const earliest = Math.max(0, start - LEAD_IN);
  const wordStart = characters.indexOf(' ', earliest) + 1;
  const from = earliest > 0 && wordStart > 0 && wordStart <= start ? wordStart : earliest;
  const to = from + EXCERPT_LENGTH;
  const excerpt = characters.slice(from, to).join('');
  return `${from > 0 ? '…' : ''}${excerpt}${to < characters.length ? '…' : ''}`;
}
