import { createInterface } from 'node:readline/promises';
import { readSettings, type Settings } from '../config/settings.ts';
import { createLog, type Log } from '../log.ts';
import { readPushSettings, type PushSettings } from '../services/push/settings.ts';

/** What every command takes from the process that it runs in. */
export interface Launch {
  settings: Settings;
  pushSettings: PushSettings;
  log: Log;
  /** Writes a line for the operator. */
  print: (line: string) => void;
  /** Asks the operator. Without a terminal, the answer is no. */
  confirm: (question: string) => Promise<boolean>;
}

async function confirm(question: string): Promise<boolean> {
  if (!process.stdin.isTTY) return false;
  const terminal = createInterface(process.stdin, process.stdout);
  // Ctrl+C and Ctrl+D reject.
  const answer = await terminal.question(`${question} [y/N] `).catch(() => '');
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}

export function readLaunch(environment = process.env): Launch {
  // All that a command writes is private to its own user.
  process.umask(0o077);
  const settings = readSettings(environment);
  return {
    settings,
    pushSettings: readPushSettings(environment),
    log: createLog(settings.logLevel, process.stderr),
    print: (line) => void process.stdout.write(`${line}\n`),
    confirm,
  };
}
