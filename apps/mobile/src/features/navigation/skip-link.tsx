import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { skipToContent } from '@/platform/input/focus';
import { space, stroke, Text, themedStyles, Touchable } from '@/ui';

/** A keyboard's way past the rail and the list of categories. It shows only while focused. */
export function SkipLink(): ReactElement | undefined {
  const { t } = useLingui();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    skipToContent && (
      <Touchable
        role="link"
        onPress={skipToContent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.link, !focused && styles.away]}
      >
        <Text variant="label" color="onAccent" centered>{t`Skip to content`}</Text>
      </Touchable>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    position: 'absolute',
    top: space.sm,
    start: space.sm,
    end: space.sm,
    zIndex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.margin,
    backgroundColor: colors.accent,
    outlineOffset: stroke.focus,
  },
  away: { opacity: 0, pointerEvents: 'none' },
}));
