import { plural } from '@lingui/core/macro';
import { formatDay, spokenDay } from '@/formats/days';
import { formatCount } from '@/formats/numbers';
import { setLocale } from '@/testing/phone';
import { chooseLanguage, chosenLanguage, currentLanguage, i18n } from './i18n';

afterEach(() => {
  setLocale('en-GB');
  return chooseLanguage(undefined);
});

it.each([
  ['de', 'Montag', '15. März 2027', '12.500'],
  ['es', 'lunes', '15 de marzo de 2027', '12.500'],
  ['ja', '月曜日', '2027年3月15日', '12,500'],
])(
  'writes days and numbers in %s as soon as it is chosen',
  async (language, weekday, day, count) => {
    expect(formatDay('2027-03-15', 'weekday')).toBe('Monday');
    await chooseLanguage(language);
    expect(formatDay('2027-03-15', 'weekday')).toBe(weekday);
    expect(formatDay('2027-03-15', 'full')).toBe(day);
    expect(formatCount(12_500)).toBe(count);
  },
);

it.each([
  ['de', 1, 'one'],
  ['es', 1_000_000, 'many'],
  ['ja', 1, 'other'],
])('has the plural rules of %s on a phone', async (language, count, form) => {
  await chooseLanguage(language);
  expect(new Intl.PluralRules(i18n.locales).select(count)).toBe(form);
});

it.each([
  ['en-GB', '12,500'],
  ['en-DE', '12.500'],
  ['de-AT', '12\u00a0500'],
  ['es-MX', '12,500'],
  ['es-419', '12,500'],
  ['es', '12.500'],
  ['ja-BR', '12,500'],
  ['fr-CA', '12,500'],
])('writes a plural and its number on a phone set to %s', async (locale, written) => {
  setLocale(locale);
  await chooseLanguage(undefined);
  const count = 12_500;
  expect(plural(count, { one: '# item', other: '# items' })).toContain(written);
});

it('gives a weekday or a date its article in a Spanish sentence, and tomorrow none', async () => {
  await chooseLanguage('es');
  const days = ['2027-03-02', '2027-03-04', '2027-03-15'];
  expect(days.map((day) => spokenDay(day, '2027-03-01'))).toEqual([
    'mañana',
    'el jueves',
    'el 15 de marzo',
  ]);
});

it("goes back to the device's language", async () => {
  await chooseLanguage('ja');
  expect([chosenLanguage(), currentLanguage()]).toEqual(['ja', 'ja']);
  await chooseLanguage(undefined);
  expect([chosenLanguage(), currentLanguage()]).toEqual([undefined, 'en']);
});
