import { expect, it } from 'vitest';
import { isEmail } from './email.ts';
import { cleanText, textProblem, textRules } from './text.ts';

const { itemTitle, displayName, notes } = textRules;
const family = '👨‍👩‍👧‍👦';

it.each([
  ['80 family emoji', itemTitle, family.repeat(80), null],
  ['81 letters', itemTitle, 'x'.repeat(81), 'too_long'],
  ['80 letters between spaces', itemTitle, ` ${'x'.repeat(80)} `, null],
  ['one letter under thousands of accents', itemTitle, `e${'\u0301'.repeat(5000)}`, 'too_long'],
  ['only spaces that cannot be seen', itemTitle, ' \u200B\u3164\n', 'blank'],
  ['one emoji as a name', displayName, family, 'too_short'],
  ['an empty note', notes, '', null],
  ['a NUL', notes, 'a\0', 'unreadable'],
  ['half an emoji', notes, '👍'.slice(0, 1), 'unreadable'],
])('judges %s', (_, rule, text, problem) => {
  expect(textProblem(rule, text)).toBe(problem);
});

it('puts a pasted title on one line, and leaves a note as typed', () => {
  expect(cleanText(itemTitle, ' Hats\r\nand gloves ')).toBe('Hats and gloves');
  expect(cleanText(notes, 'Hats\n ')).toBe('Hats\n ');
});

it('takes an address as people type it, and nothing that could be two', () => {
  expect([' Ada@Example.COM ', "o'neil+tidy@mail.example.org"].every(isEmail)).toBe(true);
  expect(
    ['ada', 'ada@example', 'a@example.com,b@example.com', 'a@example.com\nBcc: b'].some(isEmail),
  ).toBe(false);
});
