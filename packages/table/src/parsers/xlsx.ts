import type { Grid } from '@tidy/domain/import';
import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { rowOf } from '../row.ts';
import { MAX_ROWS, type FileProblem } from '../table.ts';

const MAX_UNPACKED_BYTES = 20_000_000;
const MAX_CELLS = 2_000_000;
const MAX_CHARACTERS = 10_000_000;
/** A byte can unpack to a thousand, so this is how far past the limit unpacking can get. */
const STEP_BYTES = 4096;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/** Counts what really comes out, since the sizes that an archive states may be false. */
function unpack(bytes: Uint8Array): Map<string, Uint8Array> | null {
  const parts = new Map<string, Uint8Array>();
  let size = 0;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(file.name, joined(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (size > MAX_UNPACKED_BYTES) return null;
  }
  return parts;
}

/** The reader fills in every cell up to the furthest one, which a tiny file can put very far. */
function cellCount(part: Uint8Array): number {
  const xml = strFromU8(part);
  if (/\sr=["'][A-Z]*\d{8}/.test(xml)) return Infinity;
  let width = 0;
  let height = 0;
  const filledCells = xml.matchAll(/\sr=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g);
  for (const [, letters = '', row] of filledCells) {
    const column = letters.split('').reduce((sum, each) => sum * 26 + parseInt(each, 36) - 9, 0);
    width = Math.max(width, column);
    height = Math.max(height, Number(row));
  }
  return width * height;
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n');
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

/** A workbook stores a repeated text once, so its cells can hold far more than it unpacks to. */
function characterCount(rows: readonly (readonly unknown[])[]): number {
  let count = 0;
  for (const row of rows) {
    for (const value of row) count += typeof value === 'string' ? value.length : 0;
  }
  return count;
}

/** The sheets that hold something. */
export async function readSheets(bytes: Uint8Array): Promise<Grid[] | FileProblem> {
  try {
    const parts = unpack(bytes);
    if (!parts || [...parts.values()].reduce((sum, part) => sum + cellCount(part), 0) > MAX_CELLS) {
      return { problem: 'unpacks_too_large' };
    }
    // The reader would unpack without a limit, and in a worker, which phones do not have.
    const stored = zipSync(Object.fromEntries(parts), { level: 0 }).buffer;
    const sheets = await readWorkbook(stored, { trim: false });
    if (characterCount(sheets.flatMap(({ data }) => data)) > MAX_CHARACTERS) {
      return { problem: 'unpacks_too_large' };
    }
    return sheets
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: data.flatMap((row, at) => rowOf(row.map(cellText), at + 1) ?? []).slice(0, MAX_ROWS),
      }))
      .filter(({ rows }) => rows.length > 0);
  } catch {
    return { problem: 'unknown_format' };
  }
}
