import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram, foldersOnPath } from './find-program.ts';
import { freePort } from './free-port.ts';
import { unprivileged, untilLogged } from './postgres.ts';

export type PoolMode = 'session' | 'transaction';

export function findPgBouncer(): string | undefined {
  return findProgram(['pgbouncer'], [...foldersOnPath(), '/usr/sbin']);
}

/** Starts PgBouncer on a free loopback port, with its default settings apart from the mode. */
export async function startPgBouncer(
  postgresUrl: string,
  mode: PoolMode,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const program = findPgBouncer();
  if (!program) throw new Error('PgBouncer was not found. Install it and put it on PATH.');
  const url = new URL(postgresUrl);
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'tidy-pgbouncer-'));
  const settings = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port}`,
    '[pgbouncer]',
    `listen_addr = ${url.hostname}`,
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_file = users.txt',
    `pool_mode = ${mode}`,
  ];
  await writeFile(join(folder, 'pgbouncer.ini'), settings.join('\n'));
  await writeFile(join(folder, 'users.txt'), `"${url.username}" "${url.password}"\n`);
  if (unprivileged) await chown(folder, unprivileged.uid, unprivileged.gid);

  const server = spawn(program, ['pgbouncer.ini'], {
    ...unprivileged,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(server, 'exit').finally(() => rm(folder, { recursive: true, force: true }));
  await untilLogged(server.stderr, 'process up', 'PgBouncer');
  url.port = String(port);
  return {
    url: url.href,
    async stop() {
      server.kill('SIGKILL');
      await exited;
    },
  };
}
