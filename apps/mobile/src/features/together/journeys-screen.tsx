import { useLingui } from '@lingui/react/macro';
import { isOutage } from '@tidy/api';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useConnection, useJourneyList, useJourneys, useJourneySummary } from '@/data/journeys';
import { useRequest } from '@/data/request';
import { MemberAvatar, Unloaded } from '@/features/community';
import { journeyTitle, openTab, membershipLabel } from '@/features/journeys';
import { goBack } from '@/go-back';
import {
  Failure,
  Header,
  Icon,
  Notice,
  OpeningRow,
  Row,
  RowGroup,
  Screen,
  TopBar,
  useColors,
} from '@/ui';
import { NewJourneySheet } from './new-journey-sheet';
import { RenameSheet } from './rename-sheet';
import { togetherFailure } from './together-failure';
import { useFreshList } from './use-fresh-list';

export function JourneysScreen(): ReactElement {
  const { t } = useLingui();
  const summary = useJourneySummary();
  const { error, retry } = useFreshList();
  const { begin } = useLocalSearchParams<{ begin?: string }>();
  const [sheet, setSheet] = useState<'new' | 'rename' | undefined>(begin ? 'new' : undefined);
  const close = () => setSheet(undefined);
  const title = t`Your journeys`;
  return (
    <Screen title={title} topBar={<TopBar onBack={() => goBack('/')} />}>
      <Header title={title} />
      {summary ? <Choices /> : <Unloaded error={error} onRetry={retry} />}
      <RowGroup>
        <OpeningRow
          icon="users"
          label={t`Tidy together`}
          onPress={() => router.navigate('/together')}
        />
        {summary?.role === 'owner' && (
          <Row icon="pencil" label={t`Name this journey`} onPress={() => setSheet('rename')} />
        )}
        <Row icon="plus" label={t`Begin a new journey`} onPress={() => setSheet('new')} />
      </RowGroup>
      {sheet === 'new' && <NewJourneySheet onClose={close} />}
      {sheet === 'rename' && summary && <RenameSheet summary={summary} onClose={close} />}
    </Screen>
  );
}

function Choices() {
  const { t } = useLingui();
  const { show } = useJourneys();
  const { journeyId } = useConnection();
  const items = useJourneyList((list) => list.items);
  const request = useRequest(togetherFailure);
  const [wanted, setWanted] = useState<string>();
  const { accent } = useColors();

  const choose = (id: string) => () =>
    request.run(async () => {
      setWanted(id);
      await show(id);
      openTab('/');
    });

  return (
    <>
      <RowGroup>
        {items.map((each) => {
          const percent = each.overallPercent;
          const shown = each.id === journeyId;
          const state = shown ? t`Open now` : t`${percent}% overall`;
          return (
            <Row
              key={each.id}
              leading={<MemberAvatar member={each.owner} />}
              label={journeyTitle(each)}
              detail={[membershipLabel(each), state].filter(Boolean).join(' · ')}
              trailing={
                request.busy && each.id === wanted ? (
                  <ActivityIndicator aria-hidden color={accent} />
                ) : (
                  shown && <Icon name="check" color="accent" bold />
                )
              }
              onPress={choose(each.id)}
            />
          );
        })}
      </RowGroup>
      {isOutage(request.error) ? (
        <Notice
          tone="danger"
          icon="cloud-off"
          title={t`That journey is not on this device yet`}
          body={t`It needs a connection once. After that it opens anywhere.`}
        />
      ) : (
        <Failure reason={request.failure} />
      )}
    </>
  );
}
