import { suggestedDueDate } from './categories.ts';
import type { Day } from './days.ts';
import { addedFields, type RecordOf } from './records.ts';
import { currentSchedule } from './schedule.ts';

type ItemRecord = RecordOf<'item'>;
type CategoryRecord = RecordOf<'category'>;

/** A date that the user set comes first, then the schedule's, then the week for each category. */
export interface DueDates {
  readonly ofCategory: (category: CategoryRecord) => Day;
  readonly ofItemsIn: (
    category: CategoryRecord,
    list: readonly ItemRecord[],
  ) => (item: ItemRecord) => Day;
}

/** How long after its beginning in UTC a day has not yet ended anywhere. */
const STILL_THAT_DAY_MS = 10 * 3_600_000;

const wasListedBy = ({ stamps }: ItemRecord, day: Day): boolean =>
  (stamps.subCategoryId ?? 0) < Date.parse(day) + STILL_THAT_DAY_MS;

function derive({ fields: stored }: RecordOf<'plan'>): DueDates {
  const plan = { ...addedFields.plan, ...stored };
  const schedule = plan.schedule && currentSchedule(plan);
  const scheduled = new Map<string, Day>();
  for (const { day, itemIds } of schedule?.days ?? []) {
    for (const id of itemIds) scheduled.set(id, day);
  }

  const ofCategory = ({ fields: { dueDate, plannedDate, kind } }: CategoryRecord): Day =>
    dueDate ?? schedule?.categories[kind] ?? plannedDate ?? suggestedDueDate(plan.startDate, kind);

  function lastDayOf(list: readonly ItemRecord[]): Day | undefined {
    let last: Day | undefined;
    for (const { id } of list) {
      const day = scheduled.get(id);
      if (day && (!last || day > last)) last = day;
    }
    return last;
  }

  function ofItemsIn(category: CategoryRecord, list: readonly ItemRecord[]) {
    const categoryDue = ofCategory(category);
    const listDue = plan.pace === 'weekEach' ? undefined : lastDayOf(list);
    // What is added or split off later is due with its list, but is never late from the start.
    const unscheduled = (item: ItemRecord): Day =>
      listDue && wasListedBy(item, listDue) ? listDue : categoryDue;

    return (item: ItemRecord): Day => {
      const { dueDate, plannedDate } = item.fields;
      if (dueDate) return dueDate;
      if (plannedDate && !schedule) return plannedDate;
      const day = scheduled.get(item.id) ?? unscheduled(item);
      return category.fields.dueDate && day > categoryDue ? categoryDue : day;
    };
  }

  return { ofCategory, ofItemsIn };
}

const derived = new WeakMap<RecordOf<'plan'>, DueDates>();

export function dueDatesOf(plan: RecordOf<'plan'>): DueDates {
  const dates = derived.get(plan) ?? derive(plan);
  derived.set(plan, dates);
  return dates;
}
