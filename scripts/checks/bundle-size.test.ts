import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { temporaryTree } from '../testing/temporary-tree.ts';
import { checkFirstLoad } from './bundle-size.ts';

/** Text that gzips to a little more than this size. */
const script = (kilobytes) => randomBytes(kilobytes * 1000).toString('base64');

const buildWith = (entryKilobytes) =>
  temporaryTree({
    'index.html': `<script data-catalogs='{"en":"/en.js","ja":"/ja.js"}'></script>
      <script src="/runtime.js" defer></script><script src="/entry.js" defer></script>`,
    'runtime.js': script(20),
    'entry.js': script(entryKilobytes),
    'en.js': script(30),
    'ja.js': script(50),
    'lazy.js': script(200),
  }).root;

test('the first load is the scripts of the page and its largest catalog', () => {
  expect(checkFirstLoad(buildWith(320))).toMatch(/is 39\d\.\d kB/);
});

test('a first load above 480 kB fails', () => {
  expect(() => checkFirstLoad(buildWith(411))).toThrow(/is 4[89]\d\.\d kB.*may be 480\.0 kB/);
});

test('a page whose scripts cannot be found does not pass as empty', () => {
  expect(() => checkFirstLoad(temporaryTree({ 'index.html': '<p>' }).root)).toThrow(
    'names no script',
  );
});
