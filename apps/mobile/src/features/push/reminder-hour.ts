import { perLocale } from '@/ui/per-locale';

const format = perLocale(
  (locale) => new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' }),
);

/** "09:00" or "9:00 AM", in the reader's locale. */
export function formatHour(hour: number): string {
  return format().format(Date.UTC(2000, 0, 1, hour));
}
