import type { Language } from '@tidy/domain/languages';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { currentLanguage } from '@/i18n';
import { hyphenated } from '@/platform/text/hyphenation';
import { titleFontInstead } from '@/platform/text/title-font';
import { useAnnouncer } from './live-region';
import { maxTextScale, maxTitleScale, typography, useColors } from './theme';
import type { ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  /** Makes the text a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

/** For phones. The web has the same in its page's style sheet. */
const LINE_BREAKING: Partial<Record<Language, NativeTextProps>> = {
  de: { android_hyphenationFrequency: 'normal' },
  ja: { lineBreakStrategyIOS: 'standard' },
};

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  // Without these a browser lets one long word, such as an address, push its neighbours out of view.
  contained: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'ink', centered, level, style, children, ...rest } = props;
  const colors = useColors();
  const language = currentLanguage();
  const fontFamily = 'fontFamily' in typography[variant] && titleFontInstead(language);
  // What can be copied or is read aloud must stay free of soft hyphens.
  const words = typeof children === 'string' && !rest.selectable ? children : undefined;
  const shown = words && hyphenated(words, language);
  const announcer = useAnnouncer(props);
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={variant === 'title' ? maxTitleScale : maxTextScale}
        style={[
          styles.contained,
          variants[variant],
          fontFamily ? { fontFamily } : null,
          { color: colors[color] },
          centered && styles.centered,
          style,
        ]}
        {...LINE_BREAKING[language]}
        {...(level && { role: 'heading', 'aria-level': level })}
        {...(shown !== words && { 'aria-label': words })}
        {...rest}
      >
        {shown ?? children}
      </NativeText>
      {announcer}
    </>
  );
}
