import { isDay, type Day } from '../days.ts';
import { daysInZone, isTimeZone } from '../time-zones.ts';

const ZONED_TIME =
  /[t\s](\d{1,2}):(\d\d)(?::\d\d(?:[.,]\d+)?)?\s?([ap]m)?\s?(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d?):?(\d\d)?)$/i;

/** The instant that a cell names, if it has a time with a zone after its day. */
function instantOf(day: Day, cell: string): { instant: Date; isUtc: boolean } | undefined {
  const [, hours, minutes, half, sign, aheadHours = 0, aheadMinutes = 0] =
    ZONED_TIME.exec(cell) ?? [];
  if (!hours) return undefined;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const ahead = (sign === '-' ? -1 : 1) * (Number(aheadHours) * 60 + Number(aheadMinutes));
  const sinceMidnight = (hour * 60 + Number(minutes) - ahead) * 60_000;
  return { instant: new Date(Date.parse(`${day}T00:00:00Z`) + sinceMidnight), isUtc: ahead === 0 };
}

/**
 * Corrects the day that is written in a cell. Apps export times in UTC, where Berlin's 15 March
 * begins on the 14th, so such a time is read in the row's zone, or else in the user's. A time with
 * another offset is already on its writer's clock.
 */
export function zoneCorrector(userZone: string): (day: Day, cell: string, rowZone: string) => Day {
  const readers = new Map<string, ((instant: Date) => Day) | undefined>();
  function readerFor(zone: string) {
    if (!readers.has(zone)) readers.set(zone, isTimeZone(zone) ? daysInZone(zone) : undefined);
    return readers.get(zone);
  }
  return (day, cell, rowZone) => {
    const time = instantOf(day, cell);
    if (!time) return day;
    const read = readerFor(rowZone) ?? (time.isUtc ? readerFor(userZone) : undefined);
    const corrected = read?.(time.instant) ?? day;
    return isDay(corrected) ? corrected : day;
  };
}
