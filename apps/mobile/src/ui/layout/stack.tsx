import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { size, space } from '../theme';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
  centered?: boolean;
}

/** Children one below the other. */
export function Stack({ gap = 'md', centered, style, ...props }: GroupProps): ReactElement {
  return <View style={[{ gap: space[gap] }, centered && styles.centered, style]} {...props} />;
}

/** Children side by side, wrapping when the window is narrow or the text large. */
export function Inline({ gap = 'md', centered, style, ...props }: GroupProps): ReactElement {
  return (
    <View
      style={[styles.inline, { gap: space[gap] }, centered && styles.middle, style]}
      {...props}
    />
  );
}

/** The readable column, with the screen's margins. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  middle: { justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.margin,
  },
});
