import { t } from '@lingui/core/macro';
import { newlyCompleted, restoreCompletions, type Edit } from '@tidy/domain';
import { useCallback } from 'react';
import { mayMake, NotAllowedError, useEditJourney, useReadJourney, useRole } from '@/data/journeys';
import { showToast, undoAction } from '@/ui';
import { showCompletion } from './completion';

export function notSavedMessage(): string {
  return t`This device couldn’t save that. Free up some space and try again.`;
}

export function notAllowedMessage(): string {
  return t`Not saved: your role in this journey doesn’t allow that`;
}

export function editFailureMessage(error: unknown): string {
  return error instanceof NotAllowedError ? notAllowedMessage() : notSavedMessage();
}

/**
 * Saves the user's edits and gives feedback: a toast with `confirmation` and Undo, the completion
 * moment if they complete a category, or an error. Returns whether they were saved.
 */
export function useChange(): (edits: readonly Edit[], confirmation?: string) => Promise<boolean> {
  const editJourney = useEditJourney();
  const read = useReadJourney();
  const role = useRole();
  return useCallback(
    async (edits, confirmation) => {
      const save = (these: readonly Edit[]) =>
        editJourney(these).catch((error: unknown) => showToast(editFailureMessage(error)));

      const before = read().journey;
      const undoEdits = await save(edits);
      if (!undoEdits) return false;

      const { journey } = read();
      const completions = before && journey ? restoreCompletions(before, journey) : [];
      const undo = () =>
        void save(mayMake(role, completions) ? [...undoEdits, ...completions] : undoEdits);
      const [category] = before && journey ? newlyCompleted(before, journey) : [];
      if (journey && category) showCompletion({ category, journey, undo });
      else if (confirmation) {
        // A helper can add a bag, but not take it away again.
        const offer = mayMake(role, undoEdits) ? undoAction(undo) : undefined;
        showToast(confirmation, offer);
      }
      return true;
    },
    [editJourney, read, role],
  );
}
