import { t } from '@lingui/core/macro';
import { newlyCompleted, type Edit } from '@tidy/domain';
import { useCallback } from 'react';
import { useEditJourney, useReadJourney } from '@/data/journey';
import { showToast } from '@/ui';
import { showCompletion } from './completion';

export function notSavedMessage(): string {
  return t`This device couldn’t save that. Free up some space and try again.`;
}

/**
 * Makes the user's edits and answers them: with `confirmation` and Undo in a toast, with the
 * completion moment if they complete a category, or with an error. Gives whether they were saved.
 */
export function useChange(): (edits: readonly Edit[], confirmation?: string) => Promise<boolean> {
  const editJourney = useEditJourney();
  const read = useReadJourney();
  return useCallback(
    async (edits, confirmation) => {
      const save = (these: readonly Edit[]) =>
        editJourney(these).catch(() => showToast(notSavedMessage()));

      const before = read().journey;
      const undoEdits = await save(edits);
      if (!undoEdits) return false;

      const undo = () => void save(undoEdits);
      const { journey } = read();
      const [category] = before && journey ? newlyCompleted(before, journey) : [];
      if (journey && category) showCompletion({ category, journey, undo });
      else if (confirmation) showToast(confirmation, { label: t`Undo`, onPress: undo });
      return true;
    },
    [editJourney, read],
  );
}
