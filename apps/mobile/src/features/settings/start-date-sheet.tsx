import { useLingui } from '@lingui/react/macro';
import { setStartDate, type Journey } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useEditForm } from '@/features/edit-forms';
import { formatDay } from '@/formats/days';
import { dayError } from '@/formats/input-errors';
import { DateField, FormSheet } from '@/ui';

interface StartDateSheetProps {
  journey: Journey;
  onClose: () => void;
}

export function StartDateSheet({ journey, onClose }: StartDateSheetProps): ReactElement {
  const { t } = useLingui();
  const form = useEditForm({
    stored: { startDate: journey.startDate },
    check: ({ startDate }) => ({ startDate: dayError(startDate) }),
    toEdits: ({ startDate }) =>
      startDate === journey.startDate ? [] : setStartDate(journey, startDate),
    confirmation({ startDate }) {
      const day = formatDay(startDate, 'full');
      return t`Start date moved to ${day}`;
    },
    onSent: onClose,
  });

  return (
    <FormSheet form={form} submitLabel={t`Save`} title={t`Change the start date`} onClose={onClose}>
      <DateField
        label={t`Start date`}
        hint={t`Suggested due dates move with it. Dates that you set yourself stay.`}
        {...form.field('startDate')}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
