import { headingReader, isRuleRow, ROWS_ABOVE_HEADER, type Grid } from '@tidy/domain/import';
import { gridsOfFile } from './read-grids.ts';
import type { Column, Columns, Table, TableRow } from './table.ts';

function entriesOf<Key extends string>(columns: Columns<Key>): [Key, Column][] {
  const entries: [Key, Column][] = [];
  for (const key in columns) entries.push([key, columns[key]]);
  return entries;
}

/**
 * The row that names the most columns, and all that are required. It picks the sheet or the
 * separator too, since a title or a text full of commas would mislead counting.
 */
function findHeader<Key>(
  grids: readonly Grid[],
  keyOf: (cell: string) => Key | undefined,
  required: readonly Key[],
) {
  let best;
  for (const grid of grids) {
    for (const { number, cells } of grid.rows.slice(0, ROWS_ABOVE_HEADER)) {
      const keys = cells.map(keyOf);
      const matches = keys.filter(Boolean).length;
      if (matches > (best?.matches ?? 0) && required.every((key) => keys.includes(key))) {
        best = { grid, number, keys, matches, width: cells.findLastIndex(Boolean) + 1 };
      }
    }
  }
  return best;
}

/** Reads the named columns of a CSV or .xlsx file, however a spreadsheet saved it. */
export async function readTable<Key extends string>(
  bytes: Uint8Array,
  columns: Columns<Key>,
): Promise<Table<Key>> {
  const contents = await gridsOfFile(bytes);
  if ('problem' in contents) return contents;

  const entries = entriesOf(columns);
  const keyOf = headingReader(entries.map(([key, { headings }]) => [key, headings]));
  const required = entries.flatMap(([key, { optional }]) => (optional ? [] : [key]));
  const header = findHeader(contents.grids, keyOf, required);
  if (!header) return { problem: 'no_header' };
  const { grid, keys, matches, width } = header;
  if (grid.brokenRow) return { problem: 'broken_quotes', row: grid.brokenRow };
  if (new Set(keys.filter(Boolean)).size < matches) {
    return { problem: 'repeated_column', row: header.number };
  }

  const isWorkbook = contents.text === null;
  const rows = grid.rows.flatMap((row): TableRow<Key>[] => {
    const { number, cells } = row;
    const isHeader = keys.every((key, place) => !key || keyOf(cells[place] ?? '') === key);
    if (number < header.number || isHeader || isRuleRow(row)) return [];
    // No separator can shift a workbook's cells, so one without a heading is only a remark.
    const overflows = !isWorkbook && cells.slice(width).some(Boolean);
    return [{ number, cell: (key) => cells[keys.indexOf(key)] ?? '', overflows }];
  });
  const others = isWorkbook ? contents.grids.filter((each) => each !== grid) : [];
  return { rows, unread: { sheets: others.map(({ name }) => name) } };
}
