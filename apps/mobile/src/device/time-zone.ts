import { isTimeZone } from '@tidy/domain';
import { getCalendars } from 'expo-localization';

/** The device's IANA time zone, as it is now. */
export function deviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone !== null && isTimeZone(timeZone) ? timeZone : 'UTC';
}
