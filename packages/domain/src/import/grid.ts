/** A row that holds something, with its cells trimmed. */
export interface Row {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  readonly cells: readonly string[];
}

/** A workbook's sheet, or a text split at one separator. */
export interface Grid {
  /** The sheet's name. Empty for a text. */
  readonly name: string;
  readonly separator?: string;
  readonly rows: readonly Row[];
  /** A stray quotation mark swallows the rows after it, so nothing past this one can be trusted. */
  readonly brokenRow?: number | undefined;
}

/** What a file or a pasted text holds, before any guess at what it means. */
export interface Contents {
  /** Null for a workbook. */
  readonly text: string | null;
  readonly grids: readonly Grid[];
}

/** How far down the headings are looked for. */
export const ROWS_ABOVE_HEADER = 50;
const LONGEST_HEADING = 100;

/** The rule or the fence of a table in Markdown. */
export function isRuleRow({ cells }: Row): boolean {
  return cells.every((cell) => /^(:?-{3,}:?|```)?$/.test(cell));
}

const squeeze = (heading: string): string =>
  heading
    .slice(0, LONGEST_HEADING)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\([^()]*\)\s*$|[\s\u0300-\u036F\u200B\uFEFF_:*?¿.-]+/g, '');

/**
 * Gives the key of the column that a cell names, if any. `sourceBook`, `SOURCE_BOOK`,
 * `Source book (optional)` and ` Sourcé book: ` all read alike.
 */
export function headingReader<Key>(
  columns: readonly (readonly [key: Key, headings: readonly string[]])[],
): (cell: string) => Key | undefined {
  const keys = new Map(
    columns.flatMap(([key, headings]) => headings.map((each) => [squeeze(each), key] as const)),
  );
  return (cell) => keys.get(squeeze(cell));
}
