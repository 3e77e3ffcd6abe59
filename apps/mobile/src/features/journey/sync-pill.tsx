import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncStatus } from '@/data/journey';
import { useUnsentPhotoCount } from '@/data/photos';
import { Icon, radius, space, Text, themedStyles } from '@/ui';

/** Says that the device is offline and how many changes wait. Online, `children` show instead. */
export function SyncPill({
  children = null,
}: {
  children?: ReactElement | null;
}): ReactElement | null {
  const { t } = useLingui();
  const styles = useStyles();
  const { offline, waiting: edits } = useSyncStatus();
  const waiting = edits + useUnsentPhotoCount();
  if (!offline) return children;
  return (
    <View aria-live="polite" style={styles.pill}>
      <Icon name="cloud-off" color="soft" size="small" />
      <Text variant="caption" color="soft" style={styles.words}>
        {waiting === 0
          ? t`You're offline`
          : t`You're offline · ${plural(waiting, { one: '# change', other: '# changes' })} saved here`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  words: { flexShrink: 1 },
}));
