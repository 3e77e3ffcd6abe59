import { hash } from 'node:crypto';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Changes when a matching file is added, removed, renamed or edited. Tests do not count. */
export function contentHash(root: string, patterns: readonly string[]): string {
  const files = globSync([...patterns], { cwd: root })
    .filter((file) => !/\.test\.|\/testing\//.test(file) && statSync(join(root, file)).isFile())
    .toSorted();
  const entries = files.map((file) => [file, hash('sha256', readFileSync(join(root, file)))]);
  return hash('sha256', JSON.stringify(entries));
}
