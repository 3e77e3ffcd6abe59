import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function foldersOnPath(): string[] {
  return (process.env.PATH ?? '').split(delimiter).filter(Boolean);
}

/** The full path of the first of `names` that one of the folders holds. */
export function findProgram(
  names: readonly string[],
  folders: readonly string[] = foldersOnPath(),
): string | undefined {
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
}
