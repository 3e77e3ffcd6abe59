import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { failureMessage } from '@/data/failure-message';
import { useSyncObstacle, useWaitingCount } from '@/data/journeys';
import { useUnsentPhotoCount } from '@/data/photos';
import { Icon, LiveRegion, Notice, radius, space, Text, themedStyles, type IconName } from '@/ui';

interface SyncPillProps {
  /** For a bar whose buttons leave little room. */
  brief?: boolean;
  /** On a page, as opposed to a bar, there is room for the cause and what to do. */
  explained?: boolean;
  children?: ReactElement | null;
}

/** Says why changes are waiting to be sent. Shows `children` when nothing is in the way. */
export function SyncPill({
  children = null,
  brief = false,
  explained = false,
}: SyncPillProps): ReactElement | null {
  const { t } = useLingui();
  const { obstacle, cause } = useSyncObstacle();
  if (obstacle === null) return children;
  if (obstacle === 'offline') return <Waiting why={t`You're offline`} brief={brief} />;
  if (obstacle === 'trouble') return <Waiting why={t`Server trouble`} brief={brief} />;

  // These do not pass by themselves, so they say what to do.
  const outdated = obstacle === 'outdated';
  const icon = outdated ? 'refresh-cw' : 'circle-alert';
  const title = outdated ? t`This app needs an update` : t`Changes are not being sent`;
  if (!explained) return <Pill icon={icon} words={title} />;
  const howToUpdate =
    Platform.OS === 'web'
      ? t`Close its other tabs and reload this one. Your changes are saved here until then.`
      : t`Get the new version from your app store. Your changes are saved here until then.`;
  const reason = failureMessage(cause);
  const body = {
    outdated: howToUpdate,
    refused: t`${reason} Your changes are saved here until then.`,
    storage: reason,
  }[obstacle];
  return (
    <LiveRegion style={SHRINKS}>
      <Notice tone="late" icon={icon} title={title} body={body} />
    </LiveRegion>
  );
}

function Waiting({ why, brief }: { why: string; brief: boolean }): ReactElement {
  const { t } = useLingui();
  const waiting = useWaitingCount() + useUnsentPhotoCount();
  const counted = brief
    ? t`${why} · ${waiting} to send`
    : t`${why} · ${plural(waiting, { one: '# change', other: '# changes' })} saved here`;
  return <Pill icon="cloud-off" words={waiting === 0 ? why : counted} />;
}

function Pill({ icon, words }: { icon: IconName; words: string }): ReactElement {
  return (
    <LiveRegion style={useStyles().pill}>
      <Icon name={icon} color="soft" size="small" />
      <Text variant="caption" color="soft" style={SHRINKS}>
        {words}
      </Text>
    </LiveRegion>
  );
}

const SHRINKS = { flexShrink: 1 };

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
}));
