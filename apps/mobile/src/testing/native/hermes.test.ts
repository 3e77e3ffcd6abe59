// Code made at run time has no test's file name, so it counts as the app's.
// oxlint-disable-next-line typescript/no-implied-eval
const typeInApp = (expression) => new Function(`return typeof ${expression}`)();

test.each([
  'crypto',
  'Buffer',
  'WebAssembly',
  'BroadcastChannel',
  'Array.fromAsync',
  '[].toSorted',
  'Intl.ListFormat',
  'Intl.Segmenter',
  'new Intl.DateTimeFormat().formatRange',
  'new Intl.NumberFormat().formatToParts',
])('the app finds no %s, with a real clock or a fake one', (expression) => {
  jest.useRealTimers();
  expect(typeInApp(expression)).toBe('undefined');
  jest.useFakeTimers();
  expect(typeInApp(expression)).toBe('undefined');
});

test('a test keeps what Node has', () => {
  expect([2, 1].toSorted((a, b) => a - b)).toEqual([1, 2]);
  expect(Buffer.from('a')).toHaveLength(1);
});
