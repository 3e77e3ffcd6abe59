import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce } from '../progress.ts';
import { projectRoot } from '../project-paths.ts';
import { run } from '../run-program.ts';

export async function installDependencies(): Promise<void> {
  if (matchesLockFile(projectRoot)) return;
  announce('Installing dependencies');
  await run(['npm', 'ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']);
}

/** Asks npm's own record of node_modules, so that an install made by hand counts too. */
export function matchesLockFile(root: string): boolean {
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = readPackages(record);
  const locked = readPackages(join(root, 'package-lock.json'));
  // Under an older Node, npm silently skips the native packages that ask for a newer one.
  const present = new Set([...installed.keys()].map(withoutLibc));

  return (
    [...installed].every(([path, { release }]) => locked.get(path)?.release === release) &&
    [...locked].every(([path, { optional }]) => optional || installed.has(path)) &&
    [...locked].every(([path, { native }]) => !native || present.has(withoutLibc(path)))
  );
}

/** Of a native package's builds for glibc and for musl, one is enough. */
const withoutLibc = (path: string): string => path.replace(/-?(gnu|glibc|musl)\b/, '');

const lists = (list: unknown, value: string): boolean =>
  Array.isArray(list) && list.includes(value);

interface Package {
  release: string;
  optional: boolean;
  /** It is built for this very system and processor. */
  native: boolean;
}

function readPackages(lockFile: string): Map<string, Package> {
  const { packages } = fieldsOf(JSON.parse(readFileSync(lockFile, 'utf8')));
  return new Map(
    Object.entries(fieldsOf(packages))
      .filter(([path]) => path.includes('node_modules/'))
      .map(([path, entry]) => {
        const { version, integrity, optional, devOptional, os, cpu } = fieldsOf(entry);
        const release = JSON.stringify([version, integrity]);
        const native = lists(os, process.platform) && lists(cpu, process.arch);
        return [path, { release, optional: Boolean(optional ?? devOptional), native }];
      }),
  );
}

function fieldsOf(value: unknown): Record<string, unknown> {
  return typeof value === 'object' ? { ...value } : {};
}
