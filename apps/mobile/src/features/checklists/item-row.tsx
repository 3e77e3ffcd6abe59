import { plural, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import type { Member } from '@tidy/api';
import { findItem, type CategoryKind, type Item } from '@tidy/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJourneyPart, type Rights } from '@/data/journeys';
import { useItemPhotos } from '@/data/photos';
import { useToday } from '@/data/today';
import { dueLabel, isLate, itemTitle, openItem, usePaused, useSetDone } from '@/features/journeys';
import { Avatar, Checkbox, Column, Icon, IconButton, size, space, Text, Touchable } from '@/ui';
import { CardSlice } from './card-slice';
import type { CardEnds } from './checklist-rows';
import type { OpenSheet } from './checklist-sheets';
import { DoneMark } from './done-mark';

interface ControlsProps {
  id: string;
  kind: CategoryKind;
  locked: boolean;
  may: Rights;
  /** Missing for someone who tidies alone. */
  people?: readonly Member[];
  onOpen: (sheet: OpenSheet) => void;
}

export const ItemRow = memo(function ItemRow({ first, last, ...props }: ControlsProps & CardEnds) {
  // Subscribes to the language, since a memoised row would otherwise keep its old words.
  useLingui();
  return (
    <Column>
      <CardSlice first={first} last={last}>
        <LiveControls {...props} />
        <View style={props.locked || !props.may.arrange ? styles.wideEnd : styles.end} />
      </CardSlice>
    </Column>
  );
});

/** Each row reads its own item, so a tick renders that row and not the list. */
function LiveControls(props: ControlsProps) {
  const item = useJourneyPart((journey) => findItem(journey, props.id)?.item);
  return item && <Controls item={item} {...props} />;
}

function Controls({ item, kind, locked, may, people, onOpen }: ControlsProps & { item: Item }) {
  const setDone = useSetDone();
  const today = useToday();
  const paused = usePaused(today);
  const title = itemTitle(item);
  const photoCount = useItemPhotos(item).length;
  const person = people?.find(({ id }) => id === (item.done ? item.doneBy : item.assigneeId));
  const name = person?.displayName;
  const details = [item.done ? doneDetail(item, name) : dueLabel(item.dueDate, today, paused)];
  if (name !== undefined && !item.done) details.push(t`for ${name}`);
  if (photoCount > 0) details.push(plural(photoCount, { one: '# photo', other: '# photos' }));
  const detail = details.join(' · ');

  return (
    <>
      {may.tick ? (
        <Checkbox
          label={title}
          color={kind}
          checked={item.done}
          disabled={locked}
          onChange={(done) => void setDone(item, done)}
        />
      ) : (
        <DoneMark done={item.done} kind={kind} />
      )}
      <Touchable onPress={() => openItem(item)} style={styles.body}>
        <View style={styles.words}>
          <Text color={item.done ? 'soft' : 'ink'}>{title}</Text>
          <Text variant="small" color={isLate(item, locked || paused, today) ? 'late' : 'soft'}>
            {item.notes.trim() === '' ? detail : t`${detail} · has notes`}
          </Text>
        </View>
        {name !== undefined && !item.done && <Avatar name={name} size="tiny" />}
        {(locked || !may.arrange) && <Icon name="chevron-right" color="soft" />}
      </Touchable>
      {!locked && may.arrange && <Options id={item.id} title={title} onOpen={onOpen} />}
    </>
  );
}

const Options = memo(function Options(
  props: Pick<Item, 'id' | 'title'> & Pick<ControlsProps, 'onOpen'>,
) {
  const { id, title, onOpen } = props;
  useLingui();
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
function doneDetail({ noneOwned }: Item, name?: string): string {
  if (name !== undefined && !noneOwned) return t`Done by ${name}`;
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
