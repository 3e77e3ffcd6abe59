import { useLingui } from '@lingui/react/macro';
import type { Item } from '@tidy/domain';
import type { Estimate } from '@tidy/domain/sitting';
import type { ReactElement } from 'react';
import { itemTitle } from '@/features/journeys';
import { formatMinutes } from '@/formats/times';
import { Row, RowGroup, Sheet, Text } from '@/ui';

const MOST_SHOWN = 30;

interface ItemPickerProps {
  /** The best fit first. */
  offered: readonly Estimate[];
  onPick: (item: Item) => void;
  onClose: () => void;
}

export function ItemPicker({ offered, onPick, onClose }: ItemPickerProps): ReactElement {
  const { t } = useLingui();
  return (
    <Sheet title={t`Pick another`} onClose={onClose}>
      <RowGroup>
        {offered.slice(0, MOST_SHOWN).map(({ item, minutes }) => (
          <Row
            key={item.id}
            label={itemTitle(item)}
            value={formatMinutes(minutes)}
            onPress={() => {
              onPick(item);
              onClose();
            }}
          />
        ))}
      </RowGroup>
      {offered.length > MOST_SHOWN && (
        <Text variant="small" color="soft">
          {t`For any other, open it from its checklist and start there.`}
        </Text>
      )}
    </Sheet>
  );
}
