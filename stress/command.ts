import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { projectRoot } from '../scripts/project-paths.ts';

/** Runs one of the server's commands to its end, and gives all that it printed. */
export function runCommand(
  env: Record<string, string>,
  ...words: string[]
): Promise<{ passed: boolean; output: string }> {
  const main = join(projectRoot, 'apps/server/src/main.ts');
  return new Promise((resolve) => {
    execFile(process.execPath, [main, ...words], { env }, (error, stdout, stderr) =>
      resolve({ passed: !error, output: stdout + stderr }),
    );
  });
}
