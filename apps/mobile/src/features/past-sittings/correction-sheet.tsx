import { useLingui } from '@lingui/react/macro';
import { wholeMinutes, type SittingFigures } from '@tidy/domain/sitting';
import type { ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { notSavedMessage } from '@/features/journeys';
import { formatCount } from '@/formats/numbers';
import { Button, Failure, FormFields, Sheet, Stack, submitsOnEnter, TextField } from '@/ui';

const MOST_MINUTES = 24 * 60;
const MOST_THINGS = 9999;

interface CorrectionSheetProps {
  figures: SittingFigures;
  /** Gets only the figures that were changed, and gives whether they were saved. */
  onCorrect: (changes: Partial<SittingFigures>) => Promise<boolean>;
  /** Missing for a sitting that is not the user's to discard. */
  onDiscard?: () => void;
  onClose: () => void;
}

/** A Japanese keyboard types full-width digits. */
function countIn(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function CorrectionSheet(props: CorrectionSheetProps): ReactElement {
  const { figures, onCorrect, onDiscard, onClose } = props;
  const { t } = useLingui();

  function errorIn(text: string, limit: number): string | undefined {
    const most = formatCount(limit);
    return countIn(text) <= limit ? undefined : t`Enter a whole number from 0 to ${most}.`;
  }

  const form = useForm({
    stored: {
      minutes: String(wholeMinutes(figures.seconds)),
      kept: String(figures.kept),
      letGo: String(figures.letGo),
    },
    check: ({ minutes, kept, letGo }) => ({
      minutes: errorIn(minutes, MOST_MINUTES),
      kept: errorIn(kept, MOST_THINGS),
      letGo: errorIn(letGo, MOST_THINGS),
    }),
    async send({ changes: { minutes, kept, letGo } }) {
      const changes = {
        ...(minutes && { seconds: countIn(minutes) * 60 }),
        ...(kept && { kept: countIn(kept) }),
        ...(letGo && { letGo: countIn(letGo) }),
      };
      if (Object.keys(changes).length === 0) return;
      if (!(await onCorrect(changes))) throw new Error('The correction was not stored.');
    },
    explain: notSavedMessage,
    onSent: onClose,
  });
  const numeric = {
    inputMode: 'numeric',
    selectTextOnFocus: true,
    ...submitsOnEnter(form),
  } as const;

  return (
    <Sheet title={t`Correct this sitting`} onClose={onClose}>
      <FormFields form={form}>
        <TextField label={t`Minutes spent`} {...numeric} {...form.text('minutes')} />
        <TextField label={t`Things kept`} {...numeric} {...form.text('kept')} />
        <TextField label={t`Things let go`} {...numeric} {...form.text('letGo')} />
      </FormFields>
      <Failure reason={form.failure} />
      <Stack gap="sm">
        <Button label={t`Save`} busy={form.busy} onPress={form.submit} />
        {onDiscard && (
          <Button
            variant="quiet"
            icon="trash"
            label={t`Discard this sitting`}
            disabled={form.busy}
            onPress={() => {
              onClose();
              onDiscard();
            }}
          />
        )}
      </Stack>
    </Sheet>
  );
}
