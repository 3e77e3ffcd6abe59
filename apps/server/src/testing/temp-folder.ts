import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export const newFolder = () => mkdtempSync(join(tmpdir(), 'tidy-test-'));
export const removeFolder = (folder: string) => rmSync(folder, { recursive: true, force: true });

/** A folder that lasts as long as the running test. */
export function tempFolder() {
  const folder = newFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}
