import { EntitySchema } from 'typeorm';
import { DAY, HOUR, MINUTE } from '../durations.ts';
import type { Log } from '../log.ts';
import { statement, type Database, type Sql } from './database.ts';
import type { Job } from './job-queue.ts';

interface Site {
  db: Database;
  log: Log;
}

/** When the clock was last `seen`, and where it last `jumped` to. It is the database's clock. */
export const ClockMarks = new EntitySchema<{ name: 'seen' | 'jumped'; at: Date }>({
  name: 'clock_marks',
  columns: { name: { type: 'text', primary: true }, at: { type: 'timestamptz' } },
});

/** A longer gap than this is more likely a wrong clock than a server that was switched off. */
const LONGEST_PAUSE = 60 * DAY;

/** A clock that has jumped ahead is believed once it has stayed there for a day. */
export const isInDoubt = (jumpedAt: number, now: number): boolean =>
  now >= jumpedAt && now - jumpedAt < DAY;

const readMarks = statement<[], { now: Date; seen: Date; jumped: Date | null }>(`
  SELECT now(), coalesce((SELECT at FROM clock_marks WHERE name = 'seen'), now()) AS seen,
    (SELECT at FROM clock_marks WHERE name = 'jumped') AS jumped`);

/**
 * Resets the times that were stored while the clock was ahead. Otherwise mails would wait, and
 * limits would last, until that future time really comes.
 */
const BRING_BACK_FROM_THE_FUTURE = `
  DELETE FROM rate_limits;
  DELETE FROM sign_ins WHERE created_at > now();
  UPDATE mail_outbox SET due_at = now() WHERE due_at > now();
  UPDATE pushes SET due_at = now() WHERE due_at > now();
  UPDATE users SET remind_at = now() WHERE remind_at > now();
  UPDATE users SET weekly_mail_at = now() WHERE weekly_mail_at > now()`;

/** Deals with any jump since the last look, and says whether the time can be believed. */
async function lookAtClock(tx: Sql, log: Log): Promise<boolean> {
  const [marks] = await readMarks(tx);
  if (!marks) throw new Error('The database did not tell the time.');
  const { now, seen, jumped } = marks;
  const gap = now.getTime() - seen.getTime();
  await tx.manager.upsert(ClockMarks, { name: 'seen', at: now }, ['name']);
  if (gap > LONGEST_PAUSE) {
    log.warn({ from: seen }, 'The clock has jumped ahead, so nothing expires for a day');
    await tx.manager.upsert(ClockMarks, { name: 'jumped', at: now }, ['name']);
    return false;
  }
  if (gap < -HOUR) {
    log.warn({ from: seen }, 'The clock has gone back');
    await tx.query({ text: BRING_BACK_FROM_THE_FUTURE });
  }
  return !jumped || !isInDoubt(jumped.getTime(), now.getTime());
}

const isClockBelieved = ({ db, log }: Site): Promise<boolean> =>
  db.transaction((tx) => lookAtClock(tx, log));

export function watchClockJob(site: Site): Job {
  return {
    name: 'watch-clock',
    every: MINUTE,
    async run() {
      await isClockBelieved(site);
    },
  };
}

/** Keeps a job from erasing by age while a wrong clock may make everything look old. */
export function heedingClockJumps(site: Site, job: Job): Job {
  if (!('erasesByAge' in job)) return job;
  return {
    ...job,
    async run() {
      if (await isClockBelieved(site)) await job.run();
    },
  };
}
