import { plural, t } from '@lingui/core/macro';
import { findCategory, type CategoryKind, type Item } from '@tidy/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJourneyPart } from '@/data/journey';
import { useItemPhotos } from '@/data/photos';
import { useToday } from '@/data/today';
import { dueLabel, isLate, itemTitle, openItem, usePaused } from '@/features/journey';
import { Column, Icon, IconButton, size, space, Text, Touchable } from '@/ui';
import { CardSlice } from './card-slice';
import type { CardEnds, Position } from './checklist-rows';
import type { OpenSheet } from './checklist-sheets';
import { TickBox } from './tick-box';
import { useFocusOnReturn } from './use-focus-on-return';

interface ControlsProps extends Position {
  kind: CategoryKind;
  locked: boolean;
  onOpen: (sheet: OpenSheet) => void;
}

export const ItemRow = memo(function ItemRow({ first, last, ...props }: ControlsProps & CardEnds) {
  return (
    <Column>
      <CardSlice first={first} last={last}>
        <LiveControls {...props} />
        <View style={props.locked ? styles.wideEnd : styles.end} />
      </CardSlice>
    </Column>
  );
});

function LiveControls(props: ControlsProps) {
  const { kind, section, index } = props;
  const item = useJourneyPart(
    (journey) => findCategory(journey, kind)?.subCategories[section]?.items[index],
  );
  return item && <Controls item={item} {...props} />;
}

function Controls({ item, kind, locked, onOpen }: ControlsProps & { item: Item }) {
  const today = useToday();
  const paused = usePaused(today);
  const { ref, leave } = useFocusOnReturn();
  const title = itemTitle(item);
  const photoCount = useItemPhotos(item).length;
  const details = [item.done ? doneDetail(item) : dueLabel(item.dueDate, today, paused)];
  if (photoCount > 0) details.push(plural(photoCount, { one: '# photo', other: '# photos' }));
  const detail = details.join(' · ');

  function open() {
    leave();
    openItem(item);
  }

  return (
    <>
      <TickBox item={item} kind={kind} locked={locked} />
      <Touchable ref={ref} onPress={open} style={styles.body}>
        <View style={styles.words}>
          <Text color={item.done ? 'soft' : 'ink'}>{title}</Text>
          <Text variant="small" color={isLate(item, locked || paused, today) ? 'late' : 'soft'}>
            {item.notes.trim() === '' ? detail : t`${detail} · has notes`}
          </Text>
        </View>
        {locked && <Icon name="chevron-right" color="soft" />}
      </Touchable>
      {!locked && <Options id={item.id} title={title} onOpen={onOpen} />}
    </>
  );
}

const Options = memo(function Options(
  props: Pick<Item, 'id' | 'title'> & Pick<ControlsProps, 'onOpen'>,
) {
  const { id, title, onOpen } = props;
  return (
    <IconButton
      label={t`Options for ${title}`}
      icon="ellipsis"
      color="soft"
      onPress={() => onOpen({ of: 'item', id, sheet: 'menu' })}
    />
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
