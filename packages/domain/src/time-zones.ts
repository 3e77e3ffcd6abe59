import type { Day } from './days.ts';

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

export function dayInZone(instant: Date, timeZone: string): Day {
  const parts = dayFormat(timeZone).formatToParts(instant);
  return ['year', 'month', 'day']
    .map((name) => parts.find((part) => part.type === name)?.value)
    .join('-');
}
