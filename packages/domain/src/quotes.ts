import { dayOfYear, type Day } from './days.ts';

/** The same quote all day, and the next one tomorrow. Undefined when there are none. */
export function quoteOfDay<Quote>(quotes: readonly Quote[], today: Day): Quote | undefined {
  return quotes[(dayOfYear(today) - 1) % quotes.length];
}
