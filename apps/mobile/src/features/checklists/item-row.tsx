import { plural, t } from '@lingui/core/macro';
import type { CategoryKind, Item } from '@tidy/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItemPhotos } from '@/data/photos';
import { useToday } from '@/data/today';
import { dueLabel, isLate, itemTitle, openItem, useSetDone } from '@/features/journey';
import { Checkbox, Column, Icon, IconButton, size, space, Text, Touchable } from '@/ui';
import { CardSlice } from './card-slice';
import type { CardEnds } from './checklist-rows';
import type { OpenSheet } from './checklist-sheets';
import { useFocusOnReturn } from './use-focus-on-return';

interface ItemRowProps extends CardEnds {
  item: Item;
  kind: CategoryKind;
  locked: boolean;
  onOpen: (sheet: OpenSheet) => void;
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { item, kind, locked, first, last, onOpen } = props;
  const today = useToday();
  const setDone = useSetDone();
  const { ref, leave } = useFocusOnReturn();
  const title = itemTitle(item);
  const photoCount = useItemPhotos(item).length;
  const details = [item.done ? doneDetail(item) : dueLabel(item.dueDate, today)];
  if (photoCount > 0) details.push(plural(photoCount, { one: '# photo', other: '# photos' }));
  const detail = details.join(' · ');

  function open() {
    leave();
    openItem(item);
  }

  return (
    <Column>
      <CardSlice first={first} last={last}>
        <Checkbox
          label={title}
          color={kind}
          checked={item.done}
          disabled={locked}
          onChange={(done) => setDone(item, done)}
        />
        <Touchable ref={ref} onPress={open} style={styles.body}>
          <View style={styles.words}>
            <Text color={item.done ? 'soft' : 'ink'}>{title}</Text>
            <Text variant="small" color={isLate(item, locked, today) ? 'late' : 'soft'}>
              {item.notes.trim() === '' ? detail : t`${detail} · has notes`}
            </Text>
          </View>
          {locked && <Icon name="chevron-right" color="soft" />}
        </Touchable>
        {!locked && (
          <IconButton
            label={t`Options for ${title}`}
            icon="ellipsis"
            color="soft"
            onPress={() => onOpen({ of: 'item', id: item.id, sheet: 'menu' })}
          />
        )}
        <View style={locked ? styles.wideEnd : styles.end} />
      </CardSlice>
    </Column>
  );
});

// A done row keeps its second line, so that ticking never moves the rows under the thumb.
function doneDetail({ noneOwned }: Item): string {
  return noneOwned ? t`I don't have any` : t`Done`;
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  end: { width: space.xs },
  wideEnd: { width: space.lg },
});
