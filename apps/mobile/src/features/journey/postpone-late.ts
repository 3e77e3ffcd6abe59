import { overdueItems, setCategoryDueDate, setItemDueDate } from '@tidy/domain';
import type { Category, Day, Edit, Journey } from '@tidy/domain';

/** Items that follow their category's date move with it, and so go on following it. */
export function postponeLate(journey: Journey, category: Category, today: Day, to: Day): Edit[] {
  const late = overdueItems({ ...journey, categories: [category] }, today);
  const apart = late.filter(
    (item) =>
      journey.pace !== 'weekEach' || item.dueDateEdited || item.dueDate !== category.dueDate,
  );
  return [
    ...(apart.length < late.length ? setCategoryDueDate(category, to) : []),
    ...apart.flatMap((item) => setItemDueDate(item, to)),
  ];
}
