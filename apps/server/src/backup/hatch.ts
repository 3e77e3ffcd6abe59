import { once } from 'node:events';
import { chmod, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../context.ts';
import type { Bytes } from './archive.ts';
import { dump } from './dump.ts';

/** The shortest limit among the systems. A longer path would be cut, and so name another place. */
const MAX_SOCKET_PATH = 103;

function socketPath(dataDir: string): string | null {
  const path = join(dataDir, 'backup.sock');
  return Buffer.byteLength(path) <= MAX_SOCKET_PATH ? path : null;
}

/**
 * Only one process can open the embedded database, so the server hands a backup to whoever can
 * reach this socket in its private folder. Gives the function that closes it.
 */
export async function openHatch(
  context: Pick<Context, 'db' | 'media' | 'settings' | 'clock' | 'log'>,
): Promise<() => void> {
  const { db, settings, clock, log } = context;
  const path = socketPath(settings.dataDir);
  if (db.kind !== 'embedded' || !path) return () => {};

  const closing = new AbortController();
  const { signal } = closing;
  const server = createServer((socket) => {
    pipeline(dump(context, clock()), socket, { signal }).catch((err: unknown) => {
      log.warn({ err }, 'A backup was cut off');
    });
  });
  try {
    // This process holds the folder's lock, so a socket that is there was left by a crash.
    await rm(path, { force: true });
    await once(server.listen({ path, signal }), 'listening');
    await chmod(path, 0o600);
  } catch (err) {
    log.warn({ err }, 'The backup command will work only while this server is stopped');
  }
  return () => closing.abort();
}

/** A backup from the server that is running on this folder, or null when none answers. */
export async function askRunningServer(dataDir: string): Promise<Bytes | null> {
  const path = socketPath(dataDir);
  if (!path) return null;
  const socket = connect(path);
  return once(socket, 'connect').then(
    () => socket,
    () => null,
  );
}
