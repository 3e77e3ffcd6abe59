import type { Day } from '../days.ts';
import { readDates, type DateOrder } from './dates.ts';
import { listOf, type Entry, type Fault, type List } from './list.ts';
import { doneMeaning, kindNamed, type LIST_COLUMNS } from './words.ts';

export interface ListRow {
  readonly number: number;
  readonly cell: (key: keyof typeof LIST_COLUMNS) => string;
  readonly overflows: boolean;
}

const NO_DATE = /^([-–—]*|n\/a)$/i;

const datesIn = ({ cell }: ListRow): string[] =>
  [cell('dueDate'), cell('doneOn')].filter((value) => !NO_DATE.test(value));

function readRow(row: ListRow, dayOf: (value: string) => Day | undefined): Entry | Fault {
  const { number, cell, overflows } = row;
  if (overflows) return { number, cause: 'overflows', value: cell('title') };
  const badDate = datesIn(row).find((value) => !dayOf(value));
  if (badDate) return { number, cause: 'date', value: badDate };
  const doneOn = dayOf(cell('doneOn')) ?? null;
  const done = doneOn && !cell('done') ? 'yes' : doneMeaning(cell('done'));
  if (!done) return { number, cause: 'done', value: cell('done') };

  const kind = kindNamed(cell('category')) ?? null;
  return {
    number,
    kind,
    // The method has five categories, so one of the list's own becomes a sub-category.
    subCategory: cell('subCategory') || (kind ? '' : cell('category')),
    title: cell('title'),
    notes: cell('notes'),
    home: cell('home'),
    done,
    doneOn,
    dueDate: dayOf(cell('dueDate')) ?? null,
  };
}

export function listFromRows(rows: readonly ListRow[], today: Day, answer?: DateOrder): List {
  const { dayOf, question } = readDates(rows.flatMap(datesIn), today, answer);
  return listOf(
    rows.map((row) => readRow(row, dayOf)),
    question,
  );
}
