import { stringify } from 'csv-stringify/sync';

type Cell = string | number | null;

/** A spreadsheet's text, in pieces that are made as they are asked for. */
export type Csv = Iterable<string>;

const ROWS_AT_ONCE = 50;

/** Quoting every cell keeps a spreadsheet that splits at semicolons from finding a formula in one. */
const FORMAT = { quoted: true, escape_formulas: true, record_delimiter: 'windows' } as const;

export function* csvOf(columns: string[], rows: Cell[][]): Csv {
  // Without the byte order mark, Excel guesses another encoding.
  yield stringify([columns], { ...FORMAT, bom: true });
  for (let from = 0; from < rows.length; from += ROWS_AT_ONCE) {
    yield stringify(rows.slice(from, from + ROWS_AT_ONCE), FORMAT);
  }
}
