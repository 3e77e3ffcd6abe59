import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, size, space, Text, themedStyles } from '@/ui';

interface FullScreenProps extends Pick<ViewProps, 'onKeyDown'> {
  title: string;
  trailing?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Gives the whole window to a photo, for as long as it is rendered. */
export function FullScreen(props: FullScreenProps): ReactElement {
  const { title, trailing, onClose, onKeyDown, children } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        onKeyDown={onKeyDown}
        onAccessibilityEscape={onClose}
        style={[
          styles.window,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.bar}>
          <IconButton label={t`Close`} icon="x" onPress={onClose} />
          <Text variant="strong" level={1} centered aria-live="polite" style={styles.title}>
            {title}
          </Text>
          <View style={styles.side}>{trailing}</View>
        </View>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.paper },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  title: { flex: 1 },
  side: { minWidth: size.touch },
}));
