// A separate entry, because only planning needs it and the app's first screen does not.
export {
  firstDayOf,
  MAX_PLAN_YEARS,
  settledChoice,
  type PlanChoice,
  type PlanProblem,
} from './choice.ts';
export { forecast } from './forecast.ts';
export { giveUpOwnDates, ownDates, type OwnDates } from './own-dates.ts';
export { comingPause, endPause, pauseProblem, takePause, type PauseProblem } from './pausing.ts';
export { adoptPlan, isAdopted, planFrom, type Plan } from './plan.ts';
export { openCount } from './progress.ts';
export { withStartingPlan } from './starting-plan.ts';
export { suggestDate } from './suggest-date.ts';
