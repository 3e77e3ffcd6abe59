import type { CategoryKind } from '../categories.ts';
import type { Day } from '../days.ts';
import { cleanText, textProblem, textRules } from '../text.ts';
import type { DateQuestion } from './dates.ts';
import type { Done } from './words.ts';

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

/** A line or row that is left out, with the text that is the cause. */
export interface Fault {
  readonly number: number;
  readonly cause: 'no_title' | 'overflows' | 'date' | 'done' | 'unreadable' | TextField;
  readonly value: string;
}

export interface List {
  readonly entries: readonly Entry[];
  readonly faults: readonly Fault[];
  /** Until this is answered, the dates are provisional. */
  readonly question: DateQuestion | null;
}

const TEXT_FIELDS = [
  ['title', textRules.itemTitle],
  ['subCategory', textRules.subCategoryName],
  ['notes', textRules.notes],
  ['home', textRules.home],
] as const;
type TextField = (typeof TEXT_FIELDS)[number][0];

function checked(entry: Entry): Entry | Fault {
  const { number } = entry;
  const cleaned = { ...entry };
  for (const [field, rule] of TEXT_FIELDS) {
    const value = entry[field].normalize('NFC');
    const problem = textProblem(rule, value);
    if (problem === 'too_long') return { number, cause: field, value };
    if (problem === 'unreadable') return { number, cause: 'unreadable', value: entry.title };
    if (problem && field === 'title') return { number, cause: 'no_title', value: entry.notes };
    cleaned[field] = problem ? '' : cleanText(rule, value);
  }
  return cleaned;
}

/** Holds each entry to the rules for an item's text. */
export function listOf(read: readonly (Entry | Fault)[], question: DateQuestion | null): List {
  const all = read.map((each) => ('cause' in each ? each : checked(each)));
  return {
    entries: all.filter((each) => 'title' in each),
    faults: all.filter((each) => 'cause' in each),
    question,
  };
}
