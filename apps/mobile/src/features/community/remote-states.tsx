import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@tidy/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOffline } from '@/data/remote';
import {
  Button,
  Card,
  EmptyState,
  LiveRegion,
  Notice,
  radius,
  size,
  space,
  Stack,
  themedStyles,
} from '@/ui';
import { communityFailure } from './community-failure';

/** Renders nothing while the server can be reached. */
export function OfflineNotice({ body }: { body?: string }): ReactElement | null {
  const { t } = useLingui();
  if (!useOffline()) return null;
  return (
    <LiveRegion>
      <Notice
        icon="cloud-off"
        title={t`You're offline`}
        body={body ?? t`This is what was here when you last looked.`}
      />
    </LiveRegion>
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.row}>
          <View style={[styles.bone, styles.face]} />
          <Stack style={styles.lines}>
            <View style={[styles.bone, styles.short]} />
            <View style={styles.bone} />
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

interface UnloadedProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown in place of a missing reply, which may be loading, gone, out of reach or failed. */
export function Unloaded({ error, onRetry }: UnloadedProps): ReactElement {
  const { t } = useLingui();
  const offline = useOffline();
  if (hasErrorCode(error, 'not_found', 'feature_off', 'invalid_input')) {
    return (
      <EmptyState
        icon="search-x"
        title={t`No longer available`}
        body={t`It may have been deleted or taken down.`}
      />
    );
  }
  if (!error && !offline) return <Skeleton />;
  return (
    <EmptyState
      icon={offline ? 'cloud-off' : 'circle-alert'}
      title={offline ? t`You're offline` : t`This did not load`}
      body={
        offline
          ? t`This will be here once you are connected. Your checklists work as always.`
          : communityFailure(error)
      }
    >
      <Button variant="secondary" icon="refresh-cw" label={t`Try again`} onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, paddingVertical: space.sm },
  bone: { height: space.md, borderRadius: radius.round, backgroundColor: colors.sunken },
  face: { width: size.avatar.small, height: size.avatar.small },
  short: { width: '40%' },
}));
