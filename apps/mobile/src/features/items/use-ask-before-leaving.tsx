import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/ui';
import type { SavedText } from './use-saved-text';

interface LeavingGuard {
  /**
   * Asks before an exit that closes no screen, such as a sitting's Next. Exits that close the
   * screen ask by themselves.
   */
  readonly guard: (go: () => void) => void;
  /** Discards unsaved text, so that the screen can close without a question. */
  readonly abandon: () => void;
  /** To be drawn anywhere on the screen. */
  readonly question: ReactNode;
}

/** Keeps the user from leaving behind a text that could not be saved, unless they let it go. */
export function useAskBeforeLeaving(texts: readonly SavedText[]): LeavingGuard {
  const { t } = useLingui();
  const [wayOut, setWayOut] = useState<{ go: () => void }>();
  const error = texts.find(({ input }) => input.error)?.input.error;

  async function saveOrAsk(go: () => void): Promise<void> {
    // There may be room on the disk by now.
    const saved = await Promise.all(texts.map(({ save }) => save()));
    if (saved.includes(false)) setWayOut({ go });
    else go();
  }

  const allowRemoval = usePreventRemove(
    error !== undefined,
    ({ repeat }) => void saveOrAsk(repeat),
  );

  function abandon(): void {
    if (error === undefined) return;
    for (const { input, discard } of texts) if (input.error) discard();
    allowRemoval();
  }

  const question = wayOut && error !== undefined && (
    <ConfirmDialog
      destructive
      title={t`What you last wrote isn’t saved`}
      body={error}
      confirmLabel={t`Discard it`}
      cancelLabel={t`Keep editing`}
      onConfirm={() => {
        abandon();
        setWayOut(undefined);
        wayOut.go();
      }}
      onCancel={() => setWayOut(undefined)}
    />
  );
  return { guard: (go) => (error === undefined ? go() : void saveOrAsk(go)), abandon, question };
}
