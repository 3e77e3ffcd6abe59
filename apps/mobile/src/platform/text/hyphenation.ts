import type { Language } from '@tidy/domain/languages';
import type * as German from 'hyphen/de';
import { PixelRatio, Platform } from 'react-native';

/** Letters alone, so that no hyphen seems to be part of an address. */
const LONG_WORD = /(^|[\s„(-])([a-zäöüß]{9,})(?=[.,:?“)]*(?:\s|$))/gi;

/**
 * Android and browsers hyphenate by themselves. On iOS a German compound in large text would
 * break after whichever letter fills the line, so it is told where the syllables are.
 */
export function hyphenated(text: string, language: Language): string {
  if (Platform.OS === 'ios' && language === 'de' && PixelRatio.getFontScale() > 1) {
    // The patterns are large, so only those who need them wait for them.
    const { hyphenateSync } = require<typeof German>('hyphen/de');
    return text.replace(
      LONG_WORD,
      (_, before: string, word: string) => before + hyphenateSync(word),
    );
  }
  return text;
}
