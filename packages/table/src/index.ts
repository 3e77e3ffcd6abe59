import { readDelimited } from './read-delimited.ts';
import { readWorkbook } from './read-workbook.ts';
import { MAX_TABLE_BYTES, type Columns, type Table, type TableProblem } from './table.ts';

// The files in parsers/ hold the large libraries, and each loads when it is first needed.

export { readDelimited };
export { MAX_TABLE_BYTES, type Table, type TableProblem, type TableRow } from './table.ts';

const ZIP_MARK = [0x50, 0x4b, 0x03, 0x04];

/** The text of a file in UTF-8, UTF-16, Windows-1252 or Shift_JIS. */
export async function readText(bytes: Uint8Array): Promise<string | TableProblem> {
  if (bytes.length > MAX_TABLE_BYTES) return { problem: 'too_large' };
  const { decode } = await import('./parsers/text.ts');
  const text = decode(bytes);
  return text.includes('\0') || text.startsWith('%PDF-') ? { problem: 'unknown_format' } : text;
}

/** Reads the named columns of a CSV or .xlsx file, however a spreadsheet saved it. */
export async function readTable<Key extends string>(
  bytes: Uint8Array,
  columns: Columns<Key>,
): Promise<Table<Key>> {
  if (bytes.length > MAX_TABLE_BYTES) return { problem: 'too_large' };
  if (ZIP_MARK.every((byte, at) => bytes[at] === byte)) return readWorkbook(bytes, columns);
  const text = await readText(bytes);
  return typeof text === 'string' ? readDelimited(text, columns) : text;
}
