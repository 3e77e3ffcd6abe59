import { useLingui } from '@lingui/react/macro';
import type { RouteReply } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { useJourneyList, useJourneyPart, useJourneySummary } from '@/data/journeys';
import { useRemote, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { summaryIn } from '@/data/storage/journey-list';
import { OfflineNotice, Unloaded } from '@/features/community';
import { JourneySwitch, journeyTitle } from '@/features/journeys';
import { goBack } from '@/go-back';
import {
  Button,
  ConfirmDialog,
  Failure,
  Header,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
  showToast,
  TopBar,
} from '@/ui';
import { CalendarAddress } from './calendar-address';

const ADDRESSES = 'GET /api/calendars';

export function CalendarScreen(): ReactElement {
  const { t } = useLingui();
  const { data, error, refetch } = useRemote(ADDRESSES);
  const ended = Boolean(useJourneySummary()?.endedAt);
  const title = t`Calendar`;
  return (
    <Screen title={title} topBar={<TopBar onBack={() => goBack('/settings')} />}>
      {data ? (
        <>
          <Header
            title={title}
            below={
              ended
                ? t`This journey has ended, so its calendar is empty.`
                : t`See your due dates and leave-by dates in the calendar you already use.`
            }
          />
          <JourneySwitch />
          <OfflineNotice />
          <Subscriptions items={data.items} />
        </>
      ) : (
        <Unloaded error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}

function Subscriptions({ items }: RouteReply<typeof ADDRESSES>) {
  const { t } = useLingui();
  const { api, queries } = useRemoteClient();
  const request = useRequest();
  const shownId = useJourneyPart((journey) => journey.id);
  const [asking, setAsking] = useState<{ id: string; renews?: boolean }>();
  const url = items.find(({ journeyId }) => journeyId === shownId)?.url;
  const allBut = (id: string) => items.filter(({ journeyId }) => journeyId !== id);
  const others = allBut(shownId);

  function change(
    id: string,
    send: (ofJourney: { params: { id: string } }) => Promise<{ url: string | null }>,
    confirmation: string,
  ) {
    request.run(async () => {
      const address = await send({ params: { id } }).finally(() => setAsking(undefined));
      const live = address.url ? [{ journeyId: id, url: address.url }] : [];
      queries.setQueryData([ADDRESSES], { items: [...live, ...allBut(id)] });
      showToast(confirmation);
    });
  }
  const turnOn = () =>
    change(shownId, (of) => api('PUT /api/journeys/:id/calendar', of), t`Your address is ready`);
  const renew = (id: string) =>
    change(
      id,
      (of) => api('POST /api/journeys/:id/calendar/renewal', of),
      t`Your new address is ready`,
    );
  const end = (id: string) =>
    change(
      id,
      (of) => api('DELETE /api/journeys/:id/calendar', of).then(() => ({ url: null })),
      t`The calendar is off`,
    );

  return (
    <>
      {url && <CalendarAddress url={url} />}
      <Notice
        icon="lock"
        title={t`Keep the address to yourself`}
        body={t`Whoever has it can read the names and dates of your open items and bags. Notes and photos are never in it.`}
      />
      {url ? (
        <RowGroup>
          <Row
            icon="refresh-cw"
            label={t`Get a new address`}
            onPress={() => setAsking({ id: shownId, renews: true })}
          />
          <Row
            icon="circle-slash"
            color="danger"
            label={t`Turn off the calendar`}
            onPress={() => setAsking({ id: shownId })}
          />
        </RowGroup>
      ) : (
        <Button label={t`Turn on the calendar`} busy={request.busy} onPress={turnOn} />
      )}
      {others.length > 0 && (
        <Section title={t`Addresses of other journeys`}>
          <RowGroup>
            {others.map(({ journeyId: id }) => (
              <OtherAddress key={id} journeyId={id} onEnd={() => setAsking({ id })} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Failure reason={request.failure} />
      {asking && (
        <ConfirmDialog
          title={asking.renews ? t`Get a new address?` : t`Turn off the calendar?`}
          body={t`The address you have now stops working for good. Remove it from any calendar that uses it.`}
          confirmLabel={asking.renews ? t`Replace it` : t`Turn off`}
          destructive={!asking.renews}
          busy={request.busy}
          onConfirm={() => (asking.renews ? renew(asking.id) : end(asking.id))}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

function OtherAddress({ journeyId, onEnd }: { journeyId: string; onEnd: () => void }) {
  const { t } = useLingui();
  const journey = useJourneyList((list) => summaryIn(list, journeyId));
  return (
    <Row
      label={journey ? journeyTitle(journey) : t`Another journey`}
      detail={journey?.endedAt ? t`This journey has ended, so its calendar is empty.` : undefined}
      action={<Button variant="quiet" label={t`Turn off`} onPress={onEnd} />}
    />
  );
}
