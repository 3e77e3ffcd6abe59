import { useLingui } from '@lingui/react/macro';
import { addDays, type Day, type Edit, type Item } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/data/today';
import { Button, DateField, dayError, Inline, Sheet, spokenDay, Stack } from '@/ui';
import { useChange } from './use-change';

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
  const change = useChange();
  const [picked, setPicked] = useState(subject.dueDate);
  const [error, setError] = useState<string>();

  function save(dueDate: Day | null) {
    const day = dueDate && spokenDay(dueDate, today);
    onClose();
    void change(toEdits(dueDate), day ? t`Now due ${day}` : t`Back to the suggested date`);
  }

  function savePicked() {
    const problem = dayError(picked);
    if (problem) setError(problem);
    else if (picked === subject.dueDate) onClose();
    else save(picked);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Inline gap="sm">
        <Button variant="secondary" label={t`Today`} onPress={() => save(today)} />
        <Button variant="secondary" label={t`Tomorrow`} onPress={() => save(addDays(today, 1))} />
        <Button variant="secondary" label={t`In a week`} onPress={() => save(addDays(today, 7))} />
      </Inline>
      <DateField
        label={t`Due date`}
        hint={hint}
        error={error}
        value={picked}
        onSubmit={savePicked}
        onChange={(day) => {
          setPicked(day);
          setError(undefined);
        }}
      />
      <Stack gap="sm">
        <Button label={t`Save`} onPress={savePicked} />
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
