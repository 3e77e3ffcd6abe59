import { afterEach, expect, it, vi } from 'vitest';
import { suggestedDueDate } from './categories.ts';
import { addDays, dayOfYear, daysBetween, isDay, localDay, localNoon } from './days.ts';
import { quoteOfDay } from './quotes.ts';
import { dayInZone, isTimeZone } from './time-zones.ts';

afterEach(() => vi.unstubAllEnvs());

it.each(['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'])(
  'a day is the same day in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(suggestedDueDate('2027-03-01', 'papers')).toBe('2027-03-22');
    for (const day of ['2027-03-14', '2027-04-04', '2027-09-26'])
      expect(localDay(localNoon(day))).toBe(day);
  },
);

it('counts across months, years and leap days', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2028-01-02', '2027-12-31')).toBe(-2);
  expect(dayOfYear('2028-12-31')).toBe(366);
});

it.each([
  '2027-02-29',
  '2027-13-01',
  '2027-3-1',
  '01/03/2027',
  '0027-03-01',
  '2027-03-01T00:00',
  '',
])('"%s" is not a day', (text) => {
  expect(isDay(text)).toBe(false);
});

it('takes IANA zones and no others', () => {
  expect(['UTC', 'Europe/Paris', 'America/Argentina/Salta', 'Etc/GMT+5'].every(isTimeZone)).toBe(
    true,
  );
  expect(['Mars/Olympus', '+02:00', ''].some(isTimeZone)).toBe(false);
  expect(dayInZone(new Date('2027-06-23T21:00:00Z'), 'Pacific/Auckland')).toBe('2027-06-24');
});

it('turns to the next quote each day, and has none without quotes', () => {
  const days = ['2027-01-01', '2027-01-02', '2027-01-03'];
  expect(days.map((day) => quoteOfDay(['a', 'b'], day))).toEqual(['a', 'b', 'a']);
  expect(quoteOfDay([], '2027-01-01')).toBeUndefined();
});
