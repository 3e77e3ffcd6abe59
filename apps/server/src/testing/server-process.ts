import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { callerOf } from './test-server.ts';

/** The shipped entry point as a process of its own, for the running test. */
export function spawnServer(env: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, [join(import.meta.dirname, '../main.ts'), ...args], {
    env: { PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => {
    await stop('SIGKILL');
  });

  const printed = (pattern: RegExp) =>
    vi.waitFor(
      () => {
        const match = pattern.exec(output.stdout)?.[1];
        if (!match) throw new Error(`Nothing like ${pattern} in ${JSON.stringify(output)}`);
        return match;
      },
      { timeout: 45_000 },
    );

  return {
    ended,
    stop,
    printed,
    async ready() {
      const url = await printed(/^Open (\S+)\n/m);
      return { url, call: callerOf(url) };
    },
  };
}
