import { useLingui } from '@lingui/react/macro';
import { MAX_BAGS, type Item } from '@tidy/domain';
import { addBag, suggestedLeaveBy } from '@tidy/domain/bags';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useToday } from '@/data/today';
import { itemTitle } from '@/features/journeys';
import { newId } from '@/platform/runtime/ids';
import { Notice, Sheet } from '@/ui';
import { BagForm } from './bag-form';

interface NewBagSheetProps {
  /** The item that was just sorted. The bag takes its title unless the user types over it. */
  item?: Item;
  onAdded?: (id: string) => void;
  onClose: () => void;
}

export function NewBagSheet({ item, onAdded, onClose }: NewBagSheetProps): ReactElement {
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
      initial={{
        label: item ? itemTitle(item) : '',
        destination: 'donate',
        leaveBy: suggestedLeaveBy('donate', today),
      }}
      // Each item has its own draft, so that what was typed for one item's bag does not turn up in
      // another's.
      draftName={item ? `bag-for.${item.id}` : `new-bag.${journey.id}`}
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
