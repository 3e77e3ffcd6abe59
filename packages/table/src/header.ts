import type { Column, Columns } from './table.ts';

export interface Header {
  readonly index: number;
  /** For each of the header's cells, the key of the column that it names, if any. */
  readonly keys: readonly (string | undefined)[];
  readonly matches: number;
}

/** `sourceBook`, `SOURCE_BOOK` and ` Source book: ` all read as `sourcebook`. */
const squeeze = (heading: string): string => heading.toLowerCase().replace(/[\s_:*-]+/g, '');

export function keysOf(row: readonly string[], columns: Columns<string>): (string | undefined)[] {
  const named = Object.entries<Column>(columns);
  return row
    .map(squeeze)
    .map((cell) => named.find(([, { headings }]) => headings.map(squeeze).includes(cell))?.[0]);
}

/** The first row that names every required column. What stands above it is a title. */
export function findHeader(rows: readonly string[][], columns: Columns<string>): Header | null {
  const required = Object.keys(columns).filter((key) => !columns[key]?.optional);
  for (const [index, row] of rows.entries()) {
    const keys = keysOf(row, columns);
    if (required.every((key) => keys.includes(key))) {
      return { index, keys, matches: keys.filter(Boolean).length };
    }
  }
  return null;
}
