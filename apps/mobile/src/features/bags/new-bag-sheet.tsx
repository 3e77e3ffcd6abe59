import { useLingui } from '@lingui/react/macro';
import { MAX_BAGS } from '@tidy/domain';
import { addBag, suggestedLeaveBy } from '@tidy/domain/bags';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { useToday } from '@/data/today';
import { newId } from '@/platform/ids';
import { Notice, Sheet } from '@/ui';
import { BagForm } from './bag-form';

interface NewBagSheetProps {
  /** What the bag is called unless the user types over it, such as the item just sorted. */
  label?: string;
  onAdded?: (id: string) => void;
  onClose: () => void;
}

export function NewBagSheet({ label = '', onAdded, onClose }: NewBagSheetProps): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const today = useToday();
  const [id] = useState(newId);
  if (journey.bags.filter((bag) => bag.id !== id).length >= MAX_BAGS) {
    return (
      <Sheet title={t`New bag`} onClose={onClose}>
        <Notice title={t`A journey holds up to ${MAX_BAGS} bags. Delete one to make room.`} />
      </Sheet>
    );
  }
  return (
    <BagForm
      title={t`New bag`}
      initial={{ label, destination: 'donate', leaveBy: suggestedLeaveBy('donate', today) }}
      // What was typed for one item's bag must not turn up in another's.
      draftName={label ? `bag-for.${label}` : `new-bag.${journey.id}`}
      submitLabel={t`Add bag`}
      toEdits={(details) => addBag(journey, id, details)}
      onSaved={() => {
        onAdded?.(id);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
