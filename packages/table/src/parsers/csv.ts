import Papa from 'papaparse';
import type { Grid } from '../table.ts';

/** With `rows`, only that many from the top. */
export function split(
  text: string,
  delimiter: string,
  rows = 0,
): { grid: Grid; brokenRow: number | undefined } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rows });
  return { grid: data, brokenRow: errors[0] && (errors[0].row ?? 0) + 1 };
}
