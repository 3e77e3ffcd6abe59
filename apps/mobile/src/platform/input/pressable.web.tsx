import { opacity } from '@tidy/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent, KeyDownEvent } from 'react-native';
import type { PressableProps } from './pressable';

// React Native's own keeps hover, focus and press in state, and so renders between a press and
// its answer. A browser shows all three by itself.
const pressedLook = document.createElement('style');
pressedLook.textContent = `[data-pressable]:active { opacity: ${opacity.pressed} }`;
document.head.append(pressedLook);

const PRESSABLE = { dataSet: { pressable: '' } };

export function Pressable({ onPress, disabled, style, ...props }: PressableProps): ReactElement {
  function pressOnClick(event: GestureResponderEvent): void {
    // React passes a sheet's clicks on to whatever control the sheet was rendered in.
    event.stopPropagation();
    if (!disabled) onPress();
  }

  function pressOnKey(event: KeyDownEvent): void {
    const { key, repeat } = event.nativeEvent;
    if (disabled || (key !== ' ' && key !== 'Enter')) return;
    // A `<button>` turns these keys into clicks by itself, and would go on while Enter is held.
    if (props.role === 'button' && !(repeat && key === 'Enter')) return;
    event.preventDefault();
    if (!repeat) onPress();
  }

  return (
    <View
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onClick={pressOnClick}
      onKeyDown={pressOnKey}
      style={[!disabled && styles.enabled, style]}
      {...(!disabled && PRESSABLE)}
      {...props}
    />
  );
}

// Without `touchAction`, a browser may hold a tap back to see whether a second one follows.
// Without `userSelect`, a double tap selects the label. A `selectable` text inside stays so.
const enabled = { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' } as const;
const styles = StyleSheet.create({ enabled });
