import { dailyBackupJob } from '../backup/schedule.ts';
import { alertEditorsJob } from '../check/alert-editors.ts';
import { notingFailures } from '../check/jobs.ts';
import type { Context } from '../context.ts';
import { heedingClockJumps, watchClockJob } from '../db/clock-jumps.ts';
import type { Job } from '../db/job-queue.ts';

/** Adds the jobs that look after the server itself, and lets the checks see every failure. */
export function withServerJobs(context: Context, featureJobs: Job[]): Job[] {
  const watched = [...featureJobs, dailyBackupJob(context), watchClockJob(context)];
  return [
    ...watched.map((job) => notingFailures(context, heedingClockJumps(context, job))),
    alertEditorsJob(context),
  ];
}
