import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { localDay, type Item, type Sitting } from '@tidy/domain';
import { copySitting, correctSitting, discardSitting, wholeMinutes } from '@tidy/domain/sitting';
import { useState, type ReactElement } from 'react';
import { useJourney, useMayDelete } from '@/data/journeys';
import { useStoredSitting } from '@/data/sitting';
import { useToday } from '@/data/today';
import { useChange } from '@/features/journeys';
import { calendarDay } from '@/formats/days';
import { formatCount } from '@/formats/numbers';
import { formatMinutes } from '@/formats/times';
import { newId } from '@/platform/runtime/ids';
import { OpeningRow, RowGroup, Sheet, showToast, undoAction } from '@/ui';
import { CorrectionSheet } from './correction-sheet';

const timeSpent = (sittings: readonly Sitting[]): string =>
  formatMinutes(sittings.reduce((sum, { seconds }) => sum + wholeMinutes(seconds), 0));

/** Leads to an item's ended sittings, to correct or discard one. Nothing shows while it has none. */
export function SittingsRow({ item }: { item: Item }): ReactElement | null {
  const { t } = useLingui();
  const underWayId = useStoredSitting().value?.id;
  const sittings = useJourney()
    .sittings.filter(({ id, itemId }) => itemId === item.id && id !== underWayId)
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const [open, setOpen] = useState<{ id?: string }>();
  const chosen = sittings.find(({ id }) => id === open?.id);
  const close = () => setOpen(undefined);
  const count = sittings.length;
  if (count === 0) return null;

  return (
    <>
      <RowGroup>
        <OpeningRow
          icon="clock"
          label={plural(count, { one: '# sitting', other: '# sittings' })}
          value={timeSpent(sittings)}
          onPress={() => setOpen({ id: count === 1 ? sittings[0]?.id : undefined })}
        />
      </RowGroup>
      {open && !open.id && (
        <Sheet title={t`Sittings`} onClose={close}>
          <RowGroup>
            {sittings.map((sitting) => (
              <SittingRow key={sitting.id} sitting={sitting} onPress={() => setOpen(sitting)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {chosen && <Correction sitting={chosen} onClose={close} />}
    </>
  );
}

function SittingRow({ sitting, onPress }: { sitting: Sitting; onPress: () => void }) {
  const { t } = useLingui();
  const [kept, letGo] = [formatCount(sitting.kept), formatCount(sitting.letGo)];
  return (
    <OpeningRow
      label={calendarDay(localDay(new Date(sitting.startedAt)), useToday())}
      detail={t`Kept: ${kept} · Let go: ${letGo}`}
      value={timeSpent([sitting])}
      onPress={onPress}
    />
  );
}

function Correction({ sitting, onClose }: { sitting: Sitting; onClose: () => void }) {
  const { t } = useLingui();
  const change = useChange();
  const mayDelete = useMayDelete();

  async function discard(): Promise<void> {
    if (!(await change(discardSitting(sitting)))) return;
    const undo = () => void change(copySitting(sitting, newId()));
    showToast(t`Sitting discarded`, undoAction(undo));
  }

  return (
    <CorrectionSheet
      figures={sitting}
      onCorrect={(changes) => change(correctSitting(sitting, changes), t`Sitting corrected`)}
      onDiscard={mayDelete(sitting) ? () => void discard() : undefined}
      onClose={onClose}
    />
  );
}
