import { useLingui } from '@lingui/react/macro';
import {
  deleteFarewell,
  findFarewell,
  rewriteFarewell,
  textRules,
  type Farewell,
} from '@tidy/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useToday } from '@/data/today';
import { NameSheet } from '@/features/edit-forms';
import { NoLongerAvailable, FailedChanges, useChange } from '@/features/journeys';
import { HeldPhotos } from '@/features/photos';
import { goBack } from '@/go-back';
import { Button, IconButton, Screen, Stack, Text, TopBar } from '@/ui';
import { farewellDay } from './farewell-day';
import { FarewellPicture } from './farewell-picture';

const leave = (): void => goBack('/farewells');

export function FarewellScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const farewell = findFarewell(useJourney(), id);
  return farewell ? <FarewellPage farewell={farewell} /> : <NoLongerAvailable />;
}

function FarewellPage({ farewell }: { farewell: Farewell }) {
  const { t } = useLingui();
  const change = useChange();
  const [editing, setEditing] = useState(false);
  const day = farewellDay(farewell, useToday());
  const { id, line } = farewell;
  const edit = line === '' ? t`Write a line` : t`Edit the line`;

  function remove(): void {
    leave();
    void change(deleteFarewell(farewell), t`Farewell deleted`);
  }

  return (
    <Screen
      title={t`A farewell`}
      topBar={
        <TopBar
          onBack={leave}
          trailing={<IconButton label={t`Delete this farewell`} icon="trash" onPress={remove} />}
        />
      }
    >
      <FarewellPicture farewell={farewell} whole />
      <Stack gap="xs">
        <Text variant="quote" level={1} centered>
          {line === '' ? t`A farewell` : line}
        </Text>
        <Text variant="small" color="soft" centered>
          {day}
        </Text>
      </Stack>
      <Button variant="quiet" icon="pencil" label={edit} onPress={() => setEditing(true)} />
      <HeldPhotos farewellId={id} />
      <FailedChanges about={id} />
      {editing && (
        <NameSheet
          title={edit}
          label={t`One line`}
          submitLabel={t`Save`}
          rule={textRules.farewellLine}
          draftName={`farewell-line.${id}`}
          edits={{ field: 'line', text: line }}
          toEdits={(text) => rewriteFarewell(farewell, text)}
          confirmation={() => t`Line saved`}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
