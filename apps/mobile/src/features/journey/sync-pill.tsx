import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSyncObstacle, useWaitingCount } from '@/data/journey';
import { useUnsentPhotoCount } from '@/data/photos';
import { Icon, Notice, radius, space, Text, themedStyles } from '@/ui';

/** Says why changes wait: the device is offline, or the app too old. Else `children` show. */
export function SyncPill({
  children = null,
  brief = false,
}: {
  /** For a bar whose buttons leave little room. */
  brief?: boolean;
  children?: ReactElement | null;
}): ReactElement | null {
  const obstacle = useSyncObstacle();
  return obstacle ? <Waiting outdated={obstacle === 'outdated'} brief={brief} /> : children;
}

function Waiting({ outdated, brief }: { outdated: boolean; brief: boolean }) {
  const { t } = useLingui();
  const styles = useStyles();
  const waiting = useWaitingCount() + useUnsentPhotoCount();
  if (outdated && !brief) {
    return (
      <Notice
        tone="late"
        icon="refresh-cw"
        title={t`This app needs an update`}
        body={
          Platform.OS === 'web'
            ? t`Close its other tabs and reload this one. Your changes are saved here until then.`
            : t`Get the new version from your app store. Your changes are saved here until then.`
        }
      />
    );
  }
  const counted = brief
    ? t`You're offline · ${waiting} to send`
    : t`You're offline · ${plural(waiting, { one: '# change', other: '# changes' })} saved here`;
  const whyOffline = waiting === 0 ? t`You're offline` : counted;
  return (
    <View aria-live="polite" style={styles.pill}>
      <Icon name={outdated ? 'refresh-cw' : 'cloud-off'} color="soft" size="small" />
      <Text variant="caption" color="soft" style={styles.words}>
        {outdated ? t`This app needs an update` : whyOffline}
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
