import type { Day } from './days.ts';
import type { PlanFields } from './records.ts';

/** Both days are part of it. */
export type Pause = NonNullable<PlanFields['pause']>;

export function isPaused({ pause }: Pick<PlanFields, 'pause'>, day: Day): boolean {
  return pause !== null && pause.from <= day && day <= pause.until;
}

/** Oldest first. */
export function pausesOf({
  earlierPauses,
  pause,
}: Pick<PlanFields, 'earlierPauses' | 'pause'>): Pause[] {
  return pause ? [...earlierPauses, pause] : earlierPauses;
}
