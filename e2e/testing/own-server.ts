import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startServer } from '../../scripts/harness/running-server.ts';
import { projectRoot } from '../../scripts/project-paths.ts';

/** A server that keeps its folder and its address through restarts, as its operator runs it. */
export async function ownServer(settings: Record<string, string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'tidy-own-'));
  const env: Record<string, string> = { DATA_DIR: join(folder, 'data'), ...settings };
  let running;
  return {
    folder,
    async start(more: Record<string, string> = {}) {
      running = await startServer({ ...env, ...more });
      env.PORT = new URL(running.url).port;
      return running;
    },
    command: (...words: string[]) =>
      promisify(execFile)(
        process.execPath,
        [join(projectRoot, 'apps/server/src/main.ts'), ...words],
        { env },
      ),
    async [Symbol.asyncDispose]() {
      await running?.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
