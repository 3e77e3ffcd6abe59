import { MAX_TABLE_BYTES, type Columns, type Table } from './table.ts';

export * from './table.ts';

/** Reads the named columns of a CSV file, however a spreadsheet saved it. */
export async function readTable<Key extends string>(
  bytes: Uint8Array,
  columns: Columns<Key>,
): Promise<Table<Key>> {
  if (bytes.length > MAX_TABLE_BYTES) return { problem: 'too_large' };
  const { readDelimited } = await import('./read-delimited.ts');
  return readDelimited(bytes, columns);
}
