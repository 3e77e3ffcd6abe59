import { expect, it } from 'vitest';
import { mayAdd, mayPhotograph, maySee, maySet } from './roles.ts';

it.each([
  ['owner', [true, true, true, true, true, true]],
  ['helper', [true, true, true, false, false, false]],
  ['watcher', [false, false, false, false, false, false]],
] as const)('tells a screen which controls to show to the %s', (role, shown) => {
  expect([
    maySet(role, 'item', 'done'),
    mayAdd(role, 'bag'),
    mayPhotograph(role),
    maySet(role, 'bag', 'deleted'),
    mayAdd(role, 'item'),
    maySee(role, 'farewell'),
  ]).toEqual(shown);
});
