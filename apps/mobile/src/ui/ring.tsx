import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { size as sizes, stroke, useColors, wash } from './theme';
import type { ColorName } from './theme';

export interface RingProps {
  percent: number;
  color?: ColorName;
  size?: keyof typeof sizes.ring;
  /** Without one, the ring is decorative. */
  label?: string;
  /** The label then helps to name the control, and the ring is no stop of its own. */
  inControl?: boolean;
  children?: ReactNode;
}

export function Ring(props: RingProps): ReactElement {
  const { percent, color = 'accent', size = 'medium', label, inControl, children } = props;
  const colors = useColors();
  const width = sizes.ring[size];
  const middle = width / 2;
  const circle = { cx: middle, cy: middle, r: middle - stroke.ring / 2, strokeWidth: stroke.ring };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      style={[styles.ring, { width, height: width }]}
      {...(label
        ? { accessible: !inControl, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <View style={styles.fromTop}>
        <Svg width={width} height={width}>
          <Circle
            {...circle}
            stroke={colors.line}
            fill={percent === 100 ? wash(colors[color]) : 'none'}
          />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              fill="none"
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          )}
        </Svg>
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
