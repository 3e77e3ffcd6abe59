import { readLaunch } from '../cli/launch.ts';
import { openMedia } from '../cli/open-context.ts';
import { prepareDataFolder } from '../config/data-folder.ts';
import { StartupError } from '../config/startup-error.ts';
import { originOf } from '../http/listen.ts';
import { runChecks } from './checks.ts';
import { tryDatabase } from './database.ts';
import { tryMailLogin } from './mail.ts';
import { tryMedia } from './media.ts';
import { describePushSettings } from './push.ts';
import { parseReadings } from './readings.ts';
import type { Site } from './site.ts';

/** Tries each part that the server depends on. It sends nothing to anyone, and migrates nothing. */
export async function checkCommand(): Promise<void> {
  const launch = readLaunch();
  const { settings, pushSettings, print } = launch;
  const database = tryDatabase(settings);
  // If the database cannot be read, its own check reports that.
  const { json, isServing = false } = (await database.catch(() => null)) ?? {};
  const site: Site = {
    settings,
    publicUrl: settings.publicUrl ?? originOf(settings.host, settings.port),
    now: Date.now(),
    openMedia: () => prepareDataFolder(settings.dataDir).then(() => openMedia(launch)),
    readings: json ? parseReadings.assert(json) : undefined,
    isServing,
  };
  const results = await runChecks(site, {
    database: () => database,
    media: () => tryMedia(site),
    mail: () => tryMailLogin(settings),
    push: () => describePushSettings(pushSettings),
  });

  const row = (verdict: string, name: string, words: string): void =>
    print(`${verdict.padEnd(6)}${name.padEnd(10)}${words}`);
  for (const { name, verdict, found, advice } of results) {
    row(verdict === 'fail' ? 'FAIL' : verdict, name, found);
    for (const sentence of advice) row('', '', sentence);
  }
  const failed = results.filter(({ verdict }) => verdict === 'fail').map(({ name }) => name);
  if (failed.length > 0) throw new StartupError(`Mend before serving: ${failed.join(', ')}.`);
}
