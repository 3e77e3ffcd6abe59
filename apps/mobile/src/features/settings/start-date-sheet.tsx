import { useLingui } from '@lingui/react/macro';
import { setStartDate, type Journey } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useChange } from '@/features/journey';
import { Button, DateField, dayError, formatDay, Sheet } from '@/ui';

interface StartDateSheetProps {
  journey: Journey;
  onClose: () => void;
}

export function StartDateSheet({ journey, onClose }: StartDateSheetProps): ReactElement {
  const { t } = useLingui();
  const change = useChange();
  const [picked, setPicked] = useState(journey.startDate);
  const [tried, setTried] = useState(false);
  const error = dayError(picked);

  function save(): void {
    setTried(true);
    if (error) return;
    onClose();
    if (picked === journey.startDate) return;
    const day = formatDay(picked, 'full');
    void change(setStartDate(journey, picked), t`Start date moved to ${day}`);
  }

  return (
    <Sheet title={t`Change the start date`} onClose={onClose}>
      <DateField
        label={t`Start date`}
        hint={t`Suggested due dates move with it. Dates that you set yourself stay.`}
        error={tried ? error : undefined}
        value={picked}
        onChange={setPicked}
        onSubmit={save}
      />
      <Button label={t`Save`} onPress={save} />
    </Sheet>
  );
}
