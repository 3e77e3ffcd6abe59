import { expect, it } from 'vitest';
import { readDates } from './dates.ts';

function read(values, answer?) {
  const { dayOf, question } = readDates(values, '2027-03-01', answer);
  return { days: values.map(dayOf), question };
}

it.each([
  '2027-03-15',
  '2027/3/15',
  '20270315',
  '2027-03-15T23:30:00-08:00',
  '15/03/2027',
  '3/15/27 12:00 AM',
  '15.03.27',
  '27/03/15',
  '15-Mar-27',
  'Monday, March 15th, 2027',
  '15. März 2027',
  'lunes, 15 de marzo de 2027',
  '２０２７年３月１５日(月)',
  '3月15日',
  '15 March',
  'by Mar 15 at 10am',
  '46461',
])('reads %s', (value) => {
  expect(read([value])).toEqual({ days: ['2027-03-15'], question: null });
});

it.each([
  'soon',
  'every 15 March',
  '2027-02-30',
  '13/13/2027',
  'March 2027',
  '7',
  'in 2 or 3 days',
  '2027-03',
])('does not guess at %s', (value) => {
  expect(read([value]).days).toEqual([undefined]);
});

it('lets one date settle the order of the others', () => {
  expect(read(['04/03/2027', '03/25/2027'])).toEqual({
    days: ['2027-04-03', '2027-03-25'],
    question: null,
  });
});

it('asks when nothing settles it, or when the list contradicts itself', () => {
  const readings = [
    { order: 'dayFirst', day: '2027-03-04' },
    { order: 'monthFirst', day: '2027-04-03' },
  ];
  const question = { value: '04/03/2027', readings };
  expect(read(['05/05/2027', '04/03/2027']).question).toEqual(question);
  expect(read(['25/03/2027', '03/26/2027', '04/03/2027'], 'monthFirst')).toEqual({
    days: ['2027-03-25', '2027-03-26', '2027-04-03'],
    question,
  });
});
