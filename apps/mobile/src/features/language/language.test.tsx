import { act } from '@testing-library/react-native';
import { chooseLanguage } from '@/i18n';
import { mountedTexts, openScreen, ROUTES } from '@/testing/every-screen';

// What the members in these tests wrote is in Latin letters, so all that is Japanese is the app's.
const japanese = () => mountedTexts().filter((text) => /[\u3040-\u30ff\u4e00-\u9fff]/.test(text));

test.each(ROUTES)('%s follows a change of language while it is mounted', async (route) => {
  await chooseLanguage('ja');
  await openScreen(route);
  expect(japanese()).not.toEqual([]);

  await act(() => chooseLanguage('en'));
  expect(japanese()).toEqual([]);
  expect(mountedTexts()).not.toContain('Something went wrong');
});
