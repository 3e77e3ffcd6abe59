import { expect, test } from 'vitest';
import { temporaryTree } from '../testing/temporary-tree.ts';
import { matchesLockFile } from './dependencies.ts';

const koa = { 'node_modules/koa': { version: '3.0.0' } };
const lock = JSON.stringify({
  packages: { '': {}, ...koa, 'node_modules/fsevents': { version: '2.0.0', optional: true } },
});

function matches(packages: object) {
  const { root } = temporaryTree({
    'package-lock.json': lock,
    'node_modules/.package-lock.json': JSON.stringify({ packages }),
  });
  return matchesLockFile(root);
}

test('a fresh clone needs an install', () => {
  expect(matchesLockFile(temporaryTree({ 'package-lock.json': lock }).root)).toBe(false);
});

test('an install is current without the packages meant for other systems', () => {
  expect(matches(koa)).toBe(true);
});

test('an install is stale when a package was added, upgraded or removed', () => {
  expect(matches({})).toBe(false);
  expect(matches({ 'node_modules/koa': { version: '2.0.0' } })).toBe(false);
  expect(matches({ ...koa, 'node_modules/express': { version: '5.0.0' } })).toBe(false);
});

test("an install is stale when an older Node skipped this machine's native package", () => {
  const native = { version: '1.0.0', optional: true, os: [process.platform], cpu: [process.arch] };
  const glibc = { 'node_modules/engine-gnu': native };
  const packages = { ...glibc, 'node_modules/engine-musl': native };
  const matchesWith = (installed: object) =>
    matchesLockFile(
      temporaryTree({
        'package-lock.json': JSON.stringify({ packages }),
        'node_modules/.package-lock.json': JSON.stringify({ packages: installed }),
      }).root,
    );
  expect([matchesWith({}), matchesWith(glibc)]).toEqual([false, true]);
});
