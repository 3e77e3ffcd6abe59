import { startingRecords } from '../../default-checklist/index.ts';
import { buildJourney, itemsOf, type Edit, type JourneyRecord } from '../../index.ts';
import { adoptPlan, planFrom } from '../index.ts';

/** A journey with the default checklist, which takes edits to the records that it has. */
export function newHome(startDate = '2027-03-01') {
  let count = 0;
  const made = startingRecords('journey', startDate, () => `id${(count += 1)}`);
  const records = new Map<string, JourneyRecord>(made.map((record) => [record.id, record]));
  const journey = () => buildJourney(records.values());
  const items = () => journey().categories.flatMap(itemsOf);

  function edit(edits: Edit[]) {
    for (const { id, set } of edits) {
      const record = records.get(id);
      records.set(id, { ...record, fields: { ...record.fields, ...set } });
    }
  }

  function plan(choice, today = startDate) {
    const whole = { finishDate: null, weekdays: [0, 1, 2, 3, 4, 5, 6], ...choice };
    const planning = planFrom(journey(), whole, today);
    if (planning.plan) edit(adoptPlan(journey(), planning.plan));
    return planning;
  }

  const categoryDates = () => journey().categories.map(({ dueDate }) => dueDate);
  const itemDates = () => items().map(({ dueDate }) => dueDate);
  return { journey, items, edit, plan, categoryDates, itemDates };
}
