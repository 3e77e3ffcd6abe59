import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import type { ViewProps } from 'react-native';
import { duration, space } from './theme';

interface AppearProps extends ViewProps {
  pace?: 'quick' | 'calm';
}

/** Settles into place when first shown, unless the device asks for less motion. */
export function Appear({ pace = 'quick', style, ...props }: AppearProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(space.xl));
  useEffect(() => {
    const settle = Animated.timing(translateY, {
      toValue: 0,
      duration: duration[pace],
      useNativeDriver: Platform.OS !== 'web',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      still ? translateY.setValue(0) : settle.start(),
    );
    return () => settle.stop();
  }, [translateY, pace]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
