import { useLingui } from '@lingui/react/macro';
import type { Size } from '@tidy/domain';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent, KeyDownEvent, ViewProps } from 'react-native';
import { OWN_GESTURES, palettes, radius, size, stroke, themedStyles } from '@/ui';
import { coverOn, moveCover, resizeCover, STEP, type Adjustment, type Cover } from './covers';

const ARROWS: Record<string, [across: number, down: number] | undefined> = {
  ArrowLeft: [-STEP, 0],
  ArrowRight: [STEP, 0],
  ArrowUp: [0, -STEP],
  ArrowDown: [0, STEP],
};

interface CoverBoxProps {
  cover: Cover;
  number: number;
  /** The photo's size on the screen. */
  stage: Size;
  selected: boolean;
  onSelect: () => void;
  onChange: (cover: Cover) => void;
  onRemove: () => void;
}

export function CoverBox(props: CoverBoxProps): ReactElement {
  const { cover, number, stage, selected, onSelect, onChange, onRemove } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const start = useRef({ pageX: 0, pageY: 0 });
  // Stored only when it is let go, since each change is written to the device.
  const [held, setHeld] = useState<Cover>();

  function dragging(adjust: Adjustment): ViewProps {
    const dragged = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Cover =>
      adjust(
        cover,
        (pageX - start.current.pageX) / stage.width,
        (pageY - start.current.pageY) / stage.height,
      );
    return {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
        onSelect();
      },
      onResponderMove: (event) => setHeld(dragged(event)),
      onResponderRelease: (event) => {
        onChange(dragged(event));
        setHeld(undefined);
      },
      onResponderTerminate: () => setHeld(undefined),
    };
  }

  function onKeyDown(event: KeyDownEvent): void {
    const { key, shiftKey } = event.nativeEvent;
    const arrow = ARROWS[key];
    if (arrow) onChange((shiftKey ? resizeCover : moveCover)(cover, ...arrow));
    else if (key === 'Delete' || key === 'Backspace') onRemove();
    else return;
    event.preventDefault();
  }

  const { x, y, width, height } = coverOn({ x: 0, y: 0, ...stage }, held ?? cover);
  const corner = { left: x + width - size.touch / 4, top: y + height - size.touch / 4 };
  return (
    <>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label={t`Box ${number}`}
        accessibilityState={{ selected }}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onSelect}
        onFocus={onSelect}
        onKeyDown={onKeyDown}
        style={[styles.box, selected && styles.selected, { left: x, top: y, width, height }]}
        {...dragging(moveCover)}
      />
      {selected && (
        <View
          aria-hidden
          testID="cover-corner"
          style={[styles.corner, corner]}
          {...dragging(resizeCover)}
        >
          <View style={styles.knob} />
        </View>
      )}
    </>
  );
}

const { ink, card, accent } = palettes.light;

const useStyles = themedStyles(() => ({
  box: { ...OWN_GESTURES, position: 'absolute', backgroundColor: ink },
  selected: { borderWidth: stroke.focus, borderColor: card },
  // Mostly outside the box, so that a small one can still be moved.
  corner: { ...OWN_GESTURES, position: 'absolute', width: size.touch, height: size.touch },
  knob: {
    width: size.touch / 2,
    height: size.touch / 2,
    borderRadius: radius.round,
    borderWidth: stroke.bold,
    borderColor: card,
    backgroundColor: accent,
  },
}));
