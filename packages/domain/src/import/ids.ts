import { v5 } from 'uuid';
import { DAY_MS } from '../days.ts';

const SEASON_DIGITS = 3;
/** Shorter than the time after which a deleted record is erased, and its id refused for good. */
const SEASON_MS = 28 * DAY_MS;

/** The part of an imported record's id that comes from its content, and so is the same anywhere. */
export function stemOf(id: string): string {
  return id.slice(0, -SEASON_DIGITS);
}

export function stemFor(content: readonly unknown[]): string {
  return stemOf(v5(JSON.stringify(content), v5.URL));
}

/**
 * Two devices that import one list make the same ids, so their items merge. The id ends in the
 * season, so that a list which was deleted long ago can come in again.
 */
export function idFrom(stem: string, now: Date): string {
  const season = Math.floor(now.getTime() / SEASON_MS) % 16 ** SEASON_DIGITS;
  return stem + season.toString(16).padStart(SEASON_DIGITS, '0');
}
