import { t } from '@lingui/core/macro';
import { findItem, type Edit, type Item } from '@tidy/domain';
import {
  beginSitting,
  correctUnderWay,
  discardSitting,
  goToStep,
  recordSitting,
  type SittingFigures,
  type SittingStep,
  type SittingUnderWay,
} from '@tidy/domain/sitting';
import { useReadJourney, useRole } from '@/data/journeys';
import { useUser } from '@/data/session';
import { useStoredSitting } from '@/data/sitting';
import { notSavedMessage, useChange } from '@/features/journeys';
import { newId } from '@/platform/runtime/ids';
import { showToast, undoAction } from '@/ui';

interface SittingActions {
  /** Ends the unfinished sitting first, if there is one. */
  begin: (item: Item, minutes: number) => Promise<void>;
  update: (next: (sitting: SittingUnderWay, now: number) => SittingUnderWay) => void;
  goTo: (step: SittingStep) => void;
  /** Gives whether it has ended. One that could not be recorded stays under way. */
  end: () => Promise<boolean>;
  /** Gives whether the changes were saved. */
  correct: (changes: Partial<SittingFigures>) => Promise<boolean>;
  /** Ends it without its time and counts, and offers Undo. Its photos and bags stay. */
  discard: () => Promise<boolean>;
}

/** Taps are kept on the device alone. The journey's record is written at each step and at the end. */
export function useSittingActions(): SittingActions {
  const { read, write } = useStoredSitting();
  const readJourney = useReadJourney();
  const change = useChange();
  const userId = useUser().id;
  const addedBy = useRole() === 'owner' ? undefined : userId;

  function keep(sitting: SittingUnderWay | null): boolean {
    try {
      write(sitting);
      return true;
    } catch {
      showToast(notSavedMessage());
      return false;
    }
  }

  function edits(): Edit[] {
    const sitting = read();
    const { journey } = readJourney();
    const stands = sitting && journey && findItem(journey, sitting.itemId);
    if (!stands) return [];
    const isNew = !journey.sittings.some(({ id }) => id === sitting.id);
    return recordSitting(sitting, Date.now(), isNew);
  }

  async function record(): Promise<boolean> {
    const wanted = edits();
    return wanted.length === 0 || change(wanted);
  }

  const update: SittingActions['update'] = (next) => {
    const sitting = read();
    if (sitting) keep(next(sitting, Date.now()));
  };

  return {
    update,
    async begin({ id: itemId }, minutes) {
      if (await record()) keep(beginSitting({ id: newId(), itemId, minutes, addedBy }, Date.now()));
    },
    goTo(step) {
      update((sitting, now) => goToStep(sitting, step, now));
      void record();
    },
    end: async () => (await record()) && keep(null),
    async correct(changes) {
      const sitting = read();
      return sitting !== null && keep(correctUnderWay(sitting, changes, Date.now())) && record();
    },
    async discard() {
      const sitting = read();
      if (!sitting) return true;
      const recorded = readJourney().journey?.sittings.some(({ id }) => id === sitting.id);
      if ((recorded && !(await change(discardSitting(sitting)))) || !keep(null)) return false;
      // Another sitting may have begun by then, and is recorded first. The old id stays deleted.
      const undo = async () => (await record()) && keep({ ...sitting, id: newId() }) && record();
      showToast(
        t`Sitting discarded`,
        undoAction(() => void undo()),
      );
      return true;
    },
  };
}
