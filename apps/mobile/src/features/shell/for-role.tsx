import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { JourneyScope, useConnection, useMay, useRole, type Rights } from '@/data/journeys';
import { useUser } from '@/data/session';
import { Button, EmptyScreen } from '@/ui';
import { UntilLoaded } from './journey-gate';

/** No control leads a role to a screen that it may not use, but a link or a new role can. */
export function needing(right: keyof Rights, Allowed: ComponentType): ComponentType {
  return function Needing() {
    return useMay()[right] ? <Allowed /> : <NotForRole />;
  };
}

/** A screen about the user themselves: it shows their own journey while they visit another. */
export function onOwnJourney(Own: ComponentType): ComponentType {
  return function OnOwnJourney() {
    const shownId = useConnection().journeyId;
    const ownId = useUser().journeyId;
    return (
      <JourneyScope id={useRole() === 'owner' ? shownId : ownId}>
        <UntilLoaded>
          <Own />
        </UntilLoaded>
      </JourneyScope>
    );
  };
}

function NotForRole(): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyScreen
      icon="lock"
      title={t`Not part of your role`}
      body={t`You are a guest in this journey, and its owner decides what you can do.`}
    >
      <Button label={t`Go to Home`} onPress={() => router.dismissTo('/')} />
    </EmptyScreen>
  );
}
