import type { Column, Columns, Grid } from './table.ts';

export const ROWS_ABOVE_HEADER = 50;

export interface Header<Key extends string> {
  /** -1 for a lone column that has no heading. */
  readonly index: number;
  /** For each of the header's cells, the key of the column that it names, if any. */
  readonly keys: readonly (Key | undefined)[];
  readonly matches: number;
}

/** `sourceBook`, `SOURCE_BOOK`, `Source book (optional)` and ` Sourcé book: ` all read alike. */
const squeeze = (heading: string): string =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\([^()]*\)\s*$|[\s\u0300-\u036F\u200B\uFEFF_:*?¿.-]+/g, '');

function entriesOf<Key extends string>(columns: Columns<Key>): [Key, Column][] {
  const entries: [Key, Column][] = [];
  for (const key in columns) entries.push([key, columns[key]]);
  return entries;
}

/** Gives the key of the column that a cell names, if any. */
export function headingReader<Key extends string>(
  columns: Columns<Key>,
): (cell: string) => Key | undefined {
  const keys = new Map(
    entriesOf(columns).flatMap(([key, { headings }]) =>
      headings.map((heading) => [squeeze(heading), key] as const),
    ),
  );
  return (cell) => keys.get(squeeze(cell));
}

/**
 * Of several readings of a file, the one whose header names the most columns, and all that are
 * required. What stands above that row is a title.
 */
export function findHeader<Key extends string, Reading extends { readonly grid: Grid }>(
  readings: readonly Reading[],
  columns: Columns<Key>,
): { reading: Reading; header: Header<Key> } | undefined {
  const keyOf = headingReader(columns);
  const required = entriesOf(columns).filter(([, { optional }]) => !optional);
  let best;
  for (const reading of readings) {
    for (const [index, row] of reading.grid.slice(0, ROWS_ABOVE_HEADER).entries()) {
      const keys = row.map(keyOf);
      const matches = keys.filter(Boolean).length;
      if (matches > (best?.header.matches ?? 0) && required.every(([key]) => keys.includes(key))) {
        best = { reading, header: { index, keys, matches } };
      }
    }
  }
  return best;
}

/** The header that a file lacks, if no reading of it has a second column. */
export function impliedHeader<Key extends string>(
  grids: readonly Grid[],
  columns: Columns<Key>,
): Header<Key> | undefined {
  const [key] = entriesOf(columns).find(([, { alone }]) => alone) ?? [];
  const isWide = grids.some((grid) => grid.some((row) => row.slice(1).some(Boolean)));
  return key && !isWide ? { index: -1, keys: [key], matches: 1 } : undefined;
}
