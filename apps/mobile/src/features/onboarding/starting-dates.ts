import { buildJourney, type Category, type Day } from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import { withStartingPlan, type PlanChoice, type PlanProblem } from '@tidy/domain/planner';

/** The categories as the server will make them from these answers. */
export function startingDates(
  startDate: Day,
  choice: PlanChoice,
  today: Day,
): { problem?: PlanProblem; categories?: Category[] } {
  let count = 0;
  const blank = startingRecords('journey', startDate, () => String((count += 1)));
  const { problem, records } = withStartingPlan(blank, choice, today);
  return problem ? { problem } : { categories: buildJourney(records)?.categories };
}
