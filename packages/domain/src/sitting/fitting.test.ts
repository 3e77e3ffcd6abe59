import { expect, it } from 'vitest';
import { setItemDueDate, tickItem } from '../edits.ts';
import { newHome } from '../planner/testing/home.ts';
import { byFit, estimateOpenItems, lengthFor } from './fitting.ts';

const noon = new Date('2027-03-02T12:00:00Z');
const minutesOf = (estimates) => estimates.map(({ minutes }) => minutes);

/** The estimates after sittings of so many minutes, by the item's place in Clothing. */
function after(spent, { done }) {
  const home = newHome();
  const sittings = Object.entries(spent).map(([nth, minutes]) => {
    const item = home.items()[nth];
    if (done) home.edit(tickItem(item, noon));
    return { itemId: item.id, seconds: minutes * 60 };
  });
  return minutesOf(estimateOpenItems({ ...home.journey(), sittings }));
}

it('sizes the open items of unlocked categories only', () => {
  expect(after({}, { done: false })).toEqual([60, 30, 30, 30, 30, 15, 30, 15, 30, 30]);
});

it('offers the item due soonest among those that fit, and then the smallest of the rest', () => {
  const home = newHome();
  home.edit(setItemDueDate(home.items()[7], '2027-03-02'));
  const offered = byFit(estimateOpenItems(home.journey()), 15);
  expect(offered[0].item.title).toBe('Bags and purses');
  expect(minutesOf(offered)).toEqual([15, 15, 30, 30, 30, 30, 30, 30, 30, 60]);
});

it('moves towards the user’s own speed as they finish items', () => {
  expect(after({ 1: 120 }, { done: true })[0]).toBe(120);
  expect(after({ 1: 120, 2: 120, 3: 120 }, { done: true })[0]).toBe(170);
  expect(after({ 0: 15 }, { done: true })[0]).toBe(15);
});

it('learns nothing from a click through the steps', () => {
  expect(after({ 1: 1 }, { done: true })[0]).toBe(60);
});

it('takes the time already spent off an open item, down to a third', () => {
  expect(after({ 0: 20, 1: 90 }, { done: false }).slice(0, 3)).toEqual([40, 10, 30]);
});

it.each([
  [10, 15],
  [30, 30],
  [35, 60],
  [400, 120],
])('gives an item of %i minutes a sitting of %i', (minutes, length) => {
  expect(lengthFor({ minutes })).toBe(length);
});
