import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

test('the demo asks for the port in PORT, and says so when it is taken', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  const { port } = holder.address();

  const demo = promisify(execFile)(process.execPath, [join(import.meta.dirname, 'run.ts')], {
    env: { PORT: String(port) },
  });
  onTestFinished(() => void demo.child.kill());
  await expect(demo).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Port ${port} is already in use.`),
  });
});
