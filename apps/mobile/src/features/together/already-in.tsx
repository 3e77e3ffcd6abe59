import { useLingui } from '@lingui/react/macro';
import type { JourneySummary } from '@tidy/api';
import type { ReactElement } from 'react';
import type { Journeys } from '@/data/journeys';
import { useRequest } from '@/data/request';
import { journeyTitle, membershipLabel } from '@/features/journeys';
import { Button, EmptyScreen, Failure } from '@/ui';
import { togetherFailure } from './together-failure';

interface AlreadyInProps {
  journey: JourneySummary;
  journeys: Journeys;
  onDone: () => void;
}

/** For an invitation that has nothing to give, since its reader belongs to the journey. */
export function AlreadyIn({ journey, journeys, onDone }: AlreadyInProps): ReactElement {
  const { t } = useLingui();
  const request = useRequest(togetherFailure);
  const own = journey.role === 'owner';

  async function open(): Promise<void> {
    journeys.put(journey);
    await journeys.show(journey.id);
    onDone();
  }

  return (
    <EmptyScreen
      icon="users"
      title={own ? t`This is your own journey` : t`You are already in this journey`}
      body={
        own
          ? t`The link is for the person whom you invite. Opening it here changed nothing.`
          : [journeyTitle(journey), membershipLabel(journey)].join(' · ')
      }
    >
      <Failure reason={request.failure} />
      <Button label={t`Open the journey`} busy={request.busy} onPress={() => request.run(open)} />
    </EmptyScreen>
  );
}
