import { expect, it } from 'vitest';
import { foldWords, listedIn } from './word-match.ts';

it.each([
  ['scam', 'What a SCAM!', true],
  ['scam', 'Scampi for dinner', false],
  ['idiot', 'an ídïot.', true],
  ['crétin', 'CRETIN', true],
  ['scheiße', 'SCHEISSE', true],
  ['scam', 'sc\u200Bam', true],
  ['scam', 'ｓｃａｍ', true],
  ['buy now', 'Buy\n  now', true],
  ['buy now', 'buy it now', false],
  ['a.c', 'abc', false],
  ['バカ', 'あなたはバカです', true],
  ['バカ', 'ハカ', false],
])('finds %s in "%s": %s', (word, text, found) => {
  expect(listedIn(text, [{ folded: foldWords(word) }])).toHaveLength(found ? 1 : 0);
});
