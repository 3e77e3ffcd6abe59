import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardRoom } from '@/platform/input/keyboard';
import { Appear } from '../appear';
import { IconButton } from '../button';
import { Text } from '../text';
import { radius, size, space, stroke, themedStyles, useIsWide, useHasLargeText } from '../theme';
import { Overlay } from './overlay';

interface SheetProps {
  title: string;
  /** Called for Close, a tap outside, Escape and Android's back button. */
  onClose: () => void;
  /** The moment to focus a field: `autoFocus` comes too early for Android's keyboard. */
  onShow?: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered: at the bottom of a phone, in the middle of a wide window. */
export function Sheet({ onShow, ...props }: SheetProps): ReactElement {
  return (
    <Overlay transparent title={props.title} onClose={props.onClose} onShow={onShow}>
      <SheetContent {...props} />
    </Overlay>
  );
}

/** Reads the insets inside the overlay, since a screen above the tab bar has none at the bottom. */
function SheetContent({ title, onClose, children }: SheetProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const wide = useIsWide();
  // The title does not scroll, so it must leave large text some room.
  const large = useHasLargeText();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardRoom style={[styles.scrim, wide && styles.middle, { paddingTop: insets.top }]}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Appear style={[styles.sheet, wide && styles.dialog]} onAccessibilityEscape={onClose}>
        <View style={styles.top}>
          <Text
            variant={large ? 'strong' : 'heading'}
            level={2}
            numberOfLines={large ? 4 : 3}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton label={t`Close`} icon="x" color="soft" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.xl + insets.bottom }]}
        >
          {children}
        </ScrollView>
      </Appear>
    </KeyboardRoom>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  middle: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '92%',
    borderTopWidth: stroke.hairline,
    borderColor: colors.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  dialog: {
    maxWidth: size.dialog,
    borderRadius: radius.sheet,
    borderWidth: stroke.hairline,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.margin,
    paddingEnd: space.sm,
    paddingTop: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.margin, paddingTop: space.sm },
}));
