import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { chooseLanguage } from '@/i18n';
import { Text } from './text';

const WORDS = 'Einstellungen für friederike@beispielsweise.de';

async function draw({ language = 'de', fontScale = 2, selectable = false }) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  await chooseLanguage(language);
  await render(<Text selectable={selectable}>{WORDS}</Text>);
  const { props } = screen.getByText(/für/);
  return { shown: props.children.replaceAll('\u00AD', '|'), props };
}

afterEach(() => chooseLanguage(undefined));

it('gives iOS the syllables of large German words, but not of an address', async () => {
  const { shown, props } = await draw({});
  const onIos = 'Ein|stel|lun|gen für friederike@beispielsweise.de';
  expect(shown).toBe(Platform.OS === 'ios' ? onIos : WORDS);
  expect(props.accessibilityLabel ?? props['aria-label'] ?? shown).toBe(WORDS);
});

it.each([{ language: 'en' }, { fontScale: 1 }, { selectable: true }])(
  'leaves the words alone with %j',
  async (setting) => {
    expect((await draw(setting)).shown).toBe(WORDS);
  },
);
