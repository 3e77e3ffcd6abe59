import { readLaunch } from '../launch.ts';
import { errorReason } from '../error-facts.ts';
import { StartupError } from '../startup-error.ts';
import { checkDatabase } from './database.ts';
import type { Finding } from './finding.ts';
import { checkMail } from './mail.ts';
import { checkMedia } from './media.ts';
import { checkPush } from './push.ts';
import { checkSettings } from './settings.ts';

/** Tries each part that the server depends on. It sends nothing to anyone, and migrates nothing. */
export async function runChecks(): Promise<void> {
  const launch = readLaunch();
  const { settings, pushSettings, print } = launch;
  const checks: Record<string, () => Finding | Promise<Finding>> = {
    settings: () => checkSettings(settings),
    database: () => checkDatabase(settings),
    media: () => checkMedia(launch),
    mail: () => checkMail(settings),
    push: () => checkPush(pushSettings),
  };
  const row = (verdict: string, name: string, words: string): void =>
    print(`${verdict.padEnd(6)}${name.padEnd(10)}${words}`);

  const failed: string[] = [];
  for (const [name, check] of Object.entries(checks)) {
    try {
      const { found, advice = [] } = await check();
      row(advice.length > 0 ? 'note' : 'ok', name, found);
      for (const sentence of advice) row('', '', sentence);
    } catch (error) {
      failed.push(name);
      row('FAIL', name, errorReason(error));
    }
  }
  if (failed.length > 0) throw new StartupError(`Mend before serving: ${failed.join(', ')}.`);
}
