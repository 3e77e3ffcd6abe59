import { palettes } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const levels = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(palettes))('%s colours can be read on every ground', (_name, colors) => {
  const { paper, card, sunken, edge, onAccent, line: _line, scrim: _scrim, ...inks } = colors;
  for (const ground of [paper, card, sunken]) {
    expect(Object.entries(inks).filter(([, ink]) => contrast(ink, ground) < 4.5)).toEqual([]);
    expect(contrast(edge, ground)).toBeGreaterThanOrEqual(3);
  }
  expect(contrast(onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(onAccent, colors.danger)).toBeGreaterThanOrEqual(4.5);
});
