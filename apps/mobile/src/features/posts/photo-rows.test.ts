import { photoRows } from './photo-rows';

const PHASES = { b: 'before', a: 'after', x: null };

test.each([
  ['a1 b1', 'b1 a1'],
  ['b1 b2 a1 a2', 'b1 a1 | b2 a2'],
  ['x1 b1 b2 a1', 'b1 a1 | x1 b2'],
  ['x1 x2 a1', 'x1 x2 | a1'],
])('%s stand as %s', (given, rows) => {
  const photos = given.split(' ').map((id) => ({ id, phase: PHASES[id[0]] }));
  expect(
    photoRows(photos)
      .map((row) => row.map(({ id }) => id).join(' '))
      .join(' | '),
  ).toBe(rows);
});
