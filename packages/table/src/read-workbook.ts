import { findHeader, impliedHeader } from './header.ts';
import { rowsBelow } from './rows.ts';
import type { Columns, Table } from './table.ts';

/** Reads the sheet whose header fits best, and names the others that hold something. */
export async function readWorkbook<Key extends string>(
  bytes: Uint8Array,
  columns: Columns<Key>,
): Promise<Table<Key>> {
  const { readSheets } = await import('./parsers/xlsx.ts');
  const all = await readSheets(bytes);
  if ('problem' in all) return all;

  const sheets = all.filter(({ grid }) => grid.some((row) => row.some(Boolean)));
  const found = findHeader(sheets, columns);
  const sheet = found?.reading ?? sheets[0];
  const grid = sheet?.grid ?? [];
  const header = found?.header ?? impliedHeader([grid], columns);
  if (!header) return { problem: 'no_header' };

  const table = rowsBelow(header, grid, columns);
  if ('problem' in table) return table;
  const others = sheets.filter((each) => each !== sheet).map(({ name }) => name);
  // No separator can shift a workbook's cells, so one without a heading is only a remark.
  const rows = table.rows.map((row) => ({ ...row, overflows: false }));
  return { ...table, rows, unread: { ...table.unread, sheets: others } };
}
