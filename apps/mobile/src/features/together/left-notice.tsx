import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useJourneyList, useJourneys } from '@/data/journeys';
import { Button, Notice } from '@/ui';

/** Tells of journeys that were taken off this device, one at a time. */
export function LeftNotice(): ReactElement | null {
  const { t } = useLingui();
  const { change } = useJourneys();
  const [name, ...others] = useJourneyList(({ lostHosts }) => lostHosts);
  if (name === undefined) return null;
  return (
    <Notice
      icon="users"
      title={t`You are no longer part of ${name}’s journey`}
      body={t`It has been cleared from this device, with its notes and photos. Your own journey is as you left it.`}
    >
      <Button
        variant="secondary"
        label={t`Dismiss`}
        onPress={() => change({ lostHosts: others })}
      />
    </Notice>
  );
}
