import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { failureMessage } from '@/data/failure-message';
import {
  useConnection,
  useJourneyLoadState,
  useJourneys,
  useSyncObstacle,
  type SyncObstacle,
} from '@/data/journeys';
import { useUser } from '@/data/session';
import { useJourneysUpkeep } from '@/data/together/use-journeys-upkeep';
import { Button, EmptyScreen, lazyPart, Screen, Stack, Text, useColors } from '@/ui';

const SignOutButton = lazyPart(
  () => import('@/features/sign-in'),
  (signIn) => signIn.SignOutButton,
);

/** Use it once, around all of a member's screens. */
export function JourneyGate({ children }: { children: ReactNode }): ReactElement {
  useJourneysUpkeep();
  return <UntilLoaded>{children}</UntilLoaded>;
}

/** Holds its screens back until the journey is on this device. */
export function UntilLoaded({ children }: { children: ReactNode }): ReactNode {
  const { state, retry } = useJourneyLoadState();

  if (state === 'ready') return children;
  // Reading the device's own store takes a blink, and a spinner would only flicker.
  if (state === 'reading' || state === 'none') return null;
  return state === 'fetching' ? <Fetching /> : <Obstacle state={state} retry={retry} />;
}

function Fetching(): ReactElement {
  const { t } = useLingui();
  const title = t`Fetching your checklists`;
  return (
    <Screen title={title} centered>
      <Stack centered>
        <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
        <Text color="soft" level={1} centered>
          {title}
        </Text>
      </Stack>
    </Screen>
  );
}

interface ObstacleProps {
  state: SyncObstacle;
  retry: () => void;
}

function Obstacle({ state, retry }: ObstacleProps): ReactElement {
  const { t } = useLingui();
  const journeys = useJourneys();
  const { cause } = useSyncObstacle();
  const elsewhere = useConnection().journeyId !== useUser().journeyId;
  const { title, body } = {
    offline: {
      title: t`You're offline`,
      body: t`This device needs a connection once, to fetch your checklists. After that they work anywhere.`,
    },
    trouble: {
      title: t`The server is having trouble`,
      body: t`Your checklists will be here once it is back. Try again shortly.`,
    },
    refused: { title: t`Your checklists did not arrive`, body: failureMessage(cause) },
    outdated: {
      title: t`This app needs an update`,
      body: t`It is too old for the server. Your checklists will be here once you have updated it.`,
    },
    storage: {
      title: t`This device’s storage cannot be opened`,
      body: t`Check that it has some free space and that it lets this app store data.`,
    },
  }[state];
  return (
    <EmptyScreen
      icon={state === 'offline' ? 'cloud-off' : 'circle-alert'}
      title={title}
      body={body}
    >
      <Button label={t`Try again`} icon="refresh-cw" onPress={retry} />
      {elsewhere && (
        <Button
          variant="secondary"
          label={t`Go to your own journey`}
          onPress={() => journeys.change({ shownId: null })}
        />
      )}
      <SignOutButton variant="quiet" />
    </EmptyScreen>
  );
}
