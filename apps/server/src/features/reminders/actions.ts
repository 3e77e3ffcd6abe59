import {
  agendaFor,
  MAX_REMINDER_DELAY_MS,
  remindersOn,
  reminderTimes,
  type Reminder,
  type ReminderSettings,
  type ReminderTimes,
} from '@tidy/domain';
import type { Database, Sql } from '../../db/database.ts';
import {
  addBagReminders,
  addItemReminders,
  lockDueUsers,
  setNextLooks,
  type DueUser,
} from './queries.ts';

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

/** A batch's entries and its users' next looks are stored together, so each is made exactly once. */
export async function sendDueReminders(db: Database, now: number): Promise<void> {
  const timesOf = timesAt(now);

  async function remindBatch(tx: Sql): Promise<boolean> {
    const users = await lockDueUsers(tx, new Date(now));
    if (users.length === 0) return false;
    const reminders = users.flatMap((user) => remindersFor(user, timesOf(user).last, now));
    await addItemReminders(tx, JSON.stringify(reminders.filter(({ about }) => about !== 'bags')));
    await addBagReminders(tx, JSON.stringify(reminders.filter(({ about }) => about === 'bags')));
    await setNextLooks(
      tx,
      users.map(({ userId }) => userId),
      users.map((user) => new Date(timesOf(user).next)),
    );
    return true;
  }

  let more = true;
  while (more) more = await db.transaction(remindBatch);
}
