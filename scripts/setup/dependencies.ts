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

  return (
    [...installed].every(([path, { release }]) => locked.get(path)?.release === release) &&
    [...locked].every(([path, { optional }]) => optional || installed.has(path))
  );
}

function readPackages(lockFile: string): Map<string, { release: string; optional: boolean }> {
  const { packages } = fieldsOf(JSON.parse(readFileSync(lockFile, 'utf8')));
  return new Map(
    Object.entries(fieldsOf(packages))
      .filter(([path]) => path.includes('node_modules/'))
      .map(([path, entry]) => {
        const { version, integrity, optional, devOptional } = fieldsOf(entry);
        const release = JSON.stringify([version, integrity]);
        return [path, { release, optional: Boolean(optional ?? devOptional) }];
      }),
  );
}

function fieldsOf(value: unknown): Record<string, unknown> {
  return typeof value === 'object' ? { ...value } : {};
}
