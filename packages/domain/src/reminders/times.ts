import { addDays, DAY_MS, type Day } from '../days.ts';
import { dayInZone, hourInZone } from '../time-zones.ts';

/** After an outage, a reminder may go this long after its hour. */
export const MAX_REMINDER_DELAY_MS = DAY_MS / 12;

export interface ReminderSettings {
  readonly timeZone: string;
  readonly reminderHour: number;
}

export interface ReminderTimes {
  /** When the user's reminder hour last began, and which day that was for them. */
  readonly last: { readonly day: Day; readonly at: number };
  readonly next: number;
}

/** The two reminder times between which `now` lies. All are epoch milliseconds. */
export function reminderTimes(
  { timeZone, reminderHour }: ReminderSettings,
  now: number,
): ReminderTimes {
  const timeOn = (day: Day): number => hourInZone(day, reminderHour, timeZone);
  const today = dayInZone(new Date(now), timeZone);
  const todays = timeOn(today);
  if (todays <= now) return { last: { day: today, at: todays }, next: timeOn(addDays(today, 1)) };
  const yesterday = addDays(today, -1);
  return { last: { day: yesterday, at: timeOn(yesterday) }, next: todays };
}
