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
  return (
    <Sheet title={t`New bag`} onClose={onClose}>
      {journey.bags.length < MAX_BAGS ? (
        <BagForm
          initial={{ label, destination: 'donate', leaveBy: suggestedLeaveBy('donate', today) }}
          draftName={`new-bag.${journey.id}`}
          submitLabel={t`Add bag`}
          toEdits={(details) => addBag(journey, id, details)}
          onSaved={() => {
            onAdded?.(id);
            onClose();
          }}
        />
      ) : (
        <Notice title={t`A journey holds up to ${MAX_BAGS} bags. Delete one to make room.`} />
      )}
    </Sheet>
  );
}
