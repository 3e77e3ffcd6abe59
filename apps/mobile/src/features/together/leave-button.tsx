import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { useConnection, useJourneys } from '@/data/journeys';
import { useRequest } from '@/data/request';
import { clearJourney } from '@/data/together/clear-journey';
import { unsentIn, type UnsentWork } from '@/data/unsent-work';
import { lossWarning } from '@/features/sign-in';
import { Button, ConfirmDialog, Failure, showToast } from '@/ui';
import { togetherFailure } from './together-failure';

export function LeaveButton(): ReactElement {
  const { t } = useLingui();
  const journeys = useJourneys();
  const connection = useConnection();
  const request = useRequest(togetherFailure);
  const [asking, setAsking] = useState<UnsentWork>();
  const ask = (): void => setAsking(unsentIn(connection));
  const warning = asking && lossWarning(asking);

  async function leave(): Promise<void> {
    const params = { id: connection.journeyId, userId: journeys.session.user.id };
    try {
      await journeys.api('DELETE /api/journeys/:id/guests/:userId', { params });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found', 'journey_left')) throw error;
    } finally {
      setAsking(undefined);
    }
    await clearJourney(journeys, params.id);
    showToast(t`You have left that journey`);
  }

  return (
    <>
      <Failure reason={request.failure} />
      <Button variant="secondary" label={t`Leave this journey`} onPress={ask} />
      {asking && (
        <ConfirmDialog
          destructive
          title={t`Leave this journey?`}
          body={
            warning
              ? t`${warning} To come back, you need a new link.`
              : t`It leaves your devices. Your ticks, notes and photos stay with its owner. To come back, you need a new link.`
          }
          confirmLabel={t`Leave`}
          busy={request.busy}
          onConfirm={() => request.run(leave)}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
