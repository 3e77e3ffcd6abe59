import { useLingui } from '@lingui/react/macro';
import { countDecisions, pauseTimer } from '@tidy/domain/sitting';
import type { SittingUnderWay } from '@tidy/domain/sitting';
import { useState, type ReactElement } from 'react';
import { useMayDelete } from '@/data/journeys';
import { CorrectionSheet } from '@/features/past-sittings';
import { IconButton } from '@/ui';
import { useSittingActions } from './use-sitting-actions';

interface CorrectButtonProps {
  sitting: SittingUnderWay;
  onDiscard: () => void;
}

export function CorrectButton({ sitting, onDiscard }: CorrectButtonProps): ReactElement {
  const { t } = useLingui();
  const { update, correct } = useSittingActions();
  const mayDelete = useMayDelete();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t`Correct or discard this sitting`}
        icon="pencil"
        color="soft"
        onPress={() => {
          update(pauseTimer);
          setOpen(true);
        }}
      />
      {open && (
        <CorrectionSheet
          figures={{ seconds: sitting.countedMs / 1000, ...countDecisions(sitting) }}
          onCorrect={correct}
          onDiscard={mayDelete(sitting) ? onDiscard : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
