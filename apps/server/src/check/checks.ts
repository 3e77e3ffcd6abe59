import type { RouteReply } from '@tidy/api';
import { StartupError } from '../config/startup-error.ts';
import type { Context } from '../context.ts';
import { checkBackups } from './backups.ts';
import { outcomeOf, type Finding } from './finding.ts';
import { checkJobs } from './jobs.ts';
import { checkMail } from './mail.ts';
import { checkMedia } from './media.ts';
import { checkProxy } from './proxy.ts';
import { checkPush } from './push.ts';
import { parseReadings, takeReadings } from './readings.ts';
import { checkSettings } from './settings.ts';
import type { Site } from './site.ts';

export type CheckResult = RouteReply<'GET /api/editor/status'>['checks'][number];

type CheckName = CheckResult['name'];

/** Steps that are too costly to repeat all day, and that the `check` command puts before a check. */
type Trials = Partial<Record<CheckName, () => Finding | Promise<Finding>>>;

function checkDatabase({ readings, isServing }: Site): Finding {
  if (isServing && !readings) throw new StartupError('It does not answer. The log says why.');
  return { found: readings ? 'It is up to date.' : '' };
}

/** The one list behind the console's status page, the `check` command, the metrics and the alert. */
const CHECKS: [CheckName, (site: Site) => Finding | Promise<Finding>][] = [
  ['settings', checkSettings],
  ['proxy', checkProxy],
  ['database', checkDatabase],
  ['media', checkMedia],
  ['mail', checkMail],
  ['push', checkPush],
  ['backups', checkBackups],
  ['jobs', checkJobs],
];

export async function runChecks(site: Site, trials: Trials = {}): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  for (const [name, check] of CHECKS) {
    const trial = trials[name] ?? (() => ({ found: '' }));
    results.push({ name, ...(await outcomeOf(trial, () => check(site))) });
  }
  return results;
}

export async function runningSite(context: Context): Promise<Site> {
  const { db, settings, publicUrl, clock, log } = context;
  const readings = await takeReadings((config) => db.query(config), clock()).then(
    (json) => parseReadings.assert(json),
    (err: unknown) => {
      log.error({ err }, 'The checks could not read the database');
      return undefined;
    },
  );
  return {
    settings,
    publicUrl,
    now: clock(),
    openMedia: async () => context,
    readings,
    isServing: true,
  };
}
