import { perLocale } from './per-locale';

const counts = perLocale((locale) => new Intl.NumberFormat(locale));

/** "1,250", in the reader's locale. */
export function formatCount(count: number): string {
  return counts().format(count);
}
