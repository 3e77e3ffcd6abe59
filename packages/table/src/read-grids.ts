import type { Contents } from '@tidy/domain/import';
import { MAX_TABLE_BYTES, type FileProblem } from './table.ts';

// The files in parsers/ hold the large libraries, and each loads when it is first needed.

const ZIP_MARK = [0x50, 0x4b, 0x03, 0x04];
/** The first is for a file of one column, whose commas are part of its text. */
const SEPARATORS = ['\t', ';', '|', ','];
/** Excel's own hint, which it shows as no row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;

async function splitEachWay(typed: string): Promise<Contents> {
  const { split } = await import('./parsers/csv.ts');
  const whole = typed.replace(/\r+\n?/g, '\n');
  const [hint = '', named] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(hint.length);
  return { text, grids: (named ? [named] : SEPARATORS).map((separator) => split(text, separator)) };
}

/** Pasted text, split at each separator that it might have. */
export async function gridsOfText(text: string): Promise<Contents | FileProblem> {
  const isTooLarge = new TextEncoder().encode(text).length > MAX_TABLE_BYTES;
  return isTooLarge ? { problem: 'too_large' } : splitEachWay(text);
}

/** The sheets of an .xlsx file, or a text file split at each separator that it might have. */
export async function gridsOfFile(bytes: Uint8Array): Promise<Contents | FileProblem> {
  if (bytes.length > MAX_TABLE_BYTES) return { problem: 'too_large' };
  if (ZIP_MARK.every((byte, at) => bytes[at] === byte)) {
    const { readSheets } = await import('./parsers/xlsx.ts');
    const grids = await readSheets(bytes);
    return 'problem' in grids ? grids : { text: null, grids };
  }
  const { decode } = await import('./parsers/text.ts');
  const text = decode(bytes);
  const isText = !text.includes('\0') && !text.startsWith('%PDF-');
  return isText ? splitEachWay(text) : { problem: 'unknown_format' };
}
