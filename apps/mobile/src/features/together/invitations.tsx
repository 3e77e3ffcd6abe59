import { useLingui } from '@lingui/react/macro';
import { localDay } from '@tidy/domain';
import { useEffect, type ReactElement } from 'react';
import { useRemote, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { useToday } from '@/data/today';
import { calendarDay } from '@/formats/days';
import { Button, Failure, Row, RowGroup, Section, showToast } from '@/ui';
import { togetherFailure } from './together-failure';

const OPEN = 'GET /api/journeys/:id/invitations';

interface InvitationsProps {
  journeyId: string;
  guestCount: number;
}

export function Invitations({ journeyId, guestCount }: InvitationsProps): ReactElement | null {
  const { t } = useLingui();
  const today = useToday();
  const { api, refresh } = useRemoteClient();
  const request = useRequest(togetherFailure);
  const items = useRemote(OPEN, { params: { id: journeyId } }).data?.items ?? [];
  // The list is fetched again when someone joins, since that uses up an invitation.
  useEffect(() => {
    if (guestCount > 0) void refresh(OPEN);
  }, [refresh, guestCount]);

  async function revoke(id: string): Promise<void> {
    await api('DELETE /api/invitations/:id', { params: { id } }).finally(() => refresh(OPEN));
    showToast(t`That link no longer works`);
  }

  if (items.length === 0) return null;
  return (
    <Section title={t`Open invitations`}>
      <RowGroup>
        {items.map(({ id, role, expiresAt }) => {
          const day = calendarDay(localDay(new Date(expiresAt)), today);
          return (
            <Row
              key={id}
              icon="link"
              label={role === 'helper' ? t`Link for a helper` : t`Link for a watcher`}
              detail={t`Works until ${day}`}
              action={
                <Button
                  variant="quiet"
                  label={t`Revoke`}
                  disabled={request.busy}
                  onPress={() => request.run(() => revoke(id))}
                />
              }
            />
          );
        })}
      </RowGroup>
      <Failure reason={request.failure} />
    </Section>
  );
}
