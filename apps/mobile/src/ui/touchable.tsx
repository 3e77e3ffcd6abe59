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

  // On the web, Pressable answers Space only as a button, and leaves a link's Enter to an `<a>`.
  const pressOnKey = (event: KeyDownEvent) => {
    const { key } = event.nativeEvent;
    const unanswered = key === ' ' ? role !== 'button' : key === 'Enter' && role === 'link';
    if (!unanswered || props.disabled) return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) props.onPress();
  };

  return (
    <Pressable
      role={role}
      onKeyDown={pressOnKey}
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
