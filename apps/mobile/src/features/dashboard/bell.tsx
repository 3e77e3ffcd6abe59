import { useLingui } from '@lingui/react/macro';
import { MAX_UNREAD_COUNT } from '@tidy/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/formats/numbers';
import { IconButton, radius, space, Text, themedStyles, useHasLargeText } from '@/ui';

export function Bell({ unread }: { unread: number }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const beside = useHasLargeText();
  const number = formatCount(Math.min(unread, MAX_UNREAD_COUNT - 1));
  const count = unread < MAX_UNREAD_COUNT ? number : `${number}+`;
  return (
    <View style={styles.bell}>
      <IconButton
        label={unread > 0 ? t`Notifications, ${count} unread` : t`Notifications`}
        icon="bell"
        onPress={() => router.navigate('/notifications')}
      />
      {unread > 0 && (
        <View aria-hidden style={[styles.count, !beside && styles.corner]}>
          <Text variant="caption" color="onAccent" centered numberOfLines={1} style={styles.digits}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bell: { flexDirection: 'row', alignItems: 'center' },
  corner: { position: 'absolute', top: space.xs / 2, end: space.xs / 2 },
  count: {
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  digits: { fontWeight: '600' },
}));
