import { daysBetween, type Day } from '../days.ts';
import type { Journey } from '../journey.ts';
import { openItems } from '../journey-queries.ts';
import { isPaused, type Pause } from '../pause.ts';

interface Tally {
  count: number;
  /** The id of the first item or bag that is counted. */
  itemId: string;
}

interface AgendaDay {
  readonly day: Day;
  /** A day has one entry for each assignee. Without one, the items are nobody's in particular. */
  readonly assigneeId?: string;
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

export interface Reminder {
  count: number;
  /** The item that the reminder names. Null when every counted item has its reminder off. */
  itemId: string | null;
  reason: 'due' | 'overdue';
  about?: 'bags';
}

function countIn(tallies: Map<string, Tally>, key: string, itemId: string): void {
  const tally = tallies.get(key);
  if (tally) tally.count += 1;
  else tallies.set(key, { count: 1, itemId });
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
  const shares = new Map<string, Omit<AgendaDay, 'open' | 'reminding'>>();
  const opens = new Map<string, Tally>();
  const remindings = new Map<string, Tally>();
  for (const { id, dueDate: day, reminderOn, assigneeId } of openItems(journey)) {
    const key = day + (assigneeId ?? '');
    if (!shares.has(key)) shares.set(key, assigneeId ? { day, assigneeId } : { day });
    countIn(opens, key, id);
    if (reminderOn) countIn(remindings, key, id);
  }
  const days = [...shares]
    .flatMap(([key, share]) => {
      const open = opens.get(key);
      return open ? { ...share, open, reminding: remindings.get(key) ?? null } : [];
    })
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
  return [...(journey.pause ? [{ pause: journey.pause }] : []), ...days, ...bagDaysOf(journey)];
}

/** A helper's share is what is assigned to them. All the rest, bags too, is the owner's. */
export function agendaFor(agenda: Agenda, userId: string, helperIds: readonly string[]): Agenda {
  const isHelper = helperIds.includes(userId);
  return agenda.filter((entry) => {
    const assigneeId = 'assigneeId' in entry ? entry.assigneeId : undefined;
    if (assigneeId && helperIds.includes(assigneeId)) return assigneeId === userId;
    return !isHelper || 'pause' in entry;
  });
}

/** One reminder for what is due on the day, a summary of what is overdue, and one for bags. */
export function remindersOn(agenda: Agenda, today: Day): Reminder[] {
  if (agenda.some((entry) => 'pause' in entry && isPaused(entry, today))) return [];
  const days = agenda.filter((entry) => 'day' in entry);
  const reminders: Reminder[] = [];
  const due = days.flatMap(({ day, reminding }) => (day === today && reminding) || []);
  if (due[0]) {
    const count = due.reduce((sum, tally) => sum + tally.count, 0);
    reminders.push({ reason: 'due', count, itemId: due[0].itemId });
  }

  const past = days.filter(({ day }) => day < today);
  if (past[0]) {
    const count = past.reduce((sum, { open }) => sum + open.count, 0);
    const [named] = past.flatMap(({ reminding }) => reminding ?? []);
    reminders.push({ reason: 'overdue', count, itemId: named?.itemId ?? null });
  }
  const bagDays = agenda.filter((entry) => 'bags' in entry);
  return [...reminders, ...bagReminders(bagDays, today)];
}
