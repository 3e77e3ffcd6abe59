import { describe, expect, it } from 'vitest';
import * as domain from '../index.ts';
import { endPause, forecast, pauseProblem, takePause } from './index.ts';
import { newHome } from './testing/home.ts';

const { addDays, daysBetween } = domain;

describe('a plan', () => {
  it.each([
    ['threeMonths', '2027-05-30'],
    ['sixMonths', '2027-08-29'],
  ])('at the pace %s ends on %s, with time for each category by its size', (pace, finish) => {
    const home = newHome();
    home.plan({ pace });
    expect(domain.plannedFinish(home.journey())).toBe(finish);
    const daysPerItem = (daysBetween('2027-03-01', finish) + 1) / home.items().length;
    let previous = '2027-02-28';
    for (const { dueDate, itemCount } of home.journey().categories) {
      expect(Math.abs(daysBetween(previous, dueDate) - itemCount * daysPerItem)).toBeLessThan(1);
      previous = dueDate;
    }
  });

  it('gives each unfinished category a week from today', () => {
    const home = newHome();
    home.edit(domain.markAllDone(home.journey().categories[0], new Date(0)));
    home.plan({ pace: 'weekEach' }, '2027-04-01');
    expect(home.categoryDates()).toEqual([
      '2027-03-08',
      '2027-04-08',
      '2027-04-15',
      '2027-04-22',
      '2027-04-29',
    ]);
  });

  it('keeps its pace after three idle weeks, and so ends three weeks later', () => {
    const home = newHome();
    home.plan({ pace: 'sixMonths' }, '2027-03-22');
    expect(domain.plannedFinish(home.journey())).toBe('2027-09-19');
  });

  it('moves with the start date, onto its own weekdays, but for hand-set dates', () => {
    const home = newHome();
    home.plan({ pace: 'sixMonths', weekdays: [6] });
    home.edit(domain.setItemDueDate(home.items()[0], '2027-03-03'));
    const [, ...before] = home.itemDates();
    home.edit(domain.setStartDate(home.journey(), '2027-03-11'));
    expect(home.itemDates()).toEqual(['2027-03-03', ...before.map((day) => addDays(day, 14))]);
  });

  it.each([
    [{ pace: 'sixMonths', weekdays: [] }, 'noWeekdays'],
    [{ pace: 'byDate' }, 'noFinishDate'],
    [{ pace: 'byDate', finishDate: '2027-02-19' }, 'finishInPast'],
    [{ pace: 'byDate', finishDate: '2027-02-25' }, 'finishBeforeStart'],
    [{ pace: 'byDate', finishDate: '2033-01-01' }, 'finishTooFar'],
    [{ pace: 'byDate', finishDate: '2027-03-05', weekdays: [6] }, 'noDayToTidy'],
  ])('cannot be made of %j', (choice, problem) => {
    expect(newHome().plan(choice, '2027-02-20')).toEqual({ problem });
  });
});

