import { t } from '@lingui/core/macro';
import { act } from '@testing-library/react-native';
import { chooseLanguage } from '@/i18n';
import { mountedTexts, openScreen, ROUTES } from '@/testing/every-screen';
import { setLocale } from '@/testing/phone';

// What the members in these tests wrote is in Latin letters, so all that is Japanese is the app's.
const japanese = () => mountedTexts().filter((text) => /[\u3040-\u30ff\u4e00-\u9fff]/.test(text));

// None of these regions is the one that its language is assumed to have.
const ABROAD = { ja: 'ja-BR', de: 'de-CH', es: 'es-MX', en: 'en-IN' };
const MISFORMATTED = /NaN|undefined|Invalid Date|[{}]/;

test.each(ROUTES)('%s follows a change to each language, in a foreign region', async (route) => {
  await chooseLanguage('ja');
  await openScreen(route);
  expect(japanese()).not.toEqual([]);

  for (const [language, locale] of Object.entries(ABROAD)) {
    setLocale(locale);
    await act(() => chooseLanguage(language));
    expect(mountedTexts()).not.toContain(t`Something went wrong`);
    expect(mountedTexts().filter((text) => MISFORMATTED.test(text))).toEqual([]);
  }
  expect(japanese()).toEqual([]);
});
