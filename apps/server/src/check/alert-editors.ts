import { randomUUID } from 'node:crypto';
import type { Context } from '../context.ts';
import { statement } from '../db/database.ts';
import { FailingChecks, type FailingCheck } from '../db/failing-checks.ts';
import type { Job } from '../db/job-queue.ts';
import { isOutage } from '../db/outage.ts';
import { DAY, MINUTE } from '../durations.ts';
import { runChecks, runningSite, type CheckResult } from './checks.ts';

const keepOnly = statement<[failing: string]>(`
  WITH failing AS (SELECT * FROM json_populate_recordset(NULL::failing_checks, $1)),
  passing AS (DELETE FROM failing_checks WHERE name NOT IN (SELECT name FROM failing))
  INSERT INTO failing_checks AS kept TABLE failing
  ON CONFLICT (name) DO UPDATE SET since = excluded.since, mailed = kept.mailed OR excluded.mailed`);

/** Returns the rows that it changed, so that only one of two workers sends the mail. */
const setMailed = statement<[names: string[], mailed: boolean], { name: string }>(
  'UPDATE failing_checks SET mailed = $2 WHERE name = ANY($1) AND mailed <> $2 RETURNING name',
);

function unlessOutage<Result>(attempt: Promise<Result>): Promise<Result | null> {
  return attempt.catch((error: unknown) => {
    if (isOutage(error)) return null;
    throw error;
  });
}

/** Says whether it reached anyone. It is in English, as the console is. */
async function mailEditors(
  { settings, mailer, publicUrl }: Context,
  faults: CheckResult[],
): Promise<boolean> {
  const title = 'Your tidying server needs attention';
  const sendTo = (to: string): Promise<boolean> =>
    mailer.sendNow(randomUUID(), {
      to,
      subject: `${title}: ${faults.map(({ name }) => name).join(', ')}`,
      title,
      blocks: [
        {
          kind: 'text',
          text: `This has lasted for a day at ${publicUrl}. Pass it on to whoever runs the server.`,
        },
        ...faults.map(({ name, found }) => ({ kind: 'text' as const, text: `${name}: ${found}` })),
        { kind: 'button', text: 'Open the status page', url: `${publicUrl}/console/status` },
        { kind: 'small', text: 'Editors get one such mail for each fault.' },
      ],
    });
  return (await Promise.all(settings.editorEmails.map(sendTo))).includes(true);
}

/**
 * Mails the editors once about each check that has failed for a day. The database itself may be
 * what failed, so the job also keeps its state in memory, and sends directly and not by the outbox.
 */
export function alertEditorsJob(context: Context): Job {
  const { db, clock, log } = context;
  let remembered: FailingCheck[] = [];

  async function remember(faults: CheckResult[]): Promise<void> {
    const known = [...((await unlessOutage(db.manager.find(FailingChecks))) ?? []), ...remembered];
    remembered = faults.map(({ name, found }) => {
      const earlier = known.filter((check) => check.name === name);
      if (earlier.length === 0) log.warn({ check: name, found }, 'A check fails');
      const since = new Date(Math.min(clock(), ...earlier.map((check) => check.since.getTime())));
      return { name, since, mailed: earlier.some(({ mailed }) => mailed) };
    });
    await unlessOutage(keepOnly(db, JSON.stringify(remembered)));
  }

  async function run(): Promise<void> {
    const results = await runChecks(await runningSite(context));
    const faults = results.filter(({ verdict }) => verdict === 'fail');
    await remember(faults);

    const due = remembered.filter(
      ({ since, mailed }) => !mailed && clock() - since.getTime() >= DAY,
    );
    if (due.length === 0) return;
    const claimed =
      (await unlessOutage(
        setMailed(
          db,
          due.map(({ name }) => name),
          true,
        ),
      )) ?? due;
    const names = claimed.map(({ name }) => name);
    if (names.length === 0) return;
    if (
      await mailEditors(
        context,
        faults.filter(({ name }) => names.includes(name)),
      )
    ) {
      for (const check of due) check.mailed = true;
    } else {
      await unlessOutage(setMailed(db, names, false));
    }
  }

  // The first run comes after the first backup, and after the work that piled up while it was off.
  return { name: 'alert-editors', firstAfter: 10 * MINUTE, every: 15 * MINUTE, run };
}
