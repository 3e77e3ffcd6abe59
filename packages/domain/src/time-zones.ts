import { DAY_MS, type Day } from './days.ts';

const dayFormat = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });

/** Whether this is an IANA name. Intl also takes bare offsets, which know no clock changes. */
export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w+/-]{0,63}$/.test(name)) return false;
  try {
    dayFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** For many instants in one zone, since making a formatter costs far more than using it. */
export function daysInZone(timeZone: string): (instant: Date) => Day {
  const format = dayFormat(timeZone);
  return (instant) => {
    const parts = format.formatToParts(instant);
    return ['year', 'month', 'day']
      .map((name) => parts.find((part) => part.type === name)?.value)
      .join('-');
  };
}

export function dayInZone(instant: Date, timeZone: string): Day {
  return daysInZone(timeZone)(instant);
}

/** How far a zone's clocks are ahead of UTC at any instant, in milliseconds. */
function offsetsOf(timeZone: string): (instant: number) => number {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (instant) => {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  };
}

/**
 * When an hour of a day begins in a zone, in epoch milliseconds. An hour that a clock change
 * repeats counts the first time, and one that it skips begins with the jump.
 */
export function hourInZone(day: Day, hour: number, timeZone: string): number {
  const offsetAt = offsetsOf(timeZone);
  const onTheClock = Date.parse(`${day}T${String(hour).padStart(2, '0')}:00:00Z`);
  const [before, after] = [offsetAt(onTheClock - DAY_MS), offsetAt(onTheClock + DAY_MS)];
  const offset = [before, after].find((each) => offsetAt(onTheClock - each) === each);
  return onTheClock - (offset ?? before);
}
