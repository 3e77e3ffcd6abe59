import type { Day } from '../days.ts';
import { isDate } from './dates.ts';
import { isRuleRow, ROWS_ABOVE_HEADER, type Grid, type Row } from './grid.ts';
import { columnNamed, doneMeaning, isNoValue, kindNamed, rowTypeNamed } from './words.ts';

/** What a column is read as. In an `ownList`, each cell is an item under the column's heading. */
export type ColumnUse =
  Exclude<ReturnType<typeof columnNamed>, 'content' | undefined> | 'ownList' | 'unread';

/** A grid with what its parts mean, as guessed or as the user chose. */
export interface Table {
  readonly grid: Grid;
  /** The row of column headings. */
  readonly header: Row | undefined;
  /** One for each column. Cells beyond the last go into the notes. */
  readonly uses: readonly ColumnUse[];
}

const MAX_COLUMNS = 100;
const SAMPLED_ROWS = 200;

const filled = ({ cells }: Row): string[] => cells.slice(0, MAX_COLUMNS).filter(Boolean);
const mostly = (values: readonly string[], test: (value: string) => unknown): boolean =>
  values.filter(test).length > values.length / 2;
const isNumber = (value: string): boolean => /^\d{1,7}([.,]\d+)?$/.test(value);

/** The rows that hold the list itself. */
export function bodyOf({ grid, header }: Pick<Table, 'grid' | 'header'>): Row[] {
  return grid.rows.filter((row) => row.number > (header?.number ?? 0) && !isRuleRow(row));
}

export function valuesIn(rows: readonly Row[], column: number): string[] {
  return rows.map(({ cells }) => cells[column] ?? '').filter((cell) => !isNoValue(cell));
}

/** How many different things a row's cells name, if it is taken for the headings. */
export function namedCount(row: Row | undefined): number {
  return row ? new Set(filled(row).map(columnNamed).filter(Boolean)).size : 0;
}

/** The row that holds the headings if any does: the first that is wider than a title. */
export function firstWideRow({ rows }: Grid): Row | undefined {
  return rows.slice(0, ROWS_ABOVE_HEADER).find((row) => filled(row).length > 1) ?? rows[0];
}

/** How many different categories a row's cells name. */
export function categoryCount(row: Row | undefined): number {
  return row ? new Set(filled(row).map(kindNamed).filter(Boolean)).size : 0;
}

const namesCategories = (row: Row): boolean => categoryCount(row) > 1 && namedCount(row) < 2;

function guessByValues(values: readonly string[], today: Day): ColumnUse | undefined {
  if (mostly(values, isNumber)) return undefined;
  if (mostly(values, (value) => isDate(value, today))) return 'dueDate';
  if (mostly(values, doneMeaning)) return 'done';
  return mostly(values, kindNamed) ? 'category' : undefined;
}

/** In a lone column, "To do" is a heading only at the top, or after a title and an empty row. */
function loneHeader(rows: readonly Row[]): Row | undefined {
  return rows.slice(0, 3).find((row, at) => {
    const isSetApart = rows[at - 1]?.number !== row.number - 1;
    return isSetApart && filled(row).some((cell) => columnNamed(cell) === 'title');
  });
}

function guessHeader(grid: Grid, today: Day): Row | undefined {
  const top = grid.rows.slice(0, ROWS_ABOVE_HEADER);
  const first = firstWideRow(grid);
  if (!first || filled(first).length === 1) return loneHeader(top);
  if (namesCategories(first)) return first;
  const counts = top.map(namedCount);
  const most = Math.max(...counts);
  if (most > 1) return top[counts.indexOf(most)];

  // "Done" and "to do" are also what a row says of itself.
  if (filled(first).some((cell) => columnNamed(cell) && !doneMeaning(cell))) return first;
  const ofCategories = top.find((row) => categoryCount(row) > 2);
  if (ofCategories) return ofCategories;
  const below = bodyOf({ grid, header: first }).slice(0, SAMPLED_ROWS);
  const isWordAboveDates = (cell: string, column: number): boolean =>
    /^\D+$/.test(cell) && guessByValues(valuesIn(below, column), today) === 'dueDate';
  const isUnderlined = top.some((row) => row.number === first.number + 1 && isRuleRow(row));
  const standsOut = first === top[0] && first.cells.slice(0, MAX_COLUMNS).some(isWordAboveDates);
  // Headings are written alike, while "Hats" and "next week" are an item and its vague date.
  const isCapital = filled(first).map((cell) => /^\p{Lu}/u.test(cell));
  if (isUnderlined || (standsOut && new Set(isCapital).size === 1)) return first;
  return loneHeader(top.filter(({ number }) => number < first.number));
}

function guessByHeading(
  headings: readonly string[],
  column: number,
  values: readonly string[],
): ColumnUse | undefined {
  const named = columnNamed(headings[column] ?? '');
  if (named === 'rowType') return mostly(values, rowTypeNamed) ? named : undefined;
  if (named !== 'title' && named !== 'content') return named;
  const titleColumn = headings.findIndex((heading) => columnNamed(heading) === 'title');
  return titleColumn === column || titleColumn < 0 ? 'title' : 'notes';
}

/** The first column of words that differ from row to row, as those of a room or a status do not. */
function likeliestTitle(columns: readonly string[][], uses: readonly (ColumnUse | undefined)[]) {
  const variety = columns.map((values) => new Set(values.filter((each) => !isNumber(each))).size);
  const unclaimed = variety.map((count, column) => (uses[column] ? 0 : count));
  const ofNotes = variety.map((count, column) => (uses[column] === 'notes' ? count : 0));
  const counts =
    [unclaimed, ofNotes, variety].find((each) => each.some(Boolean)) ??
    columns.map(({ length }) => length);
  return counts.findIndex((count) => count >= Math.max(...counts) * 0.7);
}

/** Guesses what each column holds: by its heading, or by its values where no heading is known. */
export function tableUnder(header: Row | undefined, grid: Grid, today: Day): Table {
  const rows = bodyOf({ grid, header });
  const widest = grid.rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const sample = rows.slice(0, SAMPLED_ROWS);
  const columns = Array.from({ length: Math.min(widest, MAX_COLUMNS) }, (_, column) =>
    valuesIn(sample, column),
  );
  if (header && namesCategories(header))
    return { grid, header, uses: columns.map(() => 'ownList') };

  const headings = header?.cells.slice(0, MAX_COLUMNS) ?? [];
  const byHeading = columns.map((values, column) => guessByHeading(headings, column, values));
  // In an app's export, the other columns are its ids, ranks and times of creation.
  const isKnown = byHeading.includes('title');
  const guesses = columns.map(
    (values, column) => byHeading[column] ?? (isKnown ? undefined : guessByValues(values, today)),
  );
  if (!isKnown) guesses[likeliestTitle(columns, guesses)] = 'title';
  const uses = guesses.map(
    (use, column) => use ?? (isKnown && headings[column] ? 'unread' : 'notes'),
  );
  return { grid, header, uses };
}

export function guessTable(grid: Grid, today: Day): Table {
  return tableUnder(guessHeader(grid, today), grid, today);
}

/** The user's choice for a column. One that had this use before goes into the notes. */
export function withColumnUse(table: Table, column: number, use: ColumnUse): Table {
  const isShared = use === 'ownList' || use === 'unread';
  const uses = table.uses.map((each, at) => {
    if (at === column) return use;
    if (use === 'ownList' && each === 'title') return use;
    const givesWay = (each === use && !isShared) || (use === 'title' && each === 'ownList');
    return givesWay ? 'notes' : each;
  });
  return { ...table, uses };
}
