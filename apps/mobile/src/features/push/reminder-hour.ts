import { getLocales } from 'expo-localization';

const format = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
  timeStyle: 'short',
  timeZone: 'UTC',
});

/** "09:00" or "9:00 AM", in the device's locale. */
export function formatHour(hour: number): string {
  return format.format(Date.UTC(2000, 0, 1, hour));
}
