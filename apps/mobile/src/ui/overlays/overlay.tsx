import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { Modal, View, type ModalProps, type ViewProps } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSafePadding } from '@/hooks/safe-area';
import { leaveEscapeToInputMethod } from '@/platform/input/input-method';
import { coverLastTap, DoubleTapGuard } from '../double-tap-guard';
import { themedStyles } from '../theme';

interface Closable {
  title: string;
  /** Called for Escape and Android's back button too. */
  onClose: () => void;
}

/** Lies over the whole app for as long as it is rendered. */
export function Overlay({
  title,
  onClose,
  children,
  ...props
}: Closable & Pick<ModalProps, 'transparent' | 'onShow' | 'children'>): ReactElement {
  useEffect(() => leaveEscapeToInputMethod(), []);
  // Guards against a double tap here, since the checkbox that may open it and the backdrop that
  // closes it do not.
  useLayoutEffect(() => {
    coverLastTap();
    return coverLastTap;
  }, []);
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone that is held sideways turns upright for it.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    >
      {/* It covers the tab bar too, so the insets of the screen that opened it do not hold. */}
      <SafeAreaProvider>
        <DoubleTapGuard>{children}</DoubleTapGuard>
      </SafeAreaProvider>
    </Modal>
  );
}

/** An overlay that hides the app, with its content clear of the notch and the system's bars. */
export function FullWindow({
  title,
  onClose,
  style,
  ...props
}: Closable & ViewProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafePadding();
  return (
    <Overlay title={title} onClose={onClose}>
      <View onAccessibilityEscape={onClose} style={[styles.window, safeArea, style]} {...props} />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.paper },
}));
