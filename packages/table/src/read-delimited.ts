import { findHeader, impliedHeader, ROWS_ABOVE_HEADER } from './header.ts';
import { rowsBelow } from './rows.ts';
import type { Columns, Table } from './table.ts';

/** The first is for a file of one column, whose commas are part of its text. */
const SEPARATORS = ['\t', ',', ';', '|'];
/** Excel's own hint, which it shows as no row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;

/** Reads the named columns of CSV text, or of cells copied from a spreadsheet. */
export async function readDelimited<Key extends string>(
  typed: string,
  columns: Columns<Key>,
): Promise<Table<Key>> {
  const { split } = await import('./parsers/csv.ts');
  const whole = typed.replace(/\r+\n?/g, '\n');
  const [hint = '', separator] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(hint.length);

  // A title or a text full of commas misleads counting, so the header picks the separator.
  const readings = (separator ? [separator] : SEPARATORS).map((delimiter) => ({
    delimiter,
    grid: split(text, delimiter, ROWS_ABOVE_HEADER).grid,
  }));
  const found = findHeader(readings, columns);
  const grids = readings.map(({ grid }) => grid);
  const header = found?.header ?? impliedHeader(grids, columns);
  if (!header) return { problem: 'no_header' };

  const { grid, brokenRow } = split(text, found?.reading.delimiter ?? '\t');
  // A stray quotation mark swallows the rows after it, so nothing past it can be trusted.
  if (brokenRow) return { problem: 'broken_quotes', row: brokenRow };
  return rowsBelow(header, grid, columns);
}
