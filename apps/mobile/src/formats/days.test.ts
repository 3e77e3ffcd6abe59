import { briefDay, daySpan, spokenDay } from './days';

test.each([
  ['2026-08-15', '15 August 2026'],
  ['2026-12-27', '27 December'],
  ['2027-02-27', '27 February'],
  ['2027-02-28', 'yesterday'],
  ['2027-03-01', 'today'],
  ['2027-03-02', 'tomorrow'],
  ['2027-03-04', 'Thursday'],
  ['2027-03-07', 'Sunday'],
  ['2027-03-08', '8 March'],
  ['2028-01-05', '5 January 2028'],
])('on Monday 1 March 2027, %s is said as "%s"', (day, words) => {
  expect(spokenDay(day, '2027-03-01')).toBe(words);
});

test('a far date keeps its day in a narrow place', () => {
  expect(briefDay('2028-01-05', '2027-03-01')).toBe('5 Jan 2028');
});

test.each([
  ['2026-12-01', '1 December 2026 to 5 January 2027'],
  ['2027-01-01', '1 January to 5 January 2027'],
  ['2027-01-05', '5 January 2027'],
])('the span from %s reads "%s"', (from, words) => {
  expect(daySpan(from, '2027-01-05')).toBe(words);
});
