import { opacity } from '@tidy/tokens';
import type { ReactElement, Ref } from 'react';
import { Pressable as NativePressable, StyleSheet } from 'react-native';
import type { ViewInstance, ViewProps } from 'react-native';

export interface PressableProps extends Omit<ViewProps, 'onClick' | 'onKeyDown'> {
  onPress: () => void;
  disabled?: boolean;
  ref?: Ref<ViewInstance>;
}

/** A view that answers a press, and is dimmed while it lasts. */
export function Pressable({ style, ...props }: PressableProps): ReactElement {
  return <NativePressable style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
