import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useUser } from '@/data/session';
import { formatHour } from '@/formats/times';
import { Sheet, Stack, Text } from '@/ui';
import { Segmented } from '@/ui/forms/choices';

interface ReminderHourSheetProps {
  hour: number;
  onChange: (hour: number) => void;
  onClose: () => void;
}

/** The day in rows of four hours, with the night last. */
const ROWS = [4, 8, 12, 16, 20, 0].map((first) => [0, 1, 2, 3].map((n) => first + n));

export function ReminderHourSheet({
  hour,
  onChange,
  onClose,
}: ReminderHourSheetProps): ReactElement {
  const { t } = useLingui();
  const zone = useUser().timeZone.replaceAll('_', ' ');

  function choose(chosen: number): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet title={t`Reminder time`} onClose={onClose}>
      <Text color="soft">{t`In your time zone, ${zone}.`}</Text>
      <Stack gap="sm">
        {ROWS.map((hours) => {
          const options = hours.map((value) => ({ value, label: formatHour(value) }));
          const label = options.map((option) => option.label).join(', ');
          return (
            <Segmented key={label} label={label} options={options} value={hour} onChange={choose} />
          );
        })}
      </Stack>
    </Sheet>
  );
}
