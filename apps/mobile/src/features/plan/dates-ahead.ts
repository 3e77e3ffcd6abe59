import type { Category, Day, Journey } from '@tidy/domain';
import type { Plan } from '@tidy/domain/planner';

/** The unfinished categories, each with the date that it would have under this plan. */
export function datesAhead(
  { categories }: Journey,
  plan: Plan,
): { category: Category; newDate: Day }[] {
  return categories
    .filter(({ percent }) => percent < 100)
    .map((category) => ({
      category,
      newDate: category.dueDateEdited ? category.dueDate : plan.categories[category.kind],
    }));
}
