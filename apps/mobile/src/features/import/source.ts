import { MAX_ITEMS, type Day } from '@tidy/domain';
import {
  hasListMarks,
  LIST_COLUMNS,
  listFromLines,
  listFromRows,
  type DateOrder,
  type List,
} from '@tidy/domain/import';
import {
  MAX_TABLE_BYTES,
  readDelimited,
  readTable,
  readText,
  type Table,
  type TableProblem,
} from '@tidy/table';
import type { ChosenFile } from '@/platform/file-picker';

/** What was pasted or chosen, as far as it can be read without asking anything. */
export interface Source {
  readonly counts: 'lines' | 'rows';
  readonly unread: { readonly columns: readonly string[]; readonly sheets: readonly string[] };
  readonly list: (today: Day, order?: DateOrder) => List;
}

export type Refusal = TableProblem | { readonly problem: 'empty' | 'too_many' | 'unreadable' };

type ListTable = Table<keyof typeof LIST_COLUMNS>;

const hasColumns = (table: ListTable): boolean => 'keys' in table && table.keys.length > 1;

function within(count: number, source: Source): Source | Refusal {
  if (count === 0) return { problem: 'empty' };
  return count > MAX_ITEMS ? { problem: 'too_many' } : source;
}

function fromTable(table: ListTable): Source | Refusal {
  if ('problem' in table) return table;
  const { rows, unread } = table;
  const list: Source['list'] = (today, order) => listFromRows(rows, today, order);
  return within(rows.length, { counts: 'rows', unread, list });
}

function fromLines(text: string): Source | Refusal {
  const list = listFromLines(text);
  const unread = { columns: [], sheets: [] };
  const count = list.entries.length + list.faults.length;
  return within(count, { counts: 'lines', unread, list: () => list });
}

/** Cells copied from a spreadsheet with their headings read like its file. */
export async function readPasted(text: string): Promise<Source | Refusal> {
  if (new TextEncoder().encode(text).length > MAX_TABLE_BYTES) return { problem: 'too_large' };
  const table = await readDelimited(text, LIST_COLUMNS);
  return hasColumns(table) ? fromTable(table) : fromLines(text);
}

export async function readFile(file: ChosenFile): Promise<Source | Refusal> {
  if (file.size > MAX_TABLE_BYTES) return { problem: 'too_large' };
  const bytes = await file.bytes();
  const table = await readTable(bytes, LIST_COLUMNS);
  if (hasColumns(table) || ('problem' in table && table.problem !== 'no_header')) {
    return fromTable(table);
  }
  const text = await readText(bytes);
  return typeof text === 'string' && hasListMarks(text) ? fromLines(text) : fromTable(table);
}
