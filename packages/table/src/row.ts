import type { Row } from '@tidy/domain/import';

/** Careful programs put an apostrophe before what a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\n＝＋－＠])/;

/** Gives nothing for a row whose cells are all empty. */
export function rowOf(untrimmed: readonly string[], number: number): Row | undefined {
  const cells = untrimmed.map((cell) => cell.replace(FORMULA_GUARD, '').trim());
  return cells.some(Boolean) ? { number, cells } : undefined;
}
