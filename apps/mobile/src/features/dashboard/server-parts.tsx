// What the Dashboard has from the server. The web fetches this file after the first screen.
import { useLingui } from '@lingui/react/macro';
import type { Notification } from '@tidy/api';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFlags, useRemote, useRemoteClient } from '@/data/remote';
import { isVisible } from '@/device/visibility';
import { Skeleton } from '@/features/community';
import { ContentCard } from '@/features/library';
import { NotificationRow } from '@/features/notifications';
import { Button, Inline, Row, RowGroup, Section, SectionTitle, space, Stack } from '@/ui';

const RECOUNT_MS = 60_000;

/**
 * Renders nothing itself. The bell is drawn from the first frame, so it keeps its focus when this
 * code loads.
 */
export function UnreadCounter({ onCount }: { onCount: (count: number) => void }): null {
  const { refresh } = useRemoteClient();
  const count = useRemote('GET /api/notifications/unread').data?.count ?? 0;
  useEffect(() => onCount(count), [count, onCount]);
  useFocusEffect(
    useCallback(() => {
      const recount = (): Promise<void> =>
        refresh('GET /api/notifications/unread', 'GET /api/notifications/interactions');
      const timer = setInterval(() => void (isVisible() && recount()), RECOUNT_MS);
      return () => clearInterval(timer);
    }, [refresh]),
  );
  return null;
}

export function Latest(): ReactElement {
  const { t } = useLingui();
  const { data, error } = useRemote('GET /api/notifications/interactions');
  const settled = data !== undefined || error !== null;
  const { content } = useFlags();
  return (
    <>
      <Section title={t`From the community`}>
        {settled ? <Interactions items={data?.items} /> : <Skeleton rows={1} />}
      </Section>
      {/* It waits for the rows above it, which would otherwise push it down. */}
      {settled && content && <NewToRead />}
    </>
  );
}

function Interactions({ items }: { items: readonly Notification[] | undefined }) {
  const { t } = useLingui();
  return (
    <RowGroup>
      {items?.map((each) => (
        <NotificationRow key={each.id} notification={each} brief />
      ))}
      {items?.length === 0 && (
        <Row
          icon="heart"
          color="soft"
          label={t`Encouragement, comments and new followers will show here.`}
        />
      )}
      {!items && (
        <Row
          icon="cloud-off"
          color="soft"
          label={t`This will be here once the server is in reach.`}
        />
      )}
    </RowGroup>
  );
}

function NewToRead() {
  const { t } = useLingui();
  const { data } = useRemote('GET /api/content/latest');
  if (!data) return null;
  return (
    <Stack gap="xs">
      <Inline style={styles.heading}>
        <SectionTitle>{t`New to read`}</SectionTitle>
        <Button
          variant="quiet"
          label={t`Library`}
          icon="book-open"
          onPress={() => router.navigate('/library')}
        />
      </Inline>
      {data.item ? (
        <ContentCard content={data.item} />
      ) : (
        <RowGroup>
          <Row color="soft" label={t`New content coming soon`} />
        </RowGroup>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', marginEnd: -space.md },
});
