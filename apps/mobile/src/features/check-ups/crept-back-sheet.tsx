import { useLingui } from '@lingui/react/macro';
import {
  addDays,
  answerCheckUp,
  itemsOf,
  untickItem,
  type Day,
  type DueCheckUp,
  type Edit,
  type Item,
} from '@tidy/domain';
import { suggestDate } from '@tidy/domain/planner';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { categoryName, itemTitle, useChange } from '@/features/journeys';
import { newId } from '@/platform/runtime/ids';
import { Button, Icon, Row, RowGroup, Sheet, Text } from '@/ui';

const DAYS_FOR_ANOTHER_LOOK = 7;
const ROWS_AT_ONCE = 20;

interface CreptBackSheetProps {
  due: DueCheckUp;
  today: Day;
  onClose: () => void;
}

export function CreptBackSheet({ due, today, onClose }: CreptBackSheetProps): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const change = useChange();
  const [rows, setRows] = useState(0);
  const name = categoryName(due.category.kind);
  const items = itemsOf(due.category).filter(({ noneOwned }) => !noneOwned);

  function answer(edits: Edit[], confirmation: string) {
    onClose();
    void change([...answerCheckUp(due, newId(), 'creptBack'), ...edits], confirmation);
  }

  function reopen(item: Item) {
    const title = itemTitle(item);
    // With its old date it would be months overdue from the first moment.
    const dueDate = addDays(today, DAYS_FOR_ANOTHER_LOOK);
    answer(
      [...untickItem(item), ...suggestDate(journey, item, dueDate)],
      t`${title} is back on your list`,
    );
  }

  if (rows === 0) {
    return (
      <Sheet title={t`Things drift back in every home`} onClose={onClose}>
        <Text color="soft">
          {t`The deciding is done, so this is a small job. Take ten minutes to carry things back to their homes. If one corner keeps filling up, it may need an easier home.`}
        </Text>
        <Button
          label={t`I’ll put things back`}
          onPress={() => answer([], t`Ten minutes is plenty`)}
        />
        {items.length > 0 && (
          <Button
            variant="secondary"
            label={t`Give one item another look`}
            onPress={() => setRows(ROWS_AT_ONCE)}
          />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet title={t`Which item needs another look?`} onClose={onClose}>
      <Text color="soft">{t`You’ll have a week for it. ${name} is open again until it is done.`}</Text>
      <RowGroup>
        {items.slice(0, rows).map((item) => (
          <Row
            key={item.id}
            label={itemTitle(item)}
            detail={item.home === '' ? undefined : item.home}
            trailing={<Icon name="rotate-ccw" color="soft" />}
            onPress={() => reopen(item)}
          />
        ))}
      </RowGroup>
      {items.length > rows && (
        <Button variant="quiet" label={t`Show more`} onPress={() => setRows(rows + ROWS_AT_ONCE)} />
      )}
    </Sheet>
  );
}
