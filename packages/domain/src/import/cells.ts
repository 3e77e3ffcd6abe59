import type { Day } from '../days.ts';
import type { ColumnUse, Table } from './columns.ts';
import type { Row } from './grid.ts';
import { BARE_ENTRY, type Entry } from './list.ts';
import { doneMeaning, isNoValue, kindNamed, type Done } from './words.ts';

export type DayReader = (cell: string, rowZone: string) => Day | undefined;

/** These say nothing about the item itself. */
const NOT_FOR_NOTES = new Set<ColumnUse>(['unread', 'ownList', 'timeZone', 'rowType']);

export function cellFor({ uses }: Table, { cells }: Row, use: ColumnUse): string {
  return cells.find((cell, column) => cell && uses[column] === use) ?? '';
}

/** The method has five categories, so any other name that a list gives is a sub-category. */
export function placeNamed(name: string): Pick<Entry, 'kind' | 'subCategory'> {
  const kind = kindNamed(name) ?? null;
  return { kind, subCategory: kind ? '' : name };
}

/** Some apps number their statuses, and then the day of completion tells what a number means. */
function statusOf(cell: string, doneOn: Day | null): Done | undefined {
  const number = /^(\d)(?:[.,]0+)?$/.exec(cell)?.[1];
  return doneMeaning(number ?? cell) ?? (number && doneOn ? 'yes' : undefined);
}

/** The notes proper, and then each cell that gave no field, after its heading. */
function notesOf({ uses, header }: Table, { cells }: Row, read: ReadonlySet<number>): string {
  const notes: string[] = [];
  const others: string[] = [];
  for (const [column, cell] of cells.entries()) {
    const use = uses[column] ?? 'notes';
    const heading = header?.cells[column];
    if (!cell || read.has(column) || NOT_FOR_NOTES.has(use)) continue;
    if (use === 'notes') notes.push(cell);
    else if (!isNoValue(cell)) others.push(heading ? `${heading}: ${cell}` : cell);
  }
  return [...notes, ...others].join('\n');
}

/** The items in a row: one, several where the columns are lists, or none if nothing can be a title. */
export function readCells(table: Table, row: Row, dayOf: DayReader): Entry[] {
  const { uses, header } = table;
  const { number, cells } = row;
  const read = new Set<number>();
  function take<Value>(use: ColumnUse, meaning: (cell: string) => Value): Value | undefined {
    for (const [column, each] of uses.entries()) {
      const cell = cells[column];
      const value = each === use && cell ? meaning(cell) : undefined;
      if (value === undefined) continue;
      read.add(column);
      return value;
    }
    return undefined;
  }
  const asText = (cell: string) => (isNoValue(cell) ? undefined : cell);
  const asDay = (cell: string) => dayOf(cell, cellFor(table, row, 'timeZone'));

  const listed = uses.flatMap((use, column) => {
    const title = use === 'ownList' && cells[column];
    return title ? [{ title, ...placeNamed(header?.cells[column] ?? '') }] : [];
  });
  const title = listed[0]?.title ?? take('title', String) ?? take('notes', asText);
  if (!title) return [];

  const doneOn = take('doneOn', asDay) ?? null;
  const kind = take('category', kindNamed) ?? null;
  const fields = {
    kind,
    subCategory: take('subCategory', asText) ?? (kind ? '' : (take('category', asText) ?? '')),
    home: take('home', asText) ?? '',
    done: take('done', (cell) => statusOf(cell, doneOn)) ?? (doneOn ? 'yes' : 'no'),
    dueDate: take('dueDate', asDay) ?? null,
  };
  return [
    { ...fields, number, title, doneOn, notes: notesOf(table, row, read), ...listed[0] },
    ...listed.slice(1).map((each) => ({ ...BARE_ENTRY, number, ...each })),
  ];
}
