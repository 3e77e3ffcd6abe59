export const MAX_TABLE_BYTES = 2_000_000;

export interface Column {
  /** The headings that mean this column, in lower case with spaces between words. */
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

export type TableProblem =
  | { readonly problem: 'too_large' | 'not_text' | 'no_header' }
  | { readonly problem: 'broken_quotes' | 'repeated_column'; readonly row: number };

export type Table<Key extends string> = { readonly rows: readonly TableRow<Key>[] } | TableProblem;
