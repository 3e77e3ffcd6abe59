import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog, DialogActions } from '../../ui/dialog.tsx';
import { ErrorLine, Field, Form } from '../../ui/field.tsx';

interface ScheduleProps {
  notifies: boolean;
  onSchedule: (instant: string) => Promise<void>;
  onClose: () => void;
}

const isToCome = (typed: string): boolean => new Date(typed).getTime() > Date.now();

export function ScheduleDialog({ notifies, onSchedule, onClose }: ScheduleProps): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    stored: { at: '' },
    check: ({ at }) => ({
      at: isToCome(at) ? undefined : t`Choose a date and time that is still to come.`,
    }),
    send: ({ values }) => onSchedule(new Date(values.at).toISOString()),
    onSent: onClose,
  });
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  return (
    <Dialog title={t`Publish later`} onClose={onClose}>
      <Form {...form}>
        <Field
          label={t`Date and time`}
          type="datetime-local"
          {...form.field('at')}
          hint={t`In your time zone, ${timeZone}.`}
        />
        {notifies && (
          <p>
            <Trans>Every member is notified when it appears.</Trans>
          </p>
        )}
        {form.failure && <ErrorLine>{form.failure}</ErrorLine>}
        <DialogActions onClose={onClose}>
          <Button look="primary" type="submit">
            <Trans>Schedule</Trans>
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
