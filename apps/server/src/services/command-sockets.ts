import { once } from 'node:events';
import { chmod, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../context.ts';

type Command = 'backup' | 'check';

/** The shortest limit among the systems. A longer path would be cut, and so name another place. */
const MAX_SOCKET_PATH = 103;

function socketPath(dataDir: string, command: Command): string | null {
  const path = join(dataDir, `${command}.sock`);
  return Buffer.byteLength(path) <= MAX_SOCKET_PATH ? path : null;
}

/**
 * Only one process can open the embedded database, so the server hands a command what it needs
 * through a socket in its private folder. Gives the function that closes the socket.
 */
export async function answerCommand(
  { db, settings, log }: Pick<Context, 'db' | 'settings' | 'log'>,
  command: Command,
  answer: () => AsyncIterable<Uint8Array | string>,
): Promise<() => void> {
  const path = socketPath(settings.dataDir, command);
  if (db.kind !== 'embedded' || !path) return () => {};

  const closing = new AbortController();
  const { signal } = closing;
  const server = createServer((socket) => {
    pipeline(answer(), socket, { signal }).catch((err: unknown) => {
      log.warn({ err }, `The answer to a ${command} command was cut off`);
    });
  });
  try {
    // This process holds the folder's lock, so a socket that is there was left by a crash.
    await rm(path, { force: true });
    await once(server.listen({ path, signal }), 'listening');
    await chmod(path, 0o600);
  } catch (err) {
    log.warn({ err }, `The ${command} command can read the data only while this server is stopped`);
  }
  return () => closing.abort();
}

/** The answer of the server that is running on this folder, or null when there is none. */
export async function askRunningServer(
  dataDir: string,
  command: Command,
): Promise<AsyncIterable<Uint8Array> | null> {
  const path = socketPath(dataDir, command);
  if (!path) return null;
  const socket = connect(path);
  return once(socket, 'connect').then(
    () => socket,
    () => null,
  );
}
