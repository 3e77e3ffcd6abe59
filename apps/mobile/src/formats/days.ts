import { t } from '@lingui/core/macro';
import { daysBetween } from '@tidy/domain';
import { perLocale } from './per-locale';

// A day is no instant: reading and writing it in UTC keeps it the same day in every zone.
const formatter = (options: Intl.DateTimeFormatOptions) =>
  perLocale((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));

const formats = {
  weekday: formatter({ weekday: 'long' }),
  shortWeekday: formatter({ weekday: 'short' }),
  date: formatter({ day: 'numeric', month: 'long' }),
  short: formatter({ day: 'numeric', month: 'short' }),
  shortFull: formatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  full: formatter({ day: 'numeric', month: 'long', year: 'numeric' }),
};

/** "Monday", "Mon", "15 March", "15 Mar", "15 Mar 2027" or "15 March 2027", in the reader's locale. */
export function formatDay(day: string, format: keyof typeof formats): string {
  return formats[format]().format(new Date(day));
}

const HALF_A_YEAR = 183;

const isSameYear = (a: string, b: string): boolean => a.slice(0, 4) === b.slice(0, 4);

/** Nobody says the year of a day in this one, nor in January that of last December. */
function yearIsPlain(day: string, today: string): boolean {
  return isSameYear(day, today) || Math.abs(daysBetween(today, day)) <= HALF_A_YEAR;
}

/** "15 March", with the year only when it would be in doubt. */
export function calendarDay(day: string, today: string): string {
  return formatDay(day, yearIsPlain(day, today) ? 'date' : 'full');
}

/** For a narrow place: "15 Mar", or "15 Mar 2026" when the year would be in doubt. */
export function briefDay(day: string, today: string): string {
  return formatDay(day, yearIsPlain(day, today) ? 'short' : 'shortFull');
}

/** For what is read in any later year: "1 March to 5 April 2027", with both years if they differ. */
export function daySpan(from: string, until: string): string {
  const first = formatDay(from, isSameYear(from, until) ? 'date' : 'full');
  const last = formatDay(until, 'full');
  return from === until ? last : t`${first} to ${last}`;
}

/** A day as one says it inside a sentence: "tomorrow", "Thursday", "15 March". */
export function spokenDay(day: string, today: string): string {
  const ahead = daysBetween(today, day);
  if (ahead === -1) return t`yesterday`;
  if (ahead === 0) return t`today`;
  if (ahead === 1) return t`tomorrow`;
  return inSentence(ahead > 1 && ahead < 7 ? formatDay(day, 'weekday') : calendarDay(day, today));
}

/** A weekday or a date, for a message that also takes "tomorrow". */
export function inSentence(name: string): string {
  return t({
    message: `${name}`,
    context: 'A weekday or date inside a sentence',
    comment: 'Stands where "tomorrow" could. Add the article that it needs there, if any.',
  });
}
