import { Trans, useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { Dialog, DialogActions } from '../../ui/dialog.tsx';
import { Field, Form } from '../../ui/field.tsx';

interface ScheduleProps {
  notifies: boolean;
  onSchedule: (instant: string) => void;
  onClose: () => void;
}

export function ScheduleDialog({ notifies, onSchedule, onClose }: ScheduleProps): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  function submit(): void {
    const at = new Date(typed);
    if (!(at.getTime() > Date.now()))
      return setError(t`Choose a date and time that is still to come.`);
    onClose();
    return onSchedule(at.toISOString());
  }

  return (
    <Dialog title={t`Publish later`} onClose={onClose}>
      <Form onSubmit={submit}>
        <Field
          label={t`Date and time`}
          type="datetime-local"
          value={typed}
          onChange={setTyped}
          error={error}
          hint={t`In your time zone, ${timeZone}.`}
        />
        {notifies && (
          <p>
            <Trans>Every member is notified when it appears.</Trans>
          </p>
        )}
        <DialogActions onClose={onClose}>
          <Button look="primary" type="submit">
            <Trans>Schedule</Trans>
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
