import { dayOfYear, type Day } from './days.ts';

/** The same quote all day, and the next one tomorrow. Undefined when there are none. */
export function quoteOfDay<Quote>(quotes: readonly Quote[], today: Day): Quote | undefined {
  return quotes[(dayOfYear(today) - 1) % quotes.length];
}

export const MAX_QUOTES = 1000;

/** Equal for two spellings of one quote that differ only in case, spacing or punctuation. */
export function quoteKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]+/gu, '');
}
