import { useLingui } from '@lingui/react/macro';
import { basedOn, DESTINATIONS, type Bag, type Day } from '@tidy/domain';
import { changeBag, deleteBag, markBagGone, suggestedLeaveBy } from '@tidy/domain/bags';
import type { ReactElement } from 'react';
import { useMay } from '@/data/journeys';
import { useChange } from '@/features/journeys';
import { Menu } from '@/ui';
import { BagForm } from './bag-form';
import { bagName } from './bag-words';

export type BagSheet = 'menu' | 'edit' | 'letGo';

const WAYS_OUT = DESTINATIONS.filter((destination) => destination !== 'notSure');

interface BagSheetsProps {
  bag: Bag;
  today: Day;
  sheet: BagSheet;
  onSheet: (sheet: BagSheet | undefined) => void;
}

export function BagSheets({ bag, today, sheet, onSheet }: BagSheetsProps): ReactElement {
  const { t } = useLingui();
  const change = useChange();
  const may = useMay();
  const name = bagName(bag);
  const close = () => onSheet(undefined);

  if (sheet !== 'menu') {
    const leaveBy = suggestedLeaveBy('donate', today);
    const lettingGo = sheet === 'letGo';
    return (
      <BagForm
        title={lettingGo ? t`Where does it go?` : name}
        initial={lettingGo ? { label: bag.label, destination: 'donate', leaveBy } : bag}
        destinations={lettingGo ? WAYS_OUT : DESTINATIONS}
        draftName={`${lettingGo ? 'let-go' : 'bag'}.${bag.id}`}
        submitLabel={t`Save`}
        toEdits={(details, { label }) => basedOn(changeBag(bag, details), { label })}
        onSaved={close}
        onClose={close}
      />
    );
  }

  return (
    <Menu
      title={name}
      onClose={close}
      actions={[
        bag.goneAt === null
          ? { label: t`Change`, icon: 'pencil', onPress: () => onSheet('edit') }
          : {
              label: t`It’s still here`,
              icon: 'rotate-ccw',
              onPress: () => void change(markBagGone(bag, null), t`Waiting again: ${name}`),
            },
        may.deleteBags && {
          label: t`Delete`,
          icon: 'trash',
          destructive: true,
          onPress: () => void change(deleteBag(bag), t`${name} deleted`),
        },
      ]}
    />
  );
}
