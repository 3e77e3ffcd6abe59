import { t } from '@lingui/core/macro';
import { perLocale } from './per-locale';

// Not in this folder's index, which is part of the web's first load.

const clock = perLocale(
  (locale) => new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' }),
);

/** "09:00" or "9:00 AM", in the reader's locale. */
export function formatHour(hour: number): string {
  return clock().format(Date.UTC(2000, 0, 1, hour));
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return t`${minutes} min`;
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

/** "4:07" or "1:04:07". */
export function formatStopwatch(ms: number): string {
  const hours = Math.floor(ms / 3_600_000);
  const rest = new Date(ms).toISOString().slice(14, 19);
  return hours > 0 ? `${hours}:${rest}` : rest.replace(/^0/, '');
}
