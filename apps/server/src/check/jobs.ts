import { BACKUP_JOB } from '../backup/schedule.ts';
import { StartupError } from '../config/startup-error.ts';
import type { Context } from '../context.ts';
import { isInDoubt } from '../db/clock-jumps.ts';
import type { Job } from '../db/job-queue.ts';
import { clearTrouble, noteTrouble } from '../db/troubles.ts';
import { DAY } from '../durations.ts';
import { errorReason } from '../error-facts.ts';
import { adviceOf, type Finding } from './finding.ts';
import { moment, type Site } from './site.ts';

/** Keeps the cause of a job's failure for the checks, until a run succeeds. */
export function notingFailures(context: Context, job: Job): Job {
  const name = `job ${job.name}` as const;
  // An earlier process may have noted a failure, so the first success clears it in any case.
  let mayBeNoted = true;
  return {
    ...job,
    async run(stopping?: AbortSignal) {
      await job.run(stopping).catch(async (error: unknown) => {
        mayBeNoted = true;
        if (!stopping?.aborted) await noteTrouble(context, name, errorReason(error));
        throw error;
      });
      if (mayBeNoted) await clearTrouble(context.db, name);
      mayBeNoted = false;
    },
  };
}

export function checkJobs({ readings, now, isServing }: Site): Finding {
  if (!readings) return { found: 'Their state is in the database, which was not read.' };
  const { troubles, backlogs, clockJumpedAt } = readings;
  // Every job runs at least hourly, so an older failure is from before the server was switched off.
  const failures = troubles
    .filter(({ name, seenAt }) => name.startsWith('job ') && now - seenAt < DAY)
    .filter(({ name }) => name !== `job ${BACKUP_JOB}`)
    .map(({ name, cause }) => `The ${name} failed (${cause}).`);
  const late = Object.entries(backlogs).flatMap(([work, { isLate }]) => (isLate ? work : []));
  const faults = adviceOf(
    ...failures,
    late.length > 0 &&
      `Some work is overdue: ${late.join(', ')}. Check the log, and that a process runs with ROLE=work or both.`,
  );
  if (isServing && faults.length > 0) throw new StartupError(faults.join(' '));
  return {
    found: faults.length > 0 ? 'They are behind.' : 'None has failed, and nothing is overdue.',
    advice: adviceOf(
      ...faults,
      clockJumpedAt !== null &&
        isInDoubt(clockJumpedAt, now) &&
        `The clock has jumped months ahead, to ${moment(clockJumpedAt)}. If that is wrong, set it within a day, after which all that seems expired is erased.`,
    ),
  };
}
