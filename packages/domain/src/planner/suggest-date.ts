import type { Day } from '../days.ts';
import type { Item, Journey } from '../journey.ts';
import type { Edit } from '../records.ts';
import { firstTidyingDay } from '../schedule.ts';

/** Plans one item for the first tidying day from `from` on. The next re-plan may move it again. */
export function suggestDate(journey: Journey, { id }: Item, from: Day): Edit[] {
  return [
    { type: 'item', id, set: { dueDate: null, plannedDate: firstTidyingDay(journey, from) } },
  ];
}
