import { addDays, daysBetween, isDay, type Day } from '../days.ts';
import { isDateFiller, monthNamed, plain } from './words.ts';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type Reading = { readonly order: DateOrder; readonly day: Day };

/** A date that can be read in several ways, when no other date in the list settles it. */
export interface DateQuestion {
  readonly value: string;
  readonly readings: readonly Reading[];
}

const LONGEST_DATE = 60;
const TIME = /(?:t|\s)\d{1,2}(?::\d\d| ?[ap]m\b).*$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** A year of two digits is taken for one only this near to today. */
const NEAR_YEARS = 6;

/** Without a year, the day that is nearest to today. */
function dayOf(year: string | undefined, month: string, date: string, today: Day): Day | undefined {
  const thisYear = Number(today.slice(0, 4));
  const isNear = year?.length === 2 && Math.abs(2000 + Number(year) - thisYear) <= NEAR_YEARS;
  const years = year ? [isNear ? `20${year}` : year] : [thisYear, thisYear + 1, thisYear - 1];
  const distance = (day: Day): number => Math.abs(daysBetween(today, day));
  return years
    .map((each) => `${each}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`)
    .filter(isDay)
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** The day that a text means, or the day that it means in each order of its numbers. */
function meaningOf(value: string, today: Day): Day | undefined | Reading[] {
  if (value.length > LONGEST_DATE) return undefined;
  const text = plain(value)
    .replace(TIME, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  // A date whose cell has lost its format.
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, parseInt(text, 10));

  const [a, b, c, extra] = text.match(/\d+/g) ?? [];
  if (!a || extra) return undefined;
  const words = text.match(/[a-z]+/g) ?? [];
  if (!words.every((word) => monthNamed(word) ?? isDateFiller(word))) return undefined;
  // The last, since Spanish shortens Tuesday to "mar" too.
  const month = words.map(monthNamed).findLast(Boolean);
  if (month && !c) {
    const [year, date] = a.length === 4 ? [a, b] : [b, a];
    return date && dayOf(year, String(month), date, today);
  }
  if (!b) return undefined;
  if (a.length === 4 || text.includes('年')) return c && dayOf(a, b, c, today);
  if (!c && text.includes('月')) return dayOf(undefined, a, b, today);
  if (!c && /[a-z]/.test(text)) return undefined;
  const days = {
    dayFirst: dayOf(c, b, a, today),
    monthFirst: dayOf(c, a, b, today),
    yearFirst: c && dayOf(a, b, c, today),
  };
  return DATE_ORDERS.flatMap((order) => (days[order] ? [{ order, day: days[order] }] : []));
}

export function isDate(value: string, today: Day): boolean {
  return Boolean(meaningOf(value, today)?.length);
}

/** Reads a list's dates together, since 25/03 tells how to read 04/03. */
export function readDates(
  values: readonly string[],
  today: Day,
  answer: DateOrder | undefined,
): { dayOf: (value: string) => Day | undefined; question: DateQuestion | null } {
  const meanings = new Map([...new Set(values)].map((value) => [value, meaningOf(value, today)]));
  const numeric = [...meanings].flatMap(([value, readings]) =>
    Array.isArray(readings) && readings.length > 0 ? [{ value, readings }] : [],
  );
  const fitting = DATE_ORDERS.filter((each) =>
    numeric.every(({ readings }) => readings.some(({ order }) => order === each)),
  );
  const possible = (readings: readonly Reading[]): Reading[] =>
    readings
      .filter(({ order }) => fitting.length === 0 || fitting.includes(order))
      .filter(({ day }, at, all) => all.findIndex((other) => other.day === day) === at);
  const [question = null] = numeric
    .map(({ value, readings }) => ({ value, readings: possible(readings) }))
    .filter(({ readings }) => readings.length > 1)
    .sort((a, b) => b.readings.length - a.readings.length);

  return {
    question,
    dayOf(value) {
      const meaning = meanings.get(value);
      if (!Array.isArray(meaning)) return meaning;
      return (meaning.find(({ order }) => order === answer) ?? possible(meaning)[0])?.day;
    },
  };
}
