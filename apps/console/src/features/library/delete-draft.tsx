import { Trans, useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'wouter';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import type { DraftSaver } from './draft-saver.ts';

export function DeleteDraft({ saver }: { saver: DraftSaver }): ReactNode {
  const { t } = useLingui();
  const [, navigate] = useLocation();
  const [asking, setAsking] = useState(false);
  const remove = useAction(saver.discard, { onDone: () => navigate('/content') });
  return (
    <>
      <Button look="danger" busy={remove.isPending} onClick={() => setAsking(true)}>
        <Trans>Delete</Trans>
      </Button>
      {asking && (
        <Confirm
          destructive
          title={t`Delete this for good?`}
          action={t`Delete`}
          onConfirm={() => remove.mutate()}
          onClose={() => setAsking(false)}
        >
          <Trans>The draft and what members can read of it both go. This cannot be undone.</Trans>
        </Confirm>
      )}
    </>
  );
}
