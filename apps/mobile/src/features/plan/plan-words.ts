import { plural, t } from '@lingui/core/macro';
import { MAX_PLAN_YEARS, type PauseProblem, type PlanProblem } from '@tidy/domain/planner';

export function planProblemText(problem: PlanProblem): string {
  switch (problem) {
    case 'noWeekdays':
      return t`Pick at least one day of the week.`;
    case 'noFinishDate':
      return t`Pick the day on which you want to be finished.`;
    case 'finishInPast':
      return t`That day has passed. Pick a later one, or another pace.`;
    case 'finishBeforeStart':
      return t`That is before your start date. Pick a later day.`;
    case 'finishTooFar':
      return plural(MAX_PLAN_YEARS, {
        one: 'Pick a day within # year.',
        other: 'Pick a day within # years.',
      });
    case 'noDayToTidy':
      return t`None of your tidying days comes before then. Pick a later date, or more days.`;
  }
}

export function pauseProblemText(problem: PauseProblem): string {
  switch (problem) {
    case 'beginsInPast':
      return t`A pause begins today or later. For days already gone, re-plan from today.`;
    case 'endsBeforeItBegins':
      return t`The last day can’t come before the first.`;
    case 'tooLong':
      return t`A pause lasts a year at most.`;
  }
}
