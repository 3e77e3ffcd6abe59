import { searchWords } from './fold.ts';
import type { SearchEntry } from './items.ts';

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

/** Where the last of the words is met, in the order in which results are given. */
const [IN_TITLE, IN_HOME, IN_NOTES] = [0, 1, 2];

/** Thousands can match and few are shown, so they are held as numbers and ranked on demand. */
interface Matches {
  /** Positions in the index, lowest first. */
  readonly places: Uint32Array;
  readonly ranks: Uint8Array;
}

/** The index with one array for each property, which is quicker to search than an array of objects. */
interface Columns {
  readonly texts: readonly string[];
  readonly titleEnds: readonly number[];
  readonly homeEnds: readonly number[];
}

function narrow(columns: Columns, candidates: Uint32Array, words: readonly string[]): Matches {
  const { texts, titleEnds, homeEnds } = columns;
  const places = new Uint32Array(candidates.length);
  const ranks = new Uint8Array(candidates.length);
  let count = 0;
  for (const place of candidates) {
    const reach = reachOf(texts[place] ?? '', words);
    if (reach < 0) continue;
    places[count] = place;
    if (reach < (titleEnds[place] ?? 0)) ranks[count] = IN_TITLE;
    else ranks[count] = reach < (homeEnds[place] ?? 0) ? IN_HOME : IN_NOTES;
    count += 1;
  }
  return { places: places.subarray(0, count), ranks: ranks.subarray(0, count) };
}

function bestOf(index: readonly SearchEntry[], matches: Matches, most: number): SearchEntry[] {
  const { places, ranks } = matches;
  const best: SearchEntry[] = [];
  for (const rank of [IN_TITLE, IN_HOME, IN_NOTES]) {
    let nth = ranks.indexOf(rank);
    for (; nth >= 0 && best.length < most; nth = ranks.indexOf(rank, nth + 1)) {
      const entry = index[places[nth] ?? -1];
      if (entry) best.push(entry);
    }
  }
  return best;
}

export interface Found {
  readonly count: number;
  /** No more than were asked for: by title first, then by home, then by notes. */
  readonly best: readonly SearchEntry[];
}

/** Finds the items that hold every word. */
export type Search = (query: string, most: number) => Found;

/** A further letter looks only through the last results, and a deleted one looks through none. */
export function searchIn(index: readonly SearchEntry[]): Search {
  const columns = {
    texts: index.map(({ folded }) => folded),
    titleEnds: index.map(({ titleEnd }) => titleEnd),
    homeEnds: index.map(({ homeEnd }) => homeEnd),
  };
  const everything = Uint32Array.from(index, (_, place) => place);
  let trail: (Matches & { typed: string })[] = [];
  return (query, most) => {
    const words = searchWords(query);
    if (words.length === 0) return { count: 0, best: [] };
    const typed = words.join(' ');
    trail = trail.filter((step) => typed.startsWith(step.typed));
    let step = trail.at(-1);
    if (step?.typed !== typed) {
      // The word being typed goes first, since it is the one that rules items out.
      step = { typed, ...narrow(columns, step?.places ?? everything, words.reverse()) };
      trail.push(step);
    }
    return { count: step.places.length, best: bestOf(index, step, most) };
  };
}
