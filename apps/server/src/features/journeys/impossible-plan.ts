import { ApiError } from '@tidy/api';
import { MAX_PLAN_YEARS, type PlanProblem } from '@tidy/domain/planner';

const FAULTS: Record<PlanProblem, string> = {
  noWeekdays: 'must hold at least one day',
  noFinishDate: 'must be given for the pace byDate',
  finishInPast: 'must not be in the past',
  finishBeforeStart: 'must not come before startDate',
  finishTooFar: `must lie within ${MAX_PLAN_YEARS} years`,
  noDayToTidy: 'must not come before the first of the weekdays',
};

export function impossiblePlan(problem: PlanProblem): ApiError {
  const field = problem === 'noWeekdays' ? 'weekdays' : 'finishDate';
  return new ApiError('invalid_input', `${field} ${FAULTS[problem]}.`, field);
}
