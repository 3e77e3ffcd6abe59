import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import * as domain from '../index.ts';
import { giveUpOwnDates, isAdopted, ownDates } from './index.ts';
import { newHome } from './testing/home.ts';

const dayFrom = (min: number, max: number) =>
  fc.integer({ min, max }).map((count) => domain.addDays('2027-03-01', count));

const stories = fc.record({
  startDate: dayFrom(-60, 40),
  today: dayFrom(0, 30),
  choice: fc.record({
    pace: fc.constantFrom(...domain.PACES),
    finishDate: dayFrom(40, 300),
    weekdays: fc.subarray(domain.EVERY_WEEKDAY, { minLength: 1 }),
  }),
  earlierPace: fc.constantFrom(...domain.PACES),
  pause: fc.option(fc.record({ from: dayFrom(0, 25), until: dayFrom(25, 60) })),
  doneInOrder: fc.nat(60),
  doneAhead: fc.array(fc.nat(500)),
  itemDates: fc.array(fc.tuple(fc.nat(500), dayFrom(-30, 300)), { maxLength: 5 }),
  categoryDates: fc.array(fc.tuple(fc.nat(4), dayFrom(-30, 300)), { maxLength: 3 }),
});

function live(story) {
  const home = newHome(story.startDate);
  home.plan({ pace: story.earlierPace });
  const { id, categories } = home.journey();
  const items = home.items();
  const nth = (index: number) => items[index % items.length];
  const done = [...items.slice(0, story.doneInOrder), ...story.doneAhead.map(nth)];
  home.edit([
    { type: 'plan', id, set: { pause: story.pause } },
    ...done.flatMap((item) => domain.tickItem(item, new Date(0))),
    ...story.itemDates.flatMap(([index, day]) => domain.setItemDueDate(nth(index), day)),
    ...story.categoryDates.flatMap(([index, day]) =>
      domain.setCategoryDueDate(categories[index], day),
    ),
  ]);
  const before = home.journey();
  const { plan } = home.plan(story.choice, story.today);
  fc.pre(plan !== undefined);
  return { ...story, home, plan, before, after: home.journey() };
}

const holds = (check) =>
  fc.assert(
    fc.property(stories, (story) => void check(live(story))),
    { seed: 20270301, numRuns: 100 },
  );

/** In the method's order. An item that only follows its category's hand-set date is left out. */
const plannedDates = ({ categories }, plan) => {
  const scheduled = new Map(plan.days().flatMap(({ day, ids }) => ids.map((id) => [id, day])));
  return categories
    .filter(({ percent }) => percent < 100)
    .flatMap((category) => [
      ...domain
        .itemsOf(category)
        .filter(({ done, dueDateEdited }) => !done && !dueDateEdited)
        .filter(({ id, dueDate }) => !category.dueDateEdited || scheduled.get(id) === dueDate),
      ...(category.dueDateEdited ? [] : [category]),
    ])
    .map(({ dueDate }) => dueDate);
};

it('gives no date before today or the start, on a day off or in a pause', () =>
  holds(({ after, plan, choice, today, startDate }) => {
    const isOff = (day: string) =>
      choice.pace !== 'weekEach' && !choice.weekdays.includes(new Date(day).getUTCDay());
    const wrong = plannedDates(after, plan).filter(
      (day) => day < today || day < startDate || isOff(day) || domain.isPaused(after, day),
    );
    expect(wrong).toEqual([]);
  }));

it('keeps the order of the method, and of each list', () =>
  holds(({ after, plan }) => {
    const dates = plannedDates(after, plan);
    expect(dates).toEqual([...dates].sort((a, b) => a.localeCompare(b)));
  }));

it('leaves hand-set dates, and those of what is done, as they are', () =>
  holds(({ before, after }) => {
    const kept = ({ categories }) =>
      [...categories, ...categories.flatMap(domain.itemsOf)]
        .filter(({ dueDateEdited, done }) => dueDateEdited || done)
        .map(({ id, dueDate, dueDateEdited }) => [id, dueDate, dueDateEdited]);
    expect(kept(after)).toEqual(kept(before));
  }));

it('leaves nothing late or on a day off, locked or not, once passed own dates are given up', () =>
  holds(({ home, before, after, today }) => {
    const { passed, ahead } = ownDates(before, today);
    home.edit(giveUpOwnDates(passed));
    const caughtUp = home.journey();
    const open = home.items().filter(({ done }) => !done);
    const unfinished = caughtUp.categories.filter(({ percent }) => percent < 100);
    expect([...open, ...unfinished].filter(({ dueDate }) => dueDate < today)).toEqual([]);

    const planned = unfinished
      .flatMap((category) => (category.dueDateEdited ? [] : domain.itemsOf(category)))
      .filter(({ done, dueDateEdited }) => !done && !dueDateEdited);
    const isOff = ({ dueDate }) => !caughtUp.weekdays.includes(domain.weekdayOf(dueDate));
    expect(planned.filter(isOff)).toEqual([]);

    const idsOf = ({ categories, items }) => [...categories, ...items].map(({ id }) => id);
    expect(idsOf(ownDates(caughtUp, today).ahead)).toEqual(idsOf(ahead));
    const doneIn = ({ categories }) =>
      categories.flatMap(domain.itemsOf).filter(({ done }) => done);
    expect(doneIn(caughtUp)).toEqual(doneIn(after));
  }));

it('changes nothing when it plans a second time', () =>
  holds(({ home, after, choice, today }) => {
    expect(isAdopted(after, home.plan(choice, today).plan)).toBe(true);
    expect(home.journey()).toEqual(after);
  }));

it('ends by the finish date unless a hand-set date is in the way', () =>
  holds(({ after, choice, categoryDates }) => {
    const bound = choice.pace === 'byDate' && categoryDates.length === 0;
    expect(bound && domain.plannedFinish(after) > choice.finishDate).toBe(false);
  }));
