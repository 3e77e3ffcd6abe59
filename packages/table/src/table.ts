export const MAX_TABLE_BYTES = 2_000_000;
/** Reading stops here, to bound its memory. Callers accept far fewer, so they refuse such a file. */
export const MAX_ROWS = 20_000;

export interface Column {
  /** The headings that mean this column. Case, accents, spaces and dashes do not count. */
  readonly headings: readonly string[];
  readonly optional?: boolean;
}

export type Columns<Key extends string> = Readonly<Record<Key, Column>>;

export interface TableRow<Key extends string> {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  /** The trimmed cell, which is empty when the file lacks the column. */
  readonly cell: (key: Key) => string;
  /** Cells beyond the last heading, which mostly come from a separator in unquoted text. */
  readonly overflows: boolean;
}

export interface TableRows<Key extends string> {
  readonly rows: readonly TableRow<Key>[];
  /** What else the file holds, by name. */
  readonly unread: { readonly sheets: readonly string[] };
}

export interface FileProblem {
  readonly problem: 'too_large' | 'unpacks_too_large' | 'unknown_format';
}

export type TableProblem =
  | FileProblem
  | { readonly problem: 'no_header' }
  | { readonly problem: 'broken_quotes' | 'repeated_column'; readonly row: number };

export type Table<Key extends string> = TableRows<Key> | TableProblem;
