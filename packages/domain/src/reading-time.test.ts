import { expect, it } from 'vitest';
import { readingMinutes } from './reading-time.ts';

const TEN_CHARACTERS = '服をぜんぶ出します。';

it.each([
  ['nothing', '', 1],
  ['200 words under marks', '- word\n'.repeat(200), 1],
  ['201 words', 'word '.repeat(201), 2],
  ['1,500 Japanese characters', TEN_CHARACTERS.repeat(150), 3],
  ['1,000 Japanese characters around 100 words', `${TEN_CHARACTERS}komono`.repeat(100), 3],
])('gives %s their minutes', (_, markdown, minutes) => {
  expect(readingMinutes(markdown)).toBe(minutes);
});
