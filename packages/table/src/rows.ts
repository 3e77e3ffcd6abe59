import { headingReader, type Header } from './header.ts';
import type { Columns, Grid, Table, TableRow } from './table.ts';

/** Careful programs put an apostrophe before what a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\n＝＋－＠])/;
/** Besides nothing at all, the rule and the fence of a table in Markdown. */
const NO_CONTENT = /^(:?-{3,}:?|```)?$/;

export function rowsBelow<Key extends string>(
  { index, keys, matches }: Header<Key>,
  grid: Grid,
  columns: Columns<Key>,
): Table<Key> {
  const found = keys.filter((key) => key !== undefined);
  if (new Set(found).size < matches) return { problem: 'repeated_column', row: index + 1 };

  const keyOf = headingReader(columns);
  const headings = (grid[index] ?? []).map((heading) => heading.trim());
  const width = Math.max(headings.findLastIndex(Boolean) + 1, 1);
  const rows = grid.flatMap((untrimmed, at): TableRow<Key>[] => {
    const cells = untrimmed.map((cell) => cell.replace(FORMULA_GUARD, '').trim());
    if (at <= index || cells.every((cell) => NO_CONTENT.test(cell))) return [];
    const isHeaderAgain = keys.every((key, place) => !key || keyOf(cells[place] ?? '') === key);
    if (isHeaderAgain) return [];
    const cell = (key: Key): string => cells[keys.indexOf(key)] ?? '';
    return [{ number: at + 1, cell, overflows: cells.slice(width).some(Boolean) }];
  });
  const unread = headings.filter((heading, place) => heading && !keys[place]);
  return { rows, keys: found, unread: { columns: unread, sheets: [] } };
}
