import { getCalendars } from 'expo-localization';

/** The device's IANA time zone, as it is now. */
export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
