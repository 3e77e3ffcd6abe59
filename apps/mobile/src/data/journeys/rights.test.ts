import { mayMake } from './rights';

const newBag = { type: 'bag', id: 'b', set: { planId: 'p', destination: 'bin' } };
const tick = { type: 'item', id: 'i', set: { done: true } };

test.each([
  ['helper', [tick, newBag], true],
  ['helper', [tick, { type: 'item', id: 'i', set: { title: 'Mine' } }], false],
  ['helper', [{ type: 'bag', id: 'b', set: { deleted: true } }], false],
  ['watcher', [tick], false],
  ['owner', [{ type: 'bag', id: 'b', set: { deleted: true } }], true],
])('a %s may make %j: %s', (role, edits, allowed) => {
  expect(mayMake(role, edits)).toBe(allowed);
});
