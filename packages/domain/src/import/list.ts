import type { CategoryKind } from '../categories.ts';
import type { Day } from '../days.ts';
import { cleanText, splitCharacters, textProblem, textRules, type TextRule } from '../text.ts';
import type { DateQuestion } from './dates.ts';
import { normalized, type Done } from './words.ts';

/** One item as a list gives it. */
export interface Entry {
  /** Its line or row. */
  readonly number: number;
  readonly kind: CategoryKind | null;
  /** Empty when the list names none. */
  readonly subCategory: string;
  readonly title: string;
  readonly notes: string;
  readonly home: string;
  readonly done: Done;
  readonly doneOn: Day | null;
  readonly dueDate: Day | null;
}

/** An entry of which only the title is known. */
export const BARE_ENTRY = {
  kind: null,
  subCategory: '',
  notes: '',
  home: '',
  done: 'no',
  doneOn: null,
  dueDate: null,
} as const;

export interface Heading {
  readonly number: number;
  readonly text: string;
}

/** Text that does not come in. With `notes_cut` it is only the end of an item's notes. */
export interface LeftOut {
  readonly number: number;
  readonly cause: 'no_title' | 'repeated_header' | 'notes_cut';
  readonly text: string;
}

/** Every line that holds something is in one of these, or is a table's header. */
export interface List {
  readonly entries: readonly Entry[];
  readonly headings: readonly Heading[];
  readonly leftOut: readonly LeftOut[];
  /** Until this is answered, the dates are provisional. */
  readonly question: DateQuestion | null;
}

export const joinNotes = (...parts: string[]): string => parts.filter(Boolean).join('\n');

const storable = (text: string): string =>
  normalized(text, 'NFC')
    .replaceAll('\0', '')
    .replace(/[\uD800-\uDFFF]/gu, '\uFFFD');

/** As much of a text as its rule allows, cut between words where it can be, and what is left. */
function cut(rule: TextRule, whole: string): { kept: string; rest: string } {
  const text = cleanText(rule, storable(whole));
  const problem = textProblem(rule, text);
  if (problem !== 'too_long') return { kept: problem ? '' : text, rest: '' };
  const start = splitCharacters(text.slice(0, rule.max * 4))
    .slice(0, rule.max)
    .slice(0, -1)
    .join('');
  const lastSpace = start.lastIndexOf(' ');
  const end = lastSpace > start.length / 2 ? lastSpace : start.length;
  return { kept: `${text.slice(0, end)}…`, rest: text.slice(end).trim() };
}

/** Holds each entry to the rules for an item's text. A text that is shortened is whole in the notes. */
export function withinLimits(list: List): List {
  const entries: Entry[] = [];
  const leftOut = [...list.leftOut];
  for (const entry of list.entries) {
    const { number } = entry;
    const shortened: string[] = [];
    const fit = (rule: TextRule, text: string): string => {
      const { kept, rest } = cut(rule, text);
      if (rest) shortened.push(text);
      return kept;
    };
    const title = fit(textRules.itemTitle, entry.title);
    const subCategory = fit(textRules.subCategoryName, entry.subCategory);
    const home = fit(textRules.home, entry.home);
    const notes = cut(textRules.notes, joinNotes(...shortened, entry.notes));
    if (!title) {
      leftOut.push({ number, cause: 'no_title', text: notes.kept });
      continue;
    }
    entries.push({ ...entry, title, subCategory, home, notes: notes.kept });
    if (notes.rest) leftOut.push({ number, cause: 'notes_cut', text: notes.rest });
  }
  return { ...list, entries, leftOut: leftOut.sort((a, b) => a.number - b.number) };
}
