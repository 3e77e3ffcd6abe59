import { spawn } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { type } from 'arktype';
import { projectRoot } from '../project-paths.ts';

export interface SignInMail {
  readonly code: string;
  readonly link: string;
}

const parsePush = type('string.json.parse').to({
  title: 'string',
  body: 'string',
  data: { kind: 'string', refId: 'string | null', notificationId: 'string' },
});

export type Push = typeof parsePush.infer;

export interface RunningServer {
  readonly url: string;
  readonly pid: number;
  readonly dataDir: string;
  /** The oldest sign-in mail to this address that has not been read yet, once there is one. */
  readonly readMail: (email: string) => Promise<SignInMail>;
  /** Likewise for pushes to this device token, or to this Web Push endpoint. */
  readonly readPush: (token: string) => Promise<Push>;
  /** Likewise the rest of any printed line that starts this way, such as one of another mail. */
  readonly readLine: (start: string) => Promise<string>;
  /** All the printed lines that have not been read yet. */
  readonly takeLines: () => string[];
  readonly readLog: () => string;
  /** Ends the server with SIGKILL, and deletes its data unless `DATA_DIR` was given. */
  readonly stop: () => Promise<void>;
}

export interface ClockedServer extends RunningServer {
  /** Sets the server's clock, which runs on from there, and has it look for due reminders. */
  readonly setClock: (time: Date) => Promise<void>;
  /** Sets the clock of the whole process, and so that of the embedded database too. */
  readonly setSystemClock: (time: Date) => Promise<void>;
  /** Runs these jobs now, one after another, whether or not they succeed. */
  readonly runJobs: (...names: string[]) => Promise<void>;
}

/** The shipped server as a process of its own, on a free port and a new data folder. */
export function startServer(settings: Record<string, string> = {}): Promise<RunningServer> {
  return launch('main.ts', settings);
}

/** The same server from the tests' own entry point, the only one whose clock can be moved. */
export function startClockedServer(settings: Record<string, string> = {}): Promise<ClockedServer> {
  return launch('testing/clocked-main.ts', settings);
}

/** An installed command, run in `cwd`, which serves the web app and console that it came with. */
export function startInstalledServer(bin: string, cwd: string): Promise<RunningServer> {
  return launch(bin, { WEB_DIR: '', CONSOLE_DIR: '' }, cwd);
}

async function launch(
  entry: string,
  settings: Record<string, string>,
  cwd?: string,
): Promise<ClockedServer> {
  const folder = await mkdtemp(join(tmpdir(), 'tidy-server-'));
  const dataDir = settings.DATA_DIR ?? join(folder, 'data');
  const logPath = join(folder, 'server.log');
  const log = openSync(logPath, 'w');
  const child = spawn(process.execPath, [resolve(projectRoot, 'apps/server/src', entry)], {
    cwd,
    env: {
      PORT: '0',
      DATA_DIR: dataDir,
      WEB_DIR: process.env.WEB_DIR,
      CONSOLE_DIR: process.env.CONSOLE_DIR,
      SIGN_IN_LIMIT_PER_IP: '1000000',
      // No test may reach a real push service.
      WEB_PUSH: 'off',
      ...settings,
    },
    stdio: ['pipe', 'pipe', log],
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

  async function order(...words: string[]): Promise<void> {
    child.stdin?.write(`${words.join(' ')}\n`);
    await readLine(`Done: ${words.join(' ')}`);
  }

  return {
    url: await readLine('Open '),
    pid,
    dataDir,
    readLine,
    takeLines: () => unread.splice(0),
    readLog: () => readFileSync(logPath, 'utf8'),
    async readMail(email) {
      const [code = '', link = ''] = (await readLine(`Sign-in for ${email}: code `)).split(
        ', link ',
      );
      return { code, link };
    },
    async readPush(token) {
      return parsePush.assert(await readLine(`Push for ${hash('sha256', token).slice(0, 8)}: `));
    },
    setClock: (time) => order('clock', time.toISOString()),
    setSystemClock: (time) => order('system-clock', time.toISOString()),
    async runJobs(...names) {
      for (const name of names) await order('job', name);
    },
    async stop() {
      child.kill('SIGKILL');
      await ended;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
