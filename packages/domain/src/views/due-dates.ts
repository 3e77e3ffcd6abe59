import type { Day } from '../days.ts';
import { addedFields, type RecordOf } from '../records.ts';
import { currentSchedule, daysOfItems } from '../schedule.ts';

type ItemRecord = RecordOf<'item'>;
type CategoryRecord = RecordOf<'category'>;

/** A date that the user set comes first, then the later made of `plannedDate` and the schedule. */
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

const byPlan = new WeakMap<RecordOf<'plan'>, DueDates>();

export function dueDatesOf(plan: RecordOf<'plan'>): DueDates {
  const dates = byPlan.get(plan) ?? derive(plan);
  byPlan.set(plan, dates);
  return dates;
}

function derive({ fields, stamps }: RecordOf<'plan'>): DueDates {
  const plan = { ...addedFields.plan, ...fields };
  const schedule = currentSchedule(plan);
  const scheduled = daysOfItems(schedule);
  const scheduledAt = (plan.schedule && stamps.schedule) ?? -1;

  function ownDate(record: ItemRecord | CategoryRecord): Day | null {
    const { dueDate, plannedDate } = record.fields;
    if (dueDate || !plannedDate) return dueDate;
    return (record.stamps.plannedDate ?? 0) > scheduledAt ? plannedDate : null;
  }

  const ofCategory = (category: CategoryRecord): Day =>
    ownDate(category) ?? schedule.categories[category.fields.kind];

  function lastDayOf(list: readonly ItemRecord[]): Day | null {
    let last: Day | null = null;
    for (const { id } of list) {
      const day = scheduled.get(id);
      if (day && (!last || day > last)) last = day;
    }
    return last;
  }

  function ofItemsIn(category: CategoryRecord, list: readonly ItemRecord[]) {
    const categoryDue = ofCategory(category);
    const latest = category.fields.dueDate;
    let listDue: Day | undefined;

    // What is added or split off later is due with its list, or with its category if that has passed.
    function unscheduled(item: ItemRecord): Day {
      if (plan.pace === 'weekEach') return categoryDue;
      listDue ??= lastDayOf(list) ?? categoryDue;
      return listDue === categoryDue || wasListedBy(item, listDue) ? listDue : categoryDue;
    }

    return (item: ItemRecord): Day => {
      const own = ownDate(item);
      if (own) return own;
      const day = scheduled.get(item.id) ?? unscheduled(item);
      return latest && day > latest ? latest : day;
    };
  }

  return { ofCategory, ofItemsIn };
}
