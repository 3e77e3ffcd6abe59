import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { findHeader, keysOf, type Header } from './header.ts';
import type { Columns, Table, TableRow } from './table.ts';

const SEPARATORS = [',', ';', '\t', '|'];
/** Excel's own hint, which it shows as no row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const ROWS_ABOVE_HEADER = 50;

/** A byte-order mark decides. Without one, what is not UTF-8 is what Excel saves on Windows. */
function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, '');
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

/** A title or a text full of commas misleads counting, so the header picks the separator. */
function findLayout(text: string, separators: string[], columns: Columns<string>) {
  const layouts = separators.flatMap((delimiter) => {
    const top = Papa.parse<string[]>(text, { delimiter, preview: ROWS_ABOVE_HEADER }).data;
    const header = findHeader(top, columns);
    return header ? [{ delimiter, header }] : [];
  });
  return layouts.sort((a, b) => b.header.matches - a.header.matches)[0];
}

function rowsBelow<Key extends string>(
  { index, keys }: Header,
  data: string[][],
  columns: Columns<Key>,
): TableRow<Key>[] {
  const width = (data[index] ?? []).findLastIndex((heading) => heading.trim()) + 1;
  return data.flatMap((untrimmed, at) => {
    const cells = untrimmed.map((cell) => cell.trim());
    if (at <= index || !cells.some(Boolean)) return [];
    const isHeaderAgain = keysOf(cells, columns).join() === keys.join();
    if (isHeaderAgain) return [];
    const cell = (key: Key): string => cells[keys.indexOf(key)] ?? '';
    return { number: at + 1, cell, overflows: cells.slice(width).some(Boolean) };
  });
}

export function readDelimited<Key extends string>(
  bytes: Uint8Array,
  columns: Columns<Key>,
): Table<Key> {
  const whole = decode(bytes).replace(/\r+\n|\r/g, '\n');
  if (whole.includes('\0')) return { problem: 'not_text' };
  const [hint = '', separator] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(hint.length);

  const layout = findLayout(text, separator ? [separator] : SEPARATORS, columns);
  if (!layout) return { problem: 'no_header' };
  const { delimiter, header } = layout;
  if (new Set(header.keys.filter(Boolean)).size < header.matches) {
    return { problem: 'repeated_column', row: header.index + 1 };
  }

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // A stray quotation mark swallows the rows after it, so nothing past it can be trusted.
  if (errors[0]) return { problem: 'broken_quotes', row: (errors[0].row ?? 0) + 1 };
  return { rows: rowsBelow(header, data, columns) };
}
