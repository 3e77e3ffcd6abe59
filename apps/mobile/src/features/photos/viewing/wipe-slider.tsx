import { useLingui } from '@lingui/react/macro';
import type { Size } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type KeyDownEvent } from 'react-native';
import type { ItemPhoto } from '@/data/photos';
import { Icon, radius, size, space, stroke, themedStyles } from '@/ui';
import { phaseName } from '../photo-words';
import { Picture } from '../picture';
import { Tag } from '../tag';

interface WipeSliderProps {
  before: ItemPhoto;
  after: ItemPhoto;
  frame: Size;
}

const STEP = 10;
const KEY_MOVES: Record<string, number> = {
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
  Home: -100,
  End: 100,
};

/** The before photo lies on the after photo, as far as the handle. */
export function WipeSlider({ before, after, frame }: WipeSliderProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const [position, setPosition] = useState(50);
  const moveTo = (to: number) => setPosition(Math.min(100, Math.max(0, to)));
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    moveTo((nativeEvent.locationX / frame.width) * 100);
  const percent = Math.round(position);
  const rest = 100 - percent;
  const edge = (frame.width * position) / 100;

  function answerKey(event: KeyDownEvent): void {
    const move = KEY_MOVES[event.nativeEvent.key];
    if (move === undefined) return;
    event.preventDefault();
    moveTo(position + move);
  }

  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={t`Wipe between before and after`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={t`${percent}% before, ${rest}% after`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(position + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
      }
      onKeyDown={answerKey}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={[styles.slider, frame]}
    >
      <View style={[StyleSheet.absoluteFill, styles.layers]}>
        <Picture photo={after} variant="full" style={frame} />
        <Tag label={phaseName('after')} style={styles.afterTag} />
        <View style={[styles.wiped, { width: edge }]}>
          <View style={frame}>
            <Picture photo={before} variant="full" style={frame} />
            <Tag label={phaseName('before')} style={styles.beforeTag} />
          </View>
        </View>
        <View style={[styles.line, { left: edge - stroke.focus / 2 }]}>
          <View style={styles.handle}>
            <Icon name="chevrons-left-right" />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: {
    borderRadius: radius.card,
    outlineColor: colors.accent,
    outlineOffset: stroke.focus,
    cursor: 'pointer',
    userSelect: 'none',
  },
  layers: { overflow: 'hidden', borderRadius: radius.card, pointerEvents: 'none' },
  wiped: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  beforeTag: { top: space.sm, left: space.sm },
  afterTag: { top: space.sm, right: space.sm },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: stroke.focus,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  handle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
