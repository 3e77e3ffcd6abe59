import { FORECAST_DAYS } from '../choices.ts';
import { addDays, daysBetween, type Day } from '../days.ts';
import type { Journey } from '../journey.ts';
import { pausesOf, type Pause } from '../pause.ts';
import type { Edit } from '../records.ts';
import { moveSchedule } from '../schedule.ts';
import { datesAsSchedule } from './current-dates.ts';
import { tidyingDays } from './tidying-days.ts';

export type PauseProblem = 'beginsInPast' | 'endsBeforeItBegins' | 'tooLong';

const MAX_PAUSE_DAYS = 366;

export function pauseProblem({ from, until }: Pause, today: Day): PauseProblem | null {
  if (from < today) return 'beginsInPast';
  if (until < from) return 'endsBeforeItBegins';
  return daysBetween(from, until) >= MAX_PAUSE_DAYS ? 'tooLong' : null;
}

/** The pause that is running or lies ahead. */
export function comingPause({ pause }: Journey, today: Day): Pause | null {
  return pause && pause.until >= today ? pause : null;
}

/** Whatever was due on the nth tidying day from `first` on is due on the nth one again. */
function withPause(journey: Journey, pause: Pause | null, first: Day): Edit[] {
  // The plan has no days to lose before it starts.
  const from = first > journey.startDate ? first : journey.startDate;
  const before = tidyingDays(journey, from);
  const after = tidyingDays({ ...journey, pause }, from);
  const schedule = moveSchedule(datesAsSchedule(journey), (day) =>
    day < from ? day : after.at(Math.max(before.countUntil(day) - 1, 0)),
  );
  // The pace goes with its dates, so that a merge with a re-plan never mixes the two.
  const { id, pace, finishDate, weekdays } = journey;
  return [{ type: 'plan', id, set: { pause, pace, finishDate, weekdays, schedule } }];
}

/** For a journey with no pause running or ahead. */
export function takePause(journey: Journey, pause: Pause): Edit[] {
  const moved = withPause(journey, pause, pause.from);
  if (!journey.pause) return moved;
  const earlierPauses = pausesOf(journey).slice(-FORECAST_DAYS);
  return [{ type: 'plan', id: journey.id, set: { earlierPauses } }, ...moved];
}

/** Gives the rest of the pause back to the plan. One that has not begun is called off. */
export function endPause(journey: Journey, today: Day): Edit[] {
  const pause = comingPause(journey, today);
  if (!pause) return [];
  return pause.from < today
    ? withPause(journey, { from: pause.from, until: addDays(today, -1) }, today)
    : withPause(journey, null, pause.from);
}
