import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { useRetryId } from '@/data/forms/use-retry-id';
import { useJourneys } from '@/data/journeys';
import { useToday } from '@/data/today';
import { refreshList } from '@/data/together/refresh-list';
import { openTab } from '@/features/journeys';
import { dayError } from '@/formats/input-errors';
import { DateField, FormSheet, Text } from '@/ui';
import { JourneyNameField, nameError, nameFrom } from './journey-name-field';
import { togetherFailure } from './together-failure';

export function NewJourneySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const journeys = useJourneys();
  const idFor = useRetryId();
  const form = useForm({
    draft: 'new-journey',
    stored: { name: '', startDate: useToday() },
    check: ({ name, startDate }) => ({ name: nameError(name), startDate: dayError(startDate) }),
    async send(submission) {
      const { name, startDate } = submission.values;
      const id = idFor(submission);
      const body = { id, name: nameFrom(name), startDate };
      journeys.put(await journeys.api('POST /api/journeys', { body }));
      await journeys.show(id);
      await refreshList(journeys);
      onClose();
      openTab('/');
    },
    explain: togetherFailure,
  });

  return (
    <FormSheet
      form={form}
      submitLabel={t`Start the new journey`}
      title={t`Begin a new journey`}
      onClose={onClose}
    >
      <Text color="soft">{t`For a new home, or a fresh round. Your present journey stays to look back on, with its people, but no longer reminds anyone. Your badges stay too.`}</Text>
      <JourneyNameField {...form.text('name')} onSubmitEditing={form.submit} />
      <DateField label={t`Start date`} {...form.field('startDate')} />
    </FormSheet>
  );
}
