import { expect, it } from 'vitest';
import { successorOf } from './successor.ts';

const monthStart = (month) => month && `2027-0${month}-01T00:00:00.000Z`;
const journey = (letter, mark, from, until = null) => ({
  id: `${letter.repeat(8)}-0000-${mark}-8000-000000000000`,
  createdAt: monthStart(from),
  endedAt: monthStart(until),
});

const kept = journey('a', '4abc', 1);
const lost = journey('b', '4def', 3);
const again = journey('b', '8000', 3);

it.each([
  ['is begun again as the current one', lost, [kept], again],
  ['that had ended stays ended', journey('b', '4def', 3, 4), [kept], journey('b', '8000', 3, 4)],
  ['goes where another device began it again', journey('b', '4def', 3, 4), [again, kept], again],
  ['gets yet another id when it is lost again', again, [kept], journey('b', '8001', 3)],
  [
    'does not replace a later one that the device never heard of',
    lost,
    [journey('c', '8000', 5), journey('a', '4abc', 1, 9)],
    journey('b', '8000', 3, 5),
  ],
  [
    'goes into the one that its owner started again with, whatever came since',
    lost,
    [journey('e', '4000', 9), journey('d', '4000', 8, 9), journey('a', '8000', 1, 3)],
    journey('d', '4000', 8, 9),
  ],
])('a lost journey %s', (_, was, own, successor) => {
  expect(successorOf(was, own)).toEqual(successor);
});
