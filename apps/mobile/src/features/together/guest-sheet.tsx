import { useLingui } from '@lingui/react/macro';
import type { JourneySummary } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { useJourneys } from '@/data/journeys';
import { useInstantChanges, useRequest } from '@/data/request';
import { Button, Failure, Sheet, showToast, Stack, Text } from '@/ui';
import { RoleChoice } from './role-choice';
import { togetherFailure } from './together-failure';

interface GuestSheetProps {
  summary: JourneySummary;
  guest: JourneySummary['guests'][number];
  onClose: () => void;
}

export function GuestSheet({ summary, guest, onClose }: GuestSheetProps): ReactElement {
  const { t } = useLingui();
  const { api, put } = useJourneys();
  const request = useRequest(togetherFailure);
  const [removing, setRemoving] = useState(false);
  const name = guest.displayName;
  const params = { id: summary.id, userId: guest.id };

  const [roleFailure, setRoleFailure] = useState<string>();
  const [{ role }, change] = useInstantChanges(
    `${summary.id} ${guest.id}`,
    { role: guest.role },
    async (wanted) => {
      setRoleFailure(undefined);
      const body = { role: guest.role, ...wanted };
      put(await api('PATCH /api/journeys/:id/guests/:userId', { params, body }));
    },
    (error) => setRoleFailure(togetherFailure(error)),
  );

  async function remove(): Promise<void> {
    await api('DELETE /api/journeys/:id/guests/:userId', { params });
    put({ ...summary, guests: summary.guests.filter(({ id }) => id !== guest.id) });
    onClose();
    showToast(t`${name} was removed`);
  }

  return (
    <Sheet title={removing ? t`Remove ${name}?` : name} onClose={onClose}>
      {removing ? (
        <Text color="soft">{t`Their access ends at once, and this journey leaves their devices. Their ticks, notes and photos stay with you.`}</Text>
      ) : (
        <RoleChoice role={role} onChange={(next) => change({ role: next })} />
      )}
      <Failure reason={removing ? request.failure : roleFailure} />
      {removing ? (
        <Stack gap="sm">
          <Button
            variant="danger"
            label={t`Remove`}
            busy={request.busy}
            onPress={() => request.run(remove)}
          />
          <Button variant="secondary" label={t`Cancel`} onPress={() => setRemoving(false)} />
        </Stack>
      ) : (
        <Button
          variant="secondary"
          label={t`Remove from this journey`}
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}
