import { expect, it } from 'vitest';
import { addDays } from '../days.ts';
import { reminderTimes } from './times.ts';
import { hourInZone } from '../time-zones.ts';

it.each([
  ['an ordinary day', 'Pacific/Auckland', '2027-06-24', 9, '2027-06-23T21:00Z'],
  ['UTC itself', 'UTC', '2027-06-24', 0, '2027-06-24T00:00Z'],
  ['a half-hour zone', 'Asia/Kolkata', '2027-06-24', 9, '2027-06-24T03:30Z'],
  ['a half-hour zone in the west', 'America/St_Johns', '2027-01-24', 23, '2027-01-25T02:30Z'],
  ['a quarter-hour zone', 'Asia/Kathmandu', '2027-06-24', 9, '2027-06-24T03:15Z'],
  ['a skipped hour', 'Australia/Sydney', '2027-10-03', 2, '2027-10-02T16:00Z'],
  ['the hour after a skipped one', 'Australia/Sydney', '2027-10-03', 3, '2027-10-02T16:00Z'],
  ['a skipped midnight', 'America/Havana', '2027-03-14', 0, '2027-03-14T05:00Z'],
  ['a repeated hour', 'Europe/Paris', '2027-10-31', 2, '2027-10-31T00:00Z'],
  ['the hour after a repeated one', 'Europe/Paris', '2027-10-31', 3, '2027-10-31T02:00Z'],
])('finds the hour on %s', (_, zone, day, hour, expected) => {
  expect(hourInZone(day, hour, zone)).toBe(Date.parse(expected));
});

it.each([
  ['Australia/Sydney', 2],
  ['Australia/Lord_Howe', 2],
  ['America/Santiago', 0],
  ['America/Santiago', 23],
  ['America/Nuuk', 23],
  ['Pacific/Kiritimati', 9],
])('strikes once on each day of a year in %s at %i', (timeZone, reminderHour) => {
  let now = hourInZone('2027-01-01', reminderHour, timeZone);
  for (let nth = 0; nth < 365; nth += 1) {
    const { last, next } = reminderTimes({ timeZone, reminderHour }, now);
    expect(last).toEqual({ day: addDays('2027-01-01', nth), at: now });
    expect(reminderTimes({ timeZone, reminderHour }, next - 1)).toEqual({ last, next });
    now = next;
  }
});
