import { expect, it } from 'vitest';
import { cleanName, isolateName } from './names.ts';
import { textProblem, textRules } from './text.ts';

const everyAccent = String.fromCodePoint(...Array.from({ length: 70 }, (_, nth) => 0x300 + nth));

it.each([
  ['an override of the direction', 'Ada\u202Eecalevol', 'Adaecalevol'],
  ['an isolate that is never closed', '\u2067Ada', 'Ada'],
  ['unseen characters', 'A\u200Bd\u00ADa\u200D\uFFA0\u0007', 'Ada'],
  ['200 accents', `Ada${'\u0301'.repeat(200)}`, 'Ada\u0301'],
  ['every accent', `Ada${everyAccent}`, 'Ada\u0300\u0301'],
  ['accents between joiners', `Ada${'\u0301\u200D'.repeat(100)}`, 'Ada\u0301\u200D'],
  ['a tower of Thai marks', `สม${'\u0E47'.repeat(50)}`, 'สม\u0E47'],
  ['wide gaps', ' Ada \u2003\u3164\n Editor ', 'Ada Editor'],
])('cleans a name with %s', (_, typed, stored) => {
  expect(cleanName(typed)).toBe(stored);
  expect(cleanName(stored)).toBe(stored);
});

it.each(['\uFFA0\uFFA0', '\u115F\u1160\u2800', '\u202E\u202E', '\u0301\u200D\u0302 \u0303'])(
  'finds %j blank',
  (typed) => {
    expect(textProblem(textRules.displayName, typed)).toBe('blank');
  },
);

it.each([
  'Nguye\u0302\u0303n',
  'O’Brien-Müller',
  '山田\u3000太郎',
  '葛\u{E0100}城',
  'علی\u200Cرضا',
  'שָׂרָה',
  'ශ්\u200Dරී',
  'ကျော်စွာ',
  'Ada 👩🏽\u200D🔬 ❤\uFE0F\u200D🔥',
  'Isla \u{1F3F4}\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
])('leaves %s as it is', (name) => {
  expect(cleanName(name)).toBe(name);
});

it('isolates only a name that reads from right to left', () => {
  expect(['Ada', 'שרה'].map(isolateName)).toEqual(['Ada', '\u200E\u2068שרה\u2069']);
});
