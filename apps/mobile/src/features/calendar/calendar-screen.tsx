import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { useJourneyPart } from '@/data/journey';
import { useRemote, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { OfflineNotice, Unloaded } from '@/features/community';
import { JourneySwitch } from '@/features/journey';
import {
  Button,
  ConfirmDialog,
  Failure,
  goBack,
  Header,
  Notice,
  Row,
  RowGroup,
  Screen,
  showToast,
  TopBar,
} from '@/ui';
import { CalendarAddress } from './calendar-address';

const ADDRESS = 'GET /api/journeys/:id/calendar';

export function CalendarScreen(): ReactElement {
  const { t } = useLingui();
  const id = useJourneyPart((journey) => journey.id);
  const { data, error, refetch } = useRemote(ADDRESS, { params: { id } });
  const title = t`Calendar`;
  return (
    <Screen title={title} topBar={<TopBar onBack={() => goBack('/settings')} />}>
      {data ? (
        <>
          <Header
            title={title}
            below={t`See your due dates and leave-by dates in the calendar you already use.`}
          />
          <JourneySwitch />
          <OfflineNotice />
          <Subscription journeyId={id} url={data.url} />
        </>
      ) : (
        <Unloaded error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}

function Subscription({ journeyId, url }: { journeyId: string; url: string | null }) {
  const { t } = useLingui();
  const { api, queries } = useRemoteClient();
  const request = useRequest();
  const [asking, setAsking] = useState<'renew' | 'end'>();
  const ofJourney = { params: { id: journeyId } };

  function change(send: () => Promise<{ url: string | null }>, confirmation: string) {
    request.run(async () => {
      const address = await send().finally(() => setAsking(undefined));
      queries.setQueryData([ADDRESS, ofJourney], address);
      showToast(confirmation);
    });
  }
  const turnOn = () =>
    change(() => api('PUT /api/journeys/:id/calendar', ofJourney), t`Your address is ready`);
  const renew = () =>
    change(
      () => api('POST /api/journeys/:id/calendar/renewal', ofJourney),
      t`Your new address is ready`,
    );
  const end = () =>
    change(
      () => api('DELETE /api/journeys/:id/calendar', ofJourney).then(() => ({ url: null })),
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
          <Row icon="refresh-cw" label={t`Get a new address`} onPress={() => setAsking('renew')} />
          <Row
            icon="circle-slash"
            color="danger"
            label={t`Turn off the calendar`}
            onPress={() => setAsking('end')}
          />
        </RowGroup>
      ) : (
        <Button label={t`Turn on the calendar`} busy={request.busy} onPress={turnOn} />
      )}
      <Failure reason={request.failure} />
      {asking && (
        <ConfirmDialog
          title={asking === 'renew' ? t`Get a new address?` : t`Turn off the calendar?`}
          body={t`The address you have now stops working for good. Remove it from any calendar that uses it.`}
          confirmLabel={asking === 'renew' ? t`Replace it` : t`Turn off`}
          destructive={asking === 'end'}
          busy={request.busy}
          onConfirm={asking === 'renew' ? renew : end}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
