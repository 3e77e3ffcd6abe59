import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { delimiter, join } from 'node:path';
import { projectRoot } from './project-paths.ts';

export type Command = readonly [program: string, ...args: string[]];

interface RunOptions {
  env?: NodeJS.ProcessEnv;
  /** Asks the program to stop. */
  signal?: AbortSignal;
  /** Takes what the program prints, which is otherwise shown. */
  print?: (text: string) => void;
}

const running = new Set<ChildProcess>();
let interruption: NodeJS.Signals | undefined;

/** Makes SIGINT and SIGTERM stop every running program, and this one once they have ended. */
export function stopProgramsOnSignal(): void {
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      interruption = signal;
      for (const child of running) child.kill(signal);
      exitIfInterrupted();
    });
  }
}

function exitIfInterrupted(): void {
  if (interruption && running.size === 0) process.exit(128 + constants.signals[interruption]);
}

/** Runs a program in the project's root, and throws if it fails. */
export async function run(
  command: Command,
  { env, signal, print }: RunOptions = {},
): Promise<void> {
  const [program, ...args] = command;
  const PATH = [join(projectRoot, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(program, args, {
    cwd: projectRoot,
    env: { ...process.env, PATH, ...env },
    stdio: print ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  if (print)
    for (const pipe of [child.stdout, child.stderr]) pipe?.setEncoding('utf8').on('data', print);
  signal?.addEventListener('abort', () => child.kill());
  running.add(child);
  try {
    await once(child, 'close');
  } catch (cause) {
    throw new Error(`Could not run \`${program}\`. Is it installed?`, { cause });
  } finally {
    running.delete(child);
    exitIfInterrupted();
  }
  if (child.exitCode !== 0) {
    const ending = child.signalCode ?? `exit code ${child.exitCode}`;
    throw new Error(`\`${command.join(' ')}\` failed (${ending}).`);
  }
}

export function workspaceScript(workspace: string, script: string): Command {
  return ['npm', 'run', '--silent', '--workspace', workspace, script];
}

/** Replaces this process with a Node script, so that its signals and exit code need no relay. */
export function becomeNodeScript(script: string, args: readonly string[]): never {
  if (!process.execve) throw new Error('This needs Linux, macOS or WSL.');
  return process.execve(process.execPath, [process.execPath, script, ...args], process.env);
}
