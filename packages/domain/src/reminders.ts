import { daysBetween, type Day } from './days.ts';
import type { Journey } from './journey.ts';
import { openItems } from './journey-queries.ts';
import { isPaused, type Pause } from './pause.ts';

interface Tally {
  count: number;
  /** The first of them in the list, be they items or bags. */
  itemId: string;
}

interface AgendaDay {
  readonly day: Day;
  readonly open: Tally;
  /** Those of the open items whose reminder is on. */
  readonly reminding: Tally | null;
}

interface BagDay {
  readonly leaveBy: Day;
  readonly bags: Tally;
}

/** All that reminders need to know of a journey: its pause, then open items and bags by day. */
export type Agenda = readonly (AgendaDay | BagDay | { readonly pause: Pause })[];

export interface Reminder extends Tally {
  reason: 'due' | 'overdue';
  about?: 'bags';
}

function countIn(tallies: Map<Day, Tally>, day: Day, itemId: string): void {
  const tally = tallies.get(day);
  if (tally) tally.count += 1;
  else tallies.set(day, { count: 1, itemId });
}

function bagDaysOf(journey: Journey): BagDay[] {
  const waiting = new Map<Day, Tally>();
  for (const { id, leaveBy, goneAt } of journey.bags) if (!goneAt) countIn(waiting, leaveBy, id);
  return [...waiting]
    .map(([leaveBy, bags]) => ({ leaveBy, bags }))
    .sort((a, b) => (a.leaveBy < b.leaveBy ? -1 : 1));
}

/** On a bag's day, three days later, and then weekly. The oldest sets that rhythm for all. */
function bagReminders(days: readonly BagDay[], today: Day): Reminder[] {
  const due = days.find(({ leaveBy }) => leaveBy === today);
  if (due) return [{ about: 'bags', reason: 'due', ...due.bags }];
  const past = days.filter(({ leaveBy }) => leaveBy < today);
  if (!past[0]) return [];
  const waited = daysBetween(past[0].leaveBy, today);
  if (waited !== 3 && waited % 7 !== 0) return [];
  const count = past.reduce((sum, { bags }) => sum + bags.count, 0);
  return [{ about: 'bags', reason: 'overdue', count, itemId: past[0].bags.itemId }];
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
  return [...(journey.pause ? [{ pause: journey.pause }] : []), ...days, ...bagDaysOf(journey)];
}

/** One reminder for what is due on the day, a summary of what is overdue, and one for bags. */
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
  const bagDays = agenda.filter((entry) => 'bags' in entry);
  return [...reminders, ...bagReminders(bagDays, today)];
}
