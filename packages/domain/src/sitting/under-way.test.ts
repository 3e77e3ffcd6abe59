import { expect, it } from 'vitest';
import {
  beginSitting,
  countDecisions,
  decide,
  pauseTimer,
  readTimer,
  recordSitting,
  takeBack,
  touch,
} from './under-way.ts';

const MINUTE = 60_000;
const at = (minutes) => Date.parse('2027-03-01T19:00:00Z') + minutes * MINUTE;
const begin = (minutes) => beginSitting({ id: 'sitting', itemId: 'item', minutes }, at(0));
const minutesAt = (sitting, minutes) => readTimer(sitting, at(minutes)).ms / MINUTE;

it('runs while the phone is locked', () => {
  expect(readTimer(begin(60), at(50))).toEqual({ ms: 50 * MINUTE, running: true, timeIsUp: false });
});

it('stops by itself when forgotten, and goes on at the next touch', () => {
  const morning = 14 * 60;
  expect(readTimer(begin(60), at(morning))).toMatchObject({ ms: 60 * MINUTE, running: false });
  const forgotten = touch(begin(15), at(10));
  expect(minutesAt(forgotten, morning)).toBe(40);
  expect(minutesAt(touch(forgotten, at(morning)), morning + 5)).toBe(45);
});

it('counts past the chosen time for as long as the user is at it', () => {
  const sitting = [20, 40, 60].reduce((each, minute) => touch(each, at(minute)), begin(15));
  expect(readTimer(sitting, at(70))).toEqual({ ms: 70 * MINUTE, running: true, timeIsUp: true });
});

it('counts neither a pause nor a clock that was put back', () => {
  expect(minutesAt(touch(pauseTimer(begin(30), at(5)), at(25)), 27)).toBe(7);
  expect(minutesAt(touch(begin(30), at(5)), -60)).toBe(5);
});

it('takes back the latest decision first, and never goes below none', () => {
  const sitting = decide(decide(begin(30), 'letGo', at(1)), 'keep', at(2));
  expect(countDecisions(takeBack(sitting, at(3)))).toEqual({ kept: 0, letGo: 1 });
  expect(countDecisions(takeBack(begin(30), at(3)))).toEqual({ kept: 0, letGo: 0 });
});

it('is recorded with its time and counts', () => {
  const set = { itemId: 'item', startedAt: '2027-03-01T19:00:00.000Z', kept: 0, letGo: 1 };
  expect(recordSitting(decide(begin(30), 'letGo', at(1)), at(2.5))).toEqual([
    { type: 'sitting', id: 'sitting', set: { ...set, seconds: 150 } },
  ]);
});
