import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { globSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { findProgram, foldersOnPath } from './find-program.ts';
import { freePort } from './free-port.ts';
import { cacheDir } from './project-paths.ts';

export interface ThrowAwayPostgres {
  /** Connects as the superuser. */
  url: string;
  /** Of the process that all its others descend from. */
  pid: () => number | undefined;
  /** SIGINT stops it cleanly and SIGQUIT as a crash would. Its data stays. */
  halt: (signal: 'SIGINT' | 'SIGQUIT') => Promise<void>;
  /** Starts it again after `halt`, on the same port. */
  restart: () => Promise<void>;
  /** Stops the server and deletes its data. */
  stop: () => Promise<void>;
}

export const cachedPostgresDir = join(cacheDir, 'postgres');

const host = '127.0.0.1';

/** Postgres and PgBouncer refuse to run as root, so root starts them as `nobody`. */
export const unprivileged = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

/** The folder that holds `initdb` and `postgres`. Debian keeps it off PATH. */
export function findPostgres(): string | undefined {
  const initdb = findProgram(
    ['initdb'],
    [...foldersOnPath(), ...globSync('/usr/lib/postgresql/*/bin'), join(cachedPostgresDir, 'bin')],
  );
  return initdb && dirname(realpathSync(initdb));
}

/** Starts an empty Postgres on a free loopback port. Unless `durable`, it never waits for the disk. */
export async function startPostgres({
  durable,
  within = tmpdir(),
}: {
  durable: boolean;
  within?: string;
}): Promise<ThrowAwayPostgres> {
  const binaries = findPostgres();
  if (!binaries) throw new Error('Postgres was not found. Install it and put `initdb` on PATH.');

  const folder = await mkdtemp(join(within, 'tidy-postgres-'));
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true, force: true });
  try {
    if (unprivileged) await chown(folder, unprivileged.uid, unprivileged.gid);
    const options = { ...unprivileged, cwd: folder };

    const password = randomUUID();
    await writeFile(join(folder, 'password'), password);
    await promisify(execFile)(join(binaries, 'initdb'), initdbArguments, options);

    const port = await freePort();
    const launch = async (): Promise<{ server: ChildProcess; exited: Promise<unknown> }> => {
      const server = spawn(join(binaries, 'postgres'), serverArguments(port, durable), {
        ...options,
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      const exited = once(server, 'exit');
      await untilLogged(server.stderr, 'ready to accept connections', 'Postgres');
      return { server, exited };
    };
    let running = await launch();
    const halt = async (signal: NodeJS.Signals): Promise<void> => {
      running.server.kill(signal);
      await running.exited;
    };

    return {
      url: `postgres://postgres:${password}@${host}:${port}/postgres`,
      pid: () => running.server.pid,
      halt,
      async restart() {
        running = await launch();
      },
      async stop() {
        await halt('SIGINT');
        await removeFolder();
      },
    };
  } catch (error) {
    await removeFolder();
    throw error;
  }
}

const initdbArguments = [
  '--pgdata=data',
  '--username=postgres',
  '--auth=password',
  '--pwfile=password',
  '--encoding=UTF8',
  '--no-locale',
  '--no-sync',
];

function serverArguments(port: number, durable: boolean): string[] {
  const settings = [`listen_addresses=${host}`, `port=${port}`, 'unix_socket_directories='];
  if (!durable) settings.push('fsync=off', 'synchronous_commit=off', 'full_page_writes=off');
  return ['-D', 'data', ...settings.map((setting) => `--${setting}`)];
}

export function untilLogged(log: Readable, readyWords: string, program: string): Promise<void> {
  return new Promise((resolve, reject) => {
    let text = '';
    log.on('data', function watch(chunk) {
      text += String(chunk);
      if (!text.includes(readyWords)) return;
      log.off('data', watch).resume();
      resolve();
    });
    log.on('end', () => reject(new Error(`${program} did not start:\n${text}`)));
  });
}
