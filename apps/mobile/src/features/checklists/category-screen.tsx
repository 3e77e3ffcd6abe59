import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import type { Category, Item, Journey } from '@tidy/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJourney } from '@/data/journey';
import { useToday } from '@/data/today';
import {
  categoryName,
  NoLongerAvailable,
  subCategoryName,
  SyncPill,
  useSetDone,
} from '@/features/journey';
import { IconButton, Screen, size, TopBar, useIsWide } from '@/ui';
import { CategoryHeader } from './category-header';
import { checklistRows, type ChecklistRow } from './checklist-rows';
import { ChecklistSheets, type OpenSheet } from './checklist-sheets';
import { ItemRow } from './item-row';
import { AddRow, HeadingRow } from './section-rows';

export function CategoryScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const journey = useJourney();
  const category = journey.categories.find((each) => each.kind === kind);
  if (!category) return <NoLongerAvailable />;
  return <Checklist key={kind} journey={journey} category={category} />;
}

function Checklist({ journey, category }: { journey: Journey; category: Category }) {
  const { t } = useLingui();
  const today = useToday();
  const wide = useIsWide();
  const setDone = useSetDone();
  const [open, setOpen] = useState<OpenSheet>();
  const { kind } = category;
  const name = categoryName(kind);
  const locked = category.status === 'locked';

  const onItemMenu = useCallback(({ id }: Item) => setOpen({ of: 'item', id, sheet: 'menu' }), []);
  const onMenu = useCallback((id: string) => setOpen({ of: 'subCategory', id, sheet: 'menu' }), []);
  const onAdd = useCallback(
    (id: string) => setOpen({ of: 'subCategory', id, sheet: 'addItem' }),
    [],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: ChecklistRow }) => {
      if (row.type === 'item') {
        const { item, first, last } = row;
        const shared = { kind, locked, today, onSetDone: setDone, onMenu: onItemMenu };
        return <ItemRow item={item} first={first} last={last} {...shared} />;
      }
      const { id, items } = row.subCategory;
      const section = { id, name: subCategoryName(row.subCategory) };
      return row.type === 'heading' ? (
        <HeadingRow {...section} onMenu={locked ? undefined : onMenu} />
      ) : (
        <AddRow {...section} first={items.length === 0} onAdd={onAdd} />
      );
    },
    [kind, locked, today, setDone, onItemMenu, onMenu, onAdd],
  );

  const menuButton = (
    <IconButton
      label={t`Options for ${name}`}
      icon="ellipsis"
      onPress={() => setOpen({ of: 'category', sheet: 'menu' })}
    />
  );
  return (
    <Screen
      title={name}
      scrolls={false}
      topBar={
        <TopBar onBack={wide ? undefined : backToList} trailing={!locked && menuButton}>
          <SyncPill />
        </TopBar>
      }
    >
      <FlashList
        data={checklistRows(category)}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={stayPut}
        ListHeaderComponent={<CategoryHeader journey={journey} category={category} />}
        contentContainerStyle={styles.list}
      />
      {open && (
        <ChecklistSheets journey={journey} category={category} open={open} onOpen={setOpen} />
      )}
    </Screen>
  );
}

const backToList = () => router.dismissTo('/checklists');
const keyOf = (row: ChecklistRow) => row.key;
const typeOf = (row: ChecklistRow) => row.type;
// Otherwise the list scrolls after a row that is moved.
const stayPut = { disabled: true };

const styles = StyleSheet.create({ list: { paddingBottom: size.toastOffset } });
