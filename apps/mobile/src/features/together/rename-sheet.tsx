import { useLingui } from '@lingui/react/macro';
import type { JourneySummary } from '@tidy/api';
import type { ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { useJourneys } from '@/data/journeys';
import { FormSheet } from '@/ui';
import { JourneyNameField, nameError, nameFrom } from './journey-name-field';
import { togetherFailure } from './together-failure';

interface RenameSheetProps {
  summary: JourneySummary;
  onClose: () => void;
}

export function RenameSheet({ summary, onClose }: RenameSheetProps): ReactElement {
  const { t } = useLingui();
  const { api, put } = useJourneys();
  const form = useForm({
    draft: `journey-name.${summary.id}`,
    stored: { name: summary.name ?? '' },
    check: ({ name }) => ({ name: nameError(name) }),
    async send({ changes: { name } }) {
      if (name === undefined) return;
      const params = { id: summary.id };
      put(await api('PATCH /api/journeys/:id', { params, body: { name: nameFrom(name) } }));
    },
    onSent: onClose,
    explain: togetherFailure,
  });

  return (
    <FormSheet form={form} title={t`Name this journey`} submitLabel={t`Save`} onClose={onClose}>
      <JourneyNameField {...form.text('name')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
