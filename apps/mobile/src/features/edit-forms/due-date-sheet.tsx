import { useLingui } from '@lingui/react/macro';
import { addDays, type Day, type Edit, type Item } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useToday } from '@/data/today';
import { spokenDay } from '@/formats/days';
import { dayError } from '@/formats/input-errors';
import { Button, DateField, Failure, FormFields, Inline, Sheet, Stack } from '@/ui';
import { useEditForm } from './use-edit-form';

interface DueDateSheetProps {
  title: string;
  /** An item or a category. */
  subject: Pick<Item, 'dueDate' | 'dueDateEdited'>;
  hint?: string;
  /** Null stands for going back to the suggested date. */
  toEdits: (day: Day | null) => Edit[];
  onClose: () => void;
}

export function DueDateSheet(props: DueDateSheetProps): ReactElement {
  const { title, subject, hint, toEdits, onClose } = props;
  const { t } = useLingui();
  const today = useToday();
  const form = useEditForm<{ dueDate: Day | null }>({
    stored: { dueDate: subject.dueDate },
    check: ({ dueDate }) => ({ dueDate: dueDate === null ? undefined : dayError(dueDate) }),
    // Saving the suggested day makes it the user's own, which a new plan leaves where it is.
    toEdits: ({ dueDate }, { changes }) =>
      'dueDate' in changes || !subject.dueDateEdited ? toEdits(dueDate) : [],
    confirmation({ dueDate }) {
      const day = dueDate && spokenDay(dueDate, today);
      return day ? t`Now due ${day}` : t`Back to the suggested date`;
    },
    onSent: onClose,
  });

  function save(dueDate: Day | null): void {
    form.change({ dueDate });
    form.submit();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Inline gap="sm">
        <Button variant="secondary" label={t`Today`} onPress={() => save(today)} />
        <Button variant="secondary" label={t`Tomorrow`} onPress={() => save(addDays(today, 1))} />
        <Button variant="secondary" label={t`In a week`} onPress={() => save(addDays(today, 7))} />
      </Inline>
      <FormFields form={form}>
        <DateField
          label={t`Due date`}
          hint={hint}
          {...form.field('dueDate')}
          value={form.values.dueDate ?? subject.dueDate}
          onSubmit={form.submit}
        />
      </FormFields>
      <Failure reason={form.failure} />
      <Stack gap="sm">
        <Button label={t`Save`} busy={form.busy} onPress={form.submit} />
        {subject.dueDateEdited && (
          <Button
            variant="quiet"
            icon="rotate-ccw"
            label={t`Use the suggested date`}
            onPress={() => save(null)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
