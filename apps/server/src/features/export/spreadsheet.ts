import { stringify } from 'csv-stringify/sync';

type Cell = string | number | null;

/**
 * Without the mark Excel guesses another encoding. Quoting every cell keeps a spreadsheet that
 * splits at semicolons from finding a formula in the middle of one.
 */
export function csvOf(columns: string[], rows: Cell[][]): string {
  return stringify([columns, ...rows], {
    bom: true,
    quoted: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
}
