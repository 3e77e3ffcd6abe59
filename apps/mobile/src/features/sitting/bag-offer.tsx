import { useLingui } from '@lingui/react/macro';
import type { Item } from '@tidy/domain';
import { noteBag, type SittingUnderWay } from '@tidy/domain/sitting';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useToday } from '@/data/today';
import { bagSummary, NewBagSheet } from '@/features/bags';
import { Button, Notice } from '@/ui';
import { useSittingActions } from './use-sitting-actions';

interface BagOfferProps {
  sitting: SittingUnderWay;
  item: Item;
}

/** Offers a bag for what was let go, and then lists those that were made here. */
export function BagOffer({ sitting, item }: BagOfferProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const { update } = useSittingActions();
  const made = useJourney().bags.filter(({ id }) => sitting.bagIds?.includes(id));
  const words =
    made.length === 0
      ? {
          title: t`Get it out the door`,
          body: t`Bag what you let go, and choose where it goes and by when.`,
          action: t`Add a bag`,
        }
      : {
          title: t`Ready to go`,
          body: made.map((bag) => bagSummary(bag, today)).join('\n'),
          action: t`Add another bag`,
        };
  return (
    <>
      <Notice icon="package" title={words.title} body={words.body}>
        <Button variant="secondary" label={words.action} onPress={() => setAdding(true)} />
      </Notice>
      {adding && (
        <NewBagSheet
          item={item}
          onAdded={(id) => update((present) => noteBag(present, id))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
