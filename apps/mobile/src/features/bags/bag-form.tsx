import { useLingui } from '@lingui/react/macro';
import { DESTINATIONS, textRules, type Day, type Destination, type Edit } from '@tidy/domain';
import { suggestedLeaveBy, type BagDetails } from '@tidy/domain/bags';
import type { ReactElement } from 'react';
import { useToday } from '@/data/today';
import { useEditForm } from '@/features/edit-forms';
import { dayError } from '@/formats/input-errors';
import { DateField, FormSheet, submitsOnEnter, TextField } from '@/ui';
import { Chips } from '@/ui/forms/choices';
import { bagSummary, destinationName } from './bag-words';

interface BagFormProps {
  title: string;
  initial: BagDetails;
  destinations?: readonly Destination[];
  /** The changes are kept under this name until they have been saved. */
  draftName: string;
  submitLabel: string;
  toEdits: (details: BagDetails, typedOver: BagDetails) => Edit[];
  onSaved: () => void;
  onClose: () => void;
}

export function BagForm(props: BagFormProps): ReactElement {
  const { initial, destinations = DESTINATIONS, draftName, toEdits, onSaved, ...sheet } = props;
  const { t } = useLingui();
  const today = useToday();
  const form = useEditForm<BagDetails>({
    draft: draftName,
    stored: { label: initial.label, destination: initial.destination, leaveBy: initial.leaveBy },
    rules: { label: textRules.bagLabel },
    check({ leaveBy }) {
      const movedToPast = leaveBy < today && leaveBy !== initial.leaveBy;
      return {
        leaveBy: dayError(leaveBy) ?? (movedToPast ? t`Choose today or a later day.` : undefined),
      };
    },
    toEdits: (details, { typedOver }) =>
      toEdits({ ...details, label: details.label.trim() }, typedOver),
    confirmation: (details) => bagSummary({ ...details, label: details.label.trim() }, today),
    onSent: onSaved,
  });
  const { destination, leaveBy } = form.values;
  const hints: Partial<Record<Destination, string>> = {
    sell: t`If it hasn’t sold by then, you can donate it instead.`,
    notSure: t`Close the box and put it out of sight. It comes back to you on this day.`,
  };

  const usualDay = (to: Destination): Day =>
    to === initial.destination ? initial.leaveBy : suggestedLeaveBy(to, today);

  function sendTo(to: Destination): void {
    // Until the user picks a day, it follows the destination.
    const picked = leaveBy !== usualDay(destination);
    form.change({ destination: to, leaveBy: picked ? leaveBy : usualDay(to) });
  }

  return (
    <FormSheet form={form} {...sheet}>
      <Chips
        label={t`Where it goes`}
        options={destinations.map((value) => ({ value, label: destinationName(value) }))}
        value={destination}
        onChange={sendTo}
      />
      <TextField
        label={t`What’s in it (optional)`}
        {...form.text('label')}
        {...submitsOnEnter(form)}
      />
      <DateField
        label={destination === 'notSure' ? t`Look again on` : t`Leave by`}
        hint={hints[destination]}
        {...form.field('leaveBy')}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
