import type { Language } from '@tidy/domain/languages';
import { Platform } from 'react-native';

export function withFallbacks(family: string): string {
  return family;
}

/** Newsreader has no Japanese, and a phone would fill the gaps with its sans-serif. */
export function titleFontInstead(language: Language): string | undefined {
  if (language !== 'ja') return undefined;
  return Platform.select({ ios: 'Hiragino Mincho ProN', default: 'serif' });
}
