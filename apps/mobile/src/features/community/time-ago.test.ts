import { timeAgo } from './time-ago';

test.each([
  ['2027-03-10T09:01', 'Just now'],
  ['2027-03-10T08:01', '59 min'],
  ['2027-03-09T09:01', '23 h'],
  ['2027-03-04T09:00', 'Thursday'],
  ['2027-03-03T23:00', '3 March'],
  ['2026-12-31T09:00', '31 December'],
  ['2026-07-31T09:00', '31 July 2026'],
])('at 9:00 on Wednesday 10 March 2027, %s reads as %s', (instant, words) => {
  expect(timeAgo(instant, new Date('2027-03-10T09:00').getTime())).toBe(words);
});
