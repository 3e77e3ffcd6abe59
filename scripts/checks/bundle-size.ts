import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

export const FIRST_LOAD_BYTES = 480_000;

const kilobytes = (bytes: number): string => `${(bytes / 1000).toFixed(1)} kB`;

/** Gzipped bytes of the page's scripts, with the largest of the catalogs, of which it takes one. */
function firstLoadBytes(folder: string): number {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const sizesOf = (pattern: RegExp): number[] =>
    (page.match(pattern) ?? []).map(
      (url) => gzipSync(readFileSync(join(folder, url)), { level: 9 }).length,
    );
  const scripts = sizesOf(/(?<=<script src=")[^"]+/g);
  const catalogs = sizesOf(/(?<=":")\/[^"]+\.js/g);
  if (scripts.length === 0 || catalogs.length === 0) {
    throw new Error(`The page in ${folder} names no script, or no catalog.`);
  }
  return scripts.reduce((sum, size) => sum + size, Math.max(...catalogs));
}

/** Throws when a built web app needs too much script before its first screen. */
export function checkFirstLoad(folder: string): string {
  const bytes = firstLoadBytes(folder);
  const summary = `The first load is ${kilobytes(bytes)} of gzipped script, and may be ${kilobytes(FIRST_LOAD_BYTES)}.`;
  if (bytes > FIRST_LOAD_BYTES)
    throw new Error(`${summary} Move code behind lazyScreen or lazyPart.`);
  return summary;
}
