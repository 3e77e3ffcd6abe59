import { useLingui } from '@lingui/react/macro';
import { DESTINATIONS, textRules, type Day, type Destination, type Edit } from '@tidy/domain';
import { suggestedLeaveBy, type BagDetails } from '@tidy/domain/bags';
import { useState, type ReactElement } from 'react';
import { useDraft } from '@/data/drafts';
import { useToday } from '@/data/today';
import { useChange, useEditForm } from '@/features/journey';
import { Button, characterCount, DateField, dayError, Failure, textError, TextField } from '@/ui';
import { Chips } from '@/ui/choices';
import { bagSummary, destinationName } from './bag-words';

interface BagFormProps {
  initial: BagDetails;
  destinations?: readonly Destination[];
  /** The label is kept under this name until it has been saved. */
  draftName: string;
  submitLabel: string;
  toEdits: (details: BagDetails) => Edit[];
  onSaved: () => void;
}

export function BagForm(props: BagFormProps): ReactElement {
  const { initial, destinations = DESTINATIONS, submitLabel, toEdits, onSaved } = props;
  const { t } = useLingui();
  const today = useToday();
  const change = useChange();
  const [label, setLabel, discard] = useDraft(props.draftName, initial.label);
  const [destination, setDestination] = useState(initial.destination);
  const [picked, setPicked] = useState<Day>();

  // Until the user picks a day, it follows the destination.
  const leaveBy =
    picked ??
    (destination === initial.destination ? initial.leaveBy : suggestedLeaveBy(destination, today));
  const movedToPast = leaveBy < today && leaveBy !== initial.leaveBy;
  const dayProblem =
    dayError(leaveBy) ?? (movedToPast ? t`Choose today or a later day.` : undefined);
  const labelProblem = textError(textRules.bagLabel, label);
  const hints: Partial<Record<Destination, string>> = {
    sell: t`If it hasn’t sold by then, you can donate it instead.`,
    notSure: t`Close the box and put it out of sight. It comes back to you on this day.`,
  };

  const { refused, failure, submit } = useEditForm({
    problem: dayProblem ?? labelProblem,
    async save() {
      const details = { label: label.trim(), destination, leaveBy };
      const edits = toEdits(details);
      return edits.length === 0 || change(edits, bagSummary(details, today));
    },
    onSaved() {
      discard();
      onSaved();
    },
  });

  return (
    <>
      <Chips
        label={t`Where it goes`}
        options={destinations.map((value) => ({ value, label: destinationName(value) }))}
        value={destination}
        onChange={setDestination}
      />
      <TextField
        label={t`What’s in it (optional)`}
        value={label}
        onChangeText={setLabel}
        error={labelProblem}
        count={characterCount(textRules.bagLabel, label)}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <DateField
        label={destination === 'notSure' ? t`Look again on` : t`Leave by`}
        hint={hints[destination]}
        error={refused ? dayProblem : undefined}
        value={leaveBy}
        onChange={setPicked}
        onSubmit={submit}
      />
      <Failure reason={failure} />
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
