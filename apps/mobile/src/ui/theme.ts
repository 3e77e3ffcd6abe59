import { palettes, size, textSizes, type Colors } from '@tidy/tokens';
import { Appearance, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import type { TextStyle, ViewStyle } from 'react-native';
import { textScale } from '@/platform/text/text-scale';
import { withFallbacks } from '@/platform/text/title-font';

export { duration, opacity, palettes, radius, size, space, stroke, wash } from '@tidy/tokens';
export type { ColorName, Colors } from '@tidy/tokens';

export const maxTextScale = 2;
/** Titles start large, and past this a single word no longer fits a small phone. */
export const maxTitleScale = 1.6;

const sized = ([fontSize, lineHeight]: readonly [number, number], maxScale = maxTextScale) => ({
  fontSize: fontSize * Math.min(textScale, maxScale),
  lineHeight: lineHeight * Math.min(textScale, maxScale),
});

export const typography = {
  figure: { ...sized(textSizes.figure, 1), fontFamily: withFallbacks('Newsreader_500Medium') },
  title: {
    ...sized(textSizes.title, maxTitleScale),
    fontFamily: withFallbacks('Newsreader_500Medium'),
  },
  heading: { ...sized(textSizes.heading), fontFamily: withFallbacks('Newsreader_500Medium') },
  quote: { ...sized(textSizes.heading), fontFamily: withFallbacks('Newsreader_500Medium_Italic') },
  section: {
    ...sized(textSizes.section, maxTitleScale),
    fontFamily: withFallbacks('Newsreader_500Medium'),
  },
  prose: { ...sized(textSizes.prose), fontFamily: withFallbacks('Newsreader_400Regular') },
  body: sized(textSizes.body),
  strong: { ...sized(textSizes.body), fontWeight: '600' },
  inRing: { ...sized(textSizes.body, 1), fontWeight: '600' },
  input: sized(textSizes.input),
  small: sized(textSizes.small),
  label: { ...sized(textSizes.small), fontWeight: '600' },
  caption: sized(textSizes.caption),
} satisfies Record<string, TextStyle>;

/** For words within a line of prose, which keep its size. */
export const proseMarks = {
  strong: { fontFamily: withFallbacks('Newsreader_600SemiBold') },
  emphasis: { fontFamily: withFallbacks('Newsreader_500Medium_Italic') },
  strike: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: typography.body.fontSize,
  },
} satisfies Record<string, TextStyle>;

type Scheme = keyof typeof palettes;

const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// On the web, `useColorScheme` reads the media query at every render, which can swallow a switch.
const useSchemeStore = create(systemScheme);
Appearance.addChangeListener(() => useSchemeStore.setState(systemScheme()));

export function useScheme(): Scheme {
  return useSchemeStore();
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet once per palette, and returns the hook that picks the current one. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}

/** Whether text is so large that what stands side by side should stack instead. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale * textScale > 1.3;
}

/** Keeps a browser from taking a drag or a pinch for its own. React Native's types do not know it. */
export const OWN_GESTURES: object = { touchAction: 'none' };
