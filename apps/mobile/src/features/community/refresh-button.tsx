import { useLingui } from '@lingui/react/macro';
import { type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRequest } from '@/data/request';
import { IconButton, useColors } from '@/ui';

/** Does what pulling down does, for a mouse, a keyboard and a screen reader. */
export function RefreshButton({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useLingui();
  const { accent } = useColors();
  const { busy: refreshing, run } = useRequest();
  const refresh = (): void => run(onRefresh);
  return (
    <View>
      <View style={refreshing && styles.unseen}>
        <IconButton label={t`Refresh`} icon="refresh-cw" color="soft" onPress={refresh} />
      </View>
      {refreshing && <ActivityIndicator aria-hidden color={accent} style={styles.spinner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
