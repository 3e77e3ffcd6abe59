import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { projectRoot } from '../project-paths.ts';

export interface SignInMail {
  readonly code: string;
  readonly link: string;
}

export interface RunningServer {
  readonly url: string;
  readonly pid: number;
  readonly dataDir: string;
  /** The oldest sign-in mail to this address that has not been read yet, once there is one. */
  readonly readMail: (email: string) => Promise<SignInMail>;
  /** Ends the server and deletes its data. */
  readonly stop: () => Promise<void>;
}

/** The shipped server as a process of its own, on a free port and a new data folder. */
export async function startServer(settings: Record<string, string> = {}): Promise<RunningServer> {
  const folder = await mkdtemp(join(tmpdir(), 'tidy-server-'));
  const dataDir = join(folder, 'data');
  const logPath = join(folder, 'server.log');
  const log = openSync(logPath, 'w');
  const child = spawn(process.execPath, [join(projectRoot, 'apps/server/src/main.ts')], {
    env: {
      PORT: '0',
      DATA_DIR: dataDir,
      WEB_DIR: process.env.WEB_DIR,
      CONSOLE_DIR: process.env.CONSOLE_DIR,
      SIGN_IN_LIMIT_PER_IP: '1000000',
      ...settings,
    },
    stdio: ['ignore', 'pipe', log],
  });
  closeSync(log);
  const { pid, stdout } = child;
  if (pid === undefined || !stdout) throw new Error('The server could not be started.');

  const ended = once(child, 'close');
  const lines = createInterface(stdout).setMaxListeners(0);
  const unread: string[] = [];
  lines.on('line', (line) => unread.push(line));

  async function readLine(start: string): Promise<string> {
    const index = unread.findIndex((line) => line.startsWith(start));
    if (index >= 0) return unread.splice(index, 1).join('').slice(start.length);
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`The server ended:\n${readFileSync(logPath, 'utf8')}`);
    }
    await Promise.race([once(lines, 'line'), ended]);
    return readLine(start);
  }

  return {
    url: await readLine('Open '),
    pid,
    dataDir,
    async readMail(email) {
      const [code = '', link = ''] = (await readLine(`Sign-in for ${email}: code `)).split(
        ', link ',
      );
      return { code, link };
    },
    async stop() {
      child.kill('SIGKILL');
      await ended;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