describe('a pause', () => {
  const holiday = { from: '2027-03-10', until: '2027-03-23' };

  it('moves what lies ahead by its length, and hides what is late while it lasts', () => {
    const home = newHome();
    home.edit(takePause(home.journey(), holiday));
    expect(home.categoryDates()).toEqual([
      '2027-03-08',
      '2027-03-29',
      '2027-04-05',
      '2027-04-12',
      '2027-04-19',
    ]);
    const late = (day: string) => domain.overdueItems(home.journey(), day).length;
    expect(['2027-03-09', '2027-03-10', '2027-03-23', '2027-03-24'].map(late)).toEqual([
      10, 0, 0, 10,
    ]);
  });

  it('adds its length to that of an earlier one, which stays when it is called off', () => {
    const home = newHome();
    home.edit(takePause(home.journey(), holiday));
    home.edit(takePause(home.journey(), { from: '2027-03-25', until: '2027-03-27' }));
    expect(home.categoryDates().slice(0, 3)).toEqual(['2027-03-08', '2027-04-01', '2027-04-08']);
    home.edit(endPause(home.journey(), '2027-03-24'));
    expect(home.categoryDates().slice(0, 3)).toEqual(['2027-03-08', '2027-03-29', '2027-04-05']);
  });

  it('of centuries, as only another program could store, puts every date after it', () => {
    const home = newHome();
    home.plan({ pace: 'sixMonths' });
    const set = { startDate: '1900-01-01', pause: { from: '1900-01-01', until: '2199-12-30' } };
    home.edit([{ type: 'plan', id: 'journey', set }]);
    expect(new Set(home.itemDates())).toEqual(new Set(['2199-12-31']));
  });

  it.each([
    ['2027-02-20', 0],
    ['2027-02-28', 0],
    ['2027-03-03', 3],
  ])('from before the start until %s moves the plan by %i days', (until, days) => {
    const home = newHome('2027-03-01');
    home.plan({ pace: 'threeMonths' });
    const before = home.itemDates();
    home.edit(takePause(home.journey(), { from: '2027-02-10', until }));
    expect(home.itemDates()).toEqual(before.map((day) => addDays(day, days)));
    home.edit(endPause(home.journey(), '2027-02-15'));
    expect(home.itemDates()).toEqual(before);
  });

  it('gives back the days that it did not use', () => {
    const home = newHome();
    home.plan({ pace: 'sixMonths', weekdays: [2, 6] });
    const before = home.itemDates();
    home.edit(takePause(home.journey(), holiday));
    home.edit(endPause(home.journey(), '2027-03-17'));
    expect(home.journey().pause).toEqual({ ...holiday, until: '2027-03-16' });
    expect(home.itemDates()).toEqual(
      before.map((day) => (day < holiday.from ? day : addDays(day, 7))),
    );
  });

  it('leaves no trace when it is called off', () => {
    const home = newHome();
    home.plan({ pace: 'threeMonths', weekdays: [1, 2, 5] });
    const before = home.journey();
    home.edit(takePause(before, { from: '2027-03-10', until: '2027-03-13' }));
    home.edit(endPause(home.journey(), '2027-03-10'));
    expect(home.journey()).toEqual(before);
  });

  it.each([
    ['2027-02-28', '2027-03-05', 'beginsInPast'],
    ['2027-03-05', '2027-03-04', 'endsBeforeItBegins'],
    ['2027-03-01', '2028-03-01', 'tooLong'],
    ['2027-03-01', '2027-03-01', null],
  ])('from %s until %s has the problem %s', (from, until, problem) => {
    expect(pauseProblem({ from, until }, '2027-03-01')).toBe(problem);
  });
});

describe('the forecast', () => {
  function tickedDaily(days: number) {
    const home = newHome();
    for (const [nth, item] of home.items().slice(0, days).entries()) {
      home.edit(domain.tickItem(item, domain.localNoon(addDays('2027-03-01', nth))));
    }
    return home;
  }

  it('waits for a week of work, and then carries its pace forward', () => {
    expect(forecast(tickedDaily(6).journey(), '2027-03-06')).toBeNull();
    const home = tickedDaily(7);
    const finishDate = addDays('2027-03-07', home.items().length - 7);
    expect(forecast(home.journey(), '2027-03-07')).toEqual({ itemsPerWeek: 7, finishDate });
  });

  it('takes no pace from what was marked in bulk or is not owned', () => {
    const home = tickedDaily(7);
    const noon = domain.localNoon('2027-03-07').getTime();
    home.edit(domain.markAllDone(home.journey().categories[1], new Date(noon + 1)));
    home.edit(domain.markNoneOwned(home.items().at(-1), new Date(noon + 2)));
    expect(forecast(home.journey(), '2027-03-07').itemsPerWeek).toBe(7);
  });

  it('slows with idle days but not with paused ones', () => {
    const home = tickedDaily(7);
    expect(forecast(home.journey(), '2027-03-14').itemsPerWeek).toBe(3.5);
    home.edit(takePause(home.journey(), { from: '2027-03-08', until: '2027-03-14' }));
    expect(forecast(home.journey(), '2027-03-14').itemsPerWeek).toBe(7);
    home.edit(takePause(home.journey(), { from: '2027-03-22', until: '2027-03-28' }));
    expect(forecast(home.journey(), '2027-03-28').itemsPerWeek).toBe(3.5);
  });
});
