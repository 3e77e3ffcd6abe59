import { localNoon } from '../days.ts';
import type { Item } from '../journey.ts';
import type { EditOf, JourneyRecord } from '../records.ts';
import type { Entry } from './list.ts';

type Fields = EditOf<'item'>['set'];

/** What an entry knows and the item lacks. Nothing that the user has written is replaced. */
export function missingFrom(item: Item | undefined, entry: Entry, now: Date): Fields {
  const { done, doneOn, notes, home } = entry;
  const doneAt = (doneOn ? localNoon(doneOn) : now).toISOString();
  return {
    ...(done !== 'no' && !item?.done && { done: true, doneAt, noneOwned: done === 'noneOwned' }),
    ...(notes && !item?.notes && { notes }),
    ...(home && !item?.home && { home }),
  };
}

/** An item that was deleted comes back as the user left it, with the list filling only its gaps. */
function asLeft(entry: Entry, deleted: JourneyRecord | undefined): Entry {
  if (deleted?.type !== 'item') return entry;
  const { title, notes, home = '', dueDate } = deleted.fields;
  return {
    ...entry,
    title,
    notes: notes || entry.notes,
    home: home || entry.home,
    dueDate: dueDate ?? entry.dueDate,
  };
}

/** Sets no field to its default, which could undo a tick made since on another device. */
export function newItemFields(
  listed: Entry,
  deleted: JourneyRecord | undefined,
  now: Date,
): Fields {
  const entry = asLeft(listed, deleted);
  const { title, dueDate } = entry;
  // An import that was undone has left a deleted record with the same id.
  return {
    title,
    deleted: false,
    ...(dueDate && { dueDate }),
    ...missingFrom(undefined, entry, now),
  };
}
