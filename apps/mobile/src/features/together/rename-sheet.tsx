import { useLingui } from '@lingui/react/macro';
import type { JourneySummary } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { useJourneys } from '@/data/journey';
import { useRequest } from '@/data/request';
import { Button, Failure, Sheet } from '@/ui';
import { JourneyNameField, nameError, nameFrom } from './journey-name-field';
import { togetherFailure } from './together-failure';

interface RenameSheetProps {
  summary: JourneySummary;
  onClose: () => void;
}

export function RenameSheet({ summary, onClose }: RenameSheetProps): ReactElement {
  const { t } = useLingui();
  const { api, put } = useJourneys();
  const request = useRequest(togetherFailure);
  const [name, setName] = useState(summary.name ?? '');

  function save(): void {
    if (nameError(name)) return;
    request.run(async () => {
      const params = { id: summary.id };
      put(await api('PATCH /api/journeys/:id', { params, body: { name: nameFrom(name) } }));
      onClose();
    });
  }

  return (
    <Sheet title={t`Name this journey`} onClose={onClose}>
      <JourneyNameField value={name} onChangeText={setName} onSubmitEditing={save} />
      <Failure reason={request.failure} />
      <Button label={t`Save`} busy={request.busy} onPress={save} />
    </Sheet>
  );
}
