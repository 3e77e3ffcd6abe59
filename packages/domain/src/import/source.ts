import type { Day } from '../days.ts';
import { MAX_ITEMS, MAX_SUB_CATEGORIES } from '../records.ts';
import { bodyOf, categoryCount, guessTable, namedCount, type Table } from './columns.ts';
import type { Contents, Grid } from './grid.ts';
import { hasListMarks } from './line.ts';
import { listFromLines, splitLines } from './lines.ts';
import type { List } from './list.ts';
import { listFromRows, type Calendar } from './rows.ts';
import { columnNamed } from './words.ts';

/** What was pasted or chosen, and how it is read. That is a guess at first, which the user can change. */
export interface Source {
  /** Null for a workbook. */
  readonly text: string | null;
  /** What it can be read as: each sheet of a workbook, or a text at its likeliest separator. */
  readonly tables: readonly Table[];
  /** Null when the text is read line by line. */
  readonly table: Table | null;
  /** The lines that the user has made a heading or an item, by number. */
  readonly isHeading?: ReadonlyMap<number, boolean>;
}

export type SourceProblem =
  | { readonly problem: 'empty' | 'too_many' }
  | { readonly problem: 'broken_quotes'; readonly row: number };

/** No journey has room for more, even if each sub-category's heading is one of them. */
const MAX_LINES = MAX_ITEMS + MAX_SUB_CATEGORIES;

/** The share of its rows in which a grid's separator stands between cells, and not as a margin. */
function splitShare({ rows }: Grid): number {
  return (
    rows.filter(({ cells }) => cells.findIndex(Boolean) < cells.length - 1).length / rows.length
  );
}

/** Known headings pick the sheet or the separator. A title or a text full of commas misleads counting. */
function likeliest(tables: readonly Table[]): Table | undefined {
  const scores = tables.map(({ header, grid }) => {
    const isSplit = grid.separator !== undefined && header?.cells.length !== 1;
    return namedCount(header) * 2 + (isSplit ? splitShare(grid) : 0);
  });
  return tables[scores.indexOf(Math.max(...scores))];
}

function isTable({ header, grid }: Table, text: string): boolean {
  const headings = header?.cells ?? [];
  const namesItems = headings.some((cell) => columnNamed(cell) === 'title');
  if (namedCount(header) > 1 || (namesItems && headings.length > 1)) return true;
  if (hasListMarks(text) || grid.brokenRow) return false;
  if (namesItems || (categoryCount(header) > 2 && splitShare(grid) > 0.5)) return true;
  const { separator = '' } = grid;
  if (separator === '\t') return grid.rows.some(({ cells }) => cells.filter(Boolean).length > 1);
  // People put a space after a comma or a semicolon, and programs do not.
  const isProse = separator !== '|' && !text.replace(/[,;][ \u00A0]/g, '').includes(separator);
  return !isProse && grid.rows.length > 1 && splitShare(grid) > 0.5;
}

function lineCount({ text, table }: Source): number {
  if (!table) return splitLines(text ?? '').filter((line) => line.trim()).length;
  const listed = (cells: readonly string[]): number =>
    table.uses.filter((use, column) => use === 'ownList' && cells[column]).length;
  return bodyOf(table).reduce((sum, { cells }) => sum + Math.max(listed(cells), 1), 0);
}

export function guessSource({ text, grids }: Contents, today: Day): Source | SourceProblem {
  const all = grids.filter(({ rows }) => rows.length > 0).map((grid) => guessTable(grid, today));
  const best = likeliest(all);
  if (!best) return { problem: 'empty' };
  const table = text === null || isTable(best, text) ? best : null;
  const { brokenRow } = best.grid;
  if (table && brokenRow) return { problem: 'broken_quotes', row: brokenRow };

  const mightBeTable = table !== null || (!brokenRow && splitShare(best.grid) > 0.5);
  const ofText = mightBeTable ? [best] : [];
  const source = { text, table, tables: text === null ? all : ofText };
  const count = lineCount(source);
  if (count === 0) return { problem: 'empty' };
  return count > MAX_LINES ? { problem: 'too_many' } : source;
}

export function listFrom({ text, table, isHeading }: Source, calendar: Calendar): List {
  return table ? listFromRows(table, calendar, isHeading) : listFromLines(text ?? '', isHeading);
}
