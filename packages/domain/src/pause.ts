import type { Day } from './days.ts';
import type { Journey } from './journey.ts';

/** Both days are part of it. */
export type Pause = NonNullable<Journey['pause']>;

export function isPaused({ pause }: Pick<Journey, 'pause'>, day: Day): boolean {
  return pause !== null && pause.from <= day && day <= pause.until;
}
