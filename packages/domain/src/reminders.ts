import type { Day } from './days.ts';
import type { Journey } from './journey.ts';
import { openItems } from './journey-queries.ts';
import { isPaused, type Pause } from './pause.ts';

interface Tally {
  count: number;
  /** The first of them in the list. */
  itemId: string;
}

interface AgendaDay {
  readonly day: Day;
  readonly open: Tally;
  /** Those of the open items whose reminder is on. */
  readonly reminding: Tally | null;
}

/** All that reminders need to know of a journey: its pause, then its open items by due day. */
export type Agenda = readonly (AgendaDay | { readonly pause: Pause })[];

export interface Reminder extends Tally {
  reason: 'due' | 'overdue';
}

function countIn(tallies: Map<Day, Tally>, day: Day, itemId: string): void {
  const tally = tallies.get(day);
  if (tally) tally.count += 1;
  else tallies.set(day, { count: 1, itemId });
}

export function agendaOf(journey: Journey): Agenda {
  const opens = new Map<Day, Tally>();
  const remindings = new Map<Day, Tally>();
  for (const { id, dueDate, reminderOn } of openItems(journey)) {
    countIn(opens, dueDate, id);
    if (reminderOn) countIn(remindings, dueDate, id);
  }
  const days = [...opens]
    .map(([day, open]) => ({ day, open, reminding: remindings.get(day) ?? null }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  return journey.pause ? [{ pause: journey.pause }, ...days] : days;
}

/** One reminder for what is due on the day, and one summary of what is overdue by then. */
export function remindersOn(agenda: Agenda, today: Day): Reminder[] {
  if (agenda.some((entry) => 'pause' in entry && isPaused(entry, today))) return [];
  const days = agenda.filter((entry) => 'day' in entry);
  const reminders: Reminder[] = [];
  const due = days.find(({ day }) => day === today)?.reminding;
  if (due) reminders.push({ reason: 'due', ...due });

  const past = days.filter(({ day }) => day < today);
  if (past[0]) {
    const count = past.reduce((sum, { open }) => sum + open.count, 0);
    reminders.push({ reason: 'overdue', count, itemId: past[0].open.itemId });
  }
  return reminders;
}
