import type { ReactElement, Ref } from 'react';
import { Pressable } from 'react-native';
import type {
  KeyDownEvent,
  PressableProps,
  StyleProp,
  ViewInstance,
  ViewStyle,
} from 'react-native';
import { opacity, radius, stroke, themedStyles } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ViewInstance>;
}

/** What every control is built on: it shows presses and focus, and works from a keyboard. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();

  // On the web, Pressable answers Space only as a button.
  const pressOnSpace = (event: KeyDownEvent) => {
    if (event.nativeEvent.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) props.onPress();
  };

  return (
    <Pressable
      role={role}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [styles.focus, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  focus: {
    borderRadius: radius.control,
    outlineColor: colors.accent,
    outlineOffset: -stroke.focus,
  },
  pressed: { opacity: opacity.pressed },
}));
