import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { useJourneys } from '@/data/journey';
import { useRequest } from '@/data/request';
import { useToday } from '@/data/today';
import { refreshList } from '@/data/together/refresh-list';
import { openTab } from '@/features/journey';
import { newId } from '@/platform/ids';
import { Button, DateField, dayError, Failure, Sheet, Text } from '@/ui';
import { JourneyNameField, nameError, nameFrom } from './journey-name-field';
import { togetherFailure } from './together-failure';

export function NewJourneySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const journeys = useJourneys();
  const request = useRequest(togetherFailure);
  // The same for every try, so that a lost reply does not begin two.
  const [id] = useState(newId);
  const [name, setName] = useState('');
  const [startDate, setStartDate] = useState(useToday());
  const dateError = dayError(startDate);

  function begin(): void {
    if (nameError(name) ?? dateError) return;
    request.run(async () => {
      const body = { id, name: nameFrom(name), startDate };
      journeys.put(await journeys.api('POST /api/journeys', { body }));
      await journeys.show(id);
      await refreshList(journeys);
      onClose();
      openTab('/');
    });
  }

  return (
    <Sheet title={t`Begin a new journey`} onClose={onClose}>
      <Text color="soft">{t`For a new home, or a fresh round. Your present journey stays to look back on, with its people, but no longer reminds anyone. Your badges stay too.`}</Text>
      <JourneyNameField value={name} onChangeText={setName} onSubmitEditing={begin} />
      <DateField
        label={t`Start date`}
        error={dateError}
        value={startDate}
        onChange={setStartDate}
      />
      <Failure reason={request.failure} />
      <Button label={t`Start the new journey`} busy={request.busy} onPress={begin} />
    </Sheet>
  );
}
