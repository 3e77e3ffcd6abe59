import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FullWindow, IconButton, size, space, Text } from '@/ui';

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
  return (
    <FullWindow title={title} onClose={onClose} onKeyDown={onKeyDown}>
      <View style={styles.bar}>
        <IconButton label={t`Close`} icon="x" onPress={onClose} />
        <Text variant="strong" level={1} centered aria-live="polite" style={styles.title}>
          {title}
        </Text>
        <View style={styles.side}>{trailing}</View>
      </View>
      {children}
    </FullWindow>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  title: { flex: 1 },
  side: { minWidth: size.touch },
});
