import {
  agendaFor,
  MAX_REMINDER_DELAY_MS,
  remindersOn,
  reminderTimes,
  type Reminder,
  type ReminderSettings,
  type ReminderTimes,
} from '@tidy/domain';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { notify } from '../notifications/index.ts';
import { rebuildAgendas } from './agendas.ts';
import { lockDueUsers, notificationsFor, setNextLooks, type DueUser } from './queries.ts';

/** Call it under the user's lock, at onboarding and whenever their hour or zone changes. */
export async function scheduleReminders(
  tx: Sql,
  userId: string,
  settings: ReminderSettings,
  now: number,
): Promise<void> {
  await setNextLooks(tx, [userId], [new Date(reminderTimes(settings, now).next)]);
}

function remindersFor(user: DueUser, { day, at }: ReminderTimes['last'], now: number): Reminder[] {
  const { userId, journeys, wanted, remindAt, reminderHour } = user;
  const inTime = at >= remindAt.getTime() && now - at <= MAX_REMINDER_DELAY_MS;
  if (!wanted || !inTime) return [];
  return journeys.flatMap(({ id: journeyId, agenda, helperIds }) => {
    // A helper hears of each journey apart, and of their own besides.
    const scope = helperIds.includes(userId) ? [journeyId] : [];
    return remindersOn(agendaFor(agenda, userId, helperIds), day).map((reminder) => ({
      ...reminder,
      userId,
      journeyId,
      // A later hour reminds again. The same hour, met again in a zone further west, does not.
      topic: [reminder.about ?? reminder.reason, day, reminderHour, ...scope].join(' '),
      at: new Date(at),
    }));
  });
}

/** Working with a zone is slow, and thousands of users share one. */
function timesAt(now: number): (settings: ReminderSettings) => ReminderTimes {
  const known = new Map<string, ReminderTimes>();
  return (settings) => {
    const key = `${settings.timeZone} ${settings.reminderHour}`;
    const times = known.get(key) ?? reminderTimes(settings, now);
    known.set(key, times);
    return times;
  };
}

/**
 * A batch's reminders are stored together with the time of its users' next ones, so each is made
 * exactly once. Users whose agenda is stale are left for the next batch, and it is rebuilt between.
 */
export async function sendDueReminders(
  context: Pick<Context, 'db' | 'log'>,
  now: number,
): Promise<void> {
  const timesOf = timesAt(now);
  // Each is rebuilt once at most, or someone who keeps ticking would keep this run from ending.
  const rebuilt = new Set<string>();
  const staleIdsOf = ({ journeys }: DueUser): string[] =>
    journeys.filter(({ id, stale }) => stale && !rebuilt.has(id)).map(({ id }) => id);

  /** Returns the journeys to rebuild, or null when nobody is due. */
  async function remindBatch(tx: Sql): Promise<Set<string> | null> {
    const due = await lockDueUsers(tx, new Date(now));
    if (due.length === 0) return null;
    const users = due.filter((user) => staleIdsOf(user).length === 0);
    const reminders = users.flatMap((user) => remindersFor(user, timesOf(user).last, now));
    await notify(tx, await notificationsFor(tx, JSON.stringify(reminders)));
    await setNextLooks(
      tx,
      users.map(({ userId }) => userId),
      users.map((user) => new Date(timesOf(user).next)),
    );
    return new Set(due.flatMap(staleIdsOf));
  }

  for (;;) {
    const staleIds = await context.db.transaction(remindBatch);
    if (!staleIds) return;
    await rebuildAgendas(context, staleIds);
    for (const id of staleIds) rebuilt.add(id);
  }
}
