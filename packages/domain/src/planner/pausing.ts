import { addDays, daysBetween, type Day } from '../days.ts';
import type { Journey } from '../journey.ts';
import type { Pause } from '../pause.ts';
import type { Edit } from '../records.ts';
import { currentSchedule, moveSchedule } from '../schedule.ts';
import { tidyingDays } from './tidying-days.ts';

export type PauseProblem = 'beginsInPast' | 'endsBeforeItBegins' | 'tooLong';

const MAX_PAUSE_DAYS = 366;

export function pauseProblem({ from, until }: Pause, today: Day): PauseProblem | null {
  if (from < today) return 'beginsInPast';
  if (until < from) return 'endsBeforeItBegins';
  return daysBetween(from, until) >= MAX_PAUSE_DAYS ? 'tooLong' : null;
}

/** Whatever was due on the nth tidying day from `from` on is due on the nth one again. */
function withPause(journey: Journey, pause: Pause | null, from: Day): Edit[] {
  const before = tidyingDays(journey, from);
  const after = tidyingDays({ ...journey, pause }, from);
  const schedule = moveSchedule(currentSchedule(journey), (day) =>
    day < from ? day : after.at(Math.max(before.countUntil(day) - 1, 0)),
  );
  return [{ type: 'plan', id: journey.id, set: { pause, schedule } }];
}

/** For a journey with no pause running or ahead. */
export function takePause(journey: Journey, pause: Pause): Edit[] {
  return withPause(journey, pause, pause.from);
}

/** Gives the rest of the pause back to the plan. One that has not begun is called off. */
export function endPause(journey: Journey, today: Day): Edit[] {
  const { pause } = journey;
  if (!pause || pause.until < today) return [];
  return pause.from < today
    ? withPause(journey, { from: pause.from, until: addDays(today, -1) }, today)
    : withPause(journey, null, pause.from);
}
