export const MAX_TABLE_BYTES = 2_000_000;

export interface Column {
  /** The headings that mean this column. Case, accents, spaces and dashes do not count. */
  readonly headings: readonly string[];
  readonly optional?: boolean;
  /** A file of one column without a heading is taken to hold this one. */
  readonly alone?: boolean;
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
  /** The columns that the header names. */
  readonly keys: readonly Key[];
  /** What else the file holds, by name. */
  readonly unread: { readonly columns: readonly string[]; readonly sheets: readonly string[] };
}

export type TableProblem =
  | { readonly problem: 'too_large' | 'unpacks_too_large' | 'unknown_format' | 'no_header' }
  | { readonly problem: 'broken_quotes' | 'repeated_column'; readonly row: number };

export type Table<Key extends string> = TableRows<Key> | TableProblem;

export type Grid = readonly (readonly string[])[];
