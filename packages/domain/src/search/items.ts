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

interface Step {
  readonly typed: string;
  readonly inListOrder: readonly SearchEntry[];
  readonly ranked: readonly SearchEntry[];
}

/** How far into the text one has to read to meet every word. -1 when one is not there. */
function reachOf(text: string, words: readonly string[]): number {
  let reach = 0;
  for (const word of words) {
    const place = text.indexOf(word);
    if (place < 0) return -1;
    reach = Math.max(reach, place);
  }
  return reach;
}

function narrow(candidates: readonly SearchEntry[], words: readonly string[]): Omit<Step, 'typed'> {
  const inListOrder: SearchEntry[] = [];
  const byTitle: SearchEntry[] = [];
  const byHome: SearchEntry[] = [];
  const byNotes: SearchEntry[] = [];
  for (const entry of candidates) {
    const reach = reachOf(entry.folded, words);
    if (reach < 0) continue;
    inListOrder.push(entry);
    if (reach < entry.titleEnd) byTitle.push(entry);
    else (reach < entry.homeEnd ? byHome : byNotes).push(entry);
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
    // The word being typed goes first, since it is the one that rules items out.
    const step = { typed, ...narrow(last?.inListOrder ?? index, words.reverse()) };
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
export function noteExcerpt({ item, folded, homeEnd }: SearchEntry, query: string): string | null {
  const word = searchWords(query).find((each) => folded.indexOf(each) > homeEnd);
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
