import { deviceIcon } from './device-icon';

test.each([
  ['Firefox on Windows', 'laptop'],
  ['Safari on macOS', 'laptop'],
  ['Linux', 'laptop'],
  ['Chrome on Android', 'smartphone'],
  ['Pixel 9', 'smartphone'],
  [null, 'smartphone'],
])('%s is drawn as a %s', (label, icon) => {
  expect(deviceIcon(label)).toBe(icon);
});
