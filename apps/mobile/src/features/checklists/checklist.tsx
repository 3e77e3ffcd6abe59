import { useLingui } from '@lingui/react';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Category } from '@tidy/domain';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMay, usePeople } from '@/data/journeys';
import { subCategoryName } from '@/features/journeys';
import { useWhileAwake } from '@/hooks/use-while-awake';
import { ListCell } from '@/platform/screens/list-cell';
import { size } from '@/ui';
import { CategoryHeader } from './category-header';
import { checklistRows, ROWS_AT_ONCE, type ChecklistRow } from './checklist-rows';
import type { OpenSheet } from './checklist-sheets';
import { ItemRow } from './item-row';
import { AddRow, HeadingRow } from './section-rows';

interface ChecklistProps {
  category: Category;
  onOpen: (sheet: OpenSheet) => void;
}

const DRAW_DISTANCE = 250;

export function Checklist({ category, onOpen }: ChecklistProps): ReactElement {
  return <Rows category={useWhileAwake(category)} onOpen={onOpen} />;
}

const Rows = memo(function Rows({ category, onOpen }: ChecklistProps) {
  // Subscribes to the language, since memoised rows would otherwise keep their old words.
  useLingui();
  const { kind } = category;
  const locked = category.status === 'locked';
  const may = useMay();
  const people = usePeople();
  const list = useShowNewSubCategory(category, may.arrange);

  function renderRow({ item: row }: { item: ChecklistRow }) {
    if (row.type === 'item') {
      return (
        <ItemRow
          id={row.key}
          first={row.first}
          last={row.last}
          kind={kind}
          locked={locked}
          may={may}
          people={people}
          onOpen={onOpen}
        />
      );
    }
    const { id, items } = row.subCategory;
    const name = subCategoryName(row.subCategory);
    if (row.type === 'add') {
      const add = () => onOpen({ of: 'subCategory', id, sheet: 'addItem' });
      return <AddRow name={name} first={items.length === 0} onAdd={add} />;
    }
    const openMenu = () => onOpen({ of: 'subCategory', id, sheet: 'menu' });
    return <HeadingRow name={name} onMenu={locked || !may.arrange ? undefined : openMenu} />;
  }

  return (
    <FlashList
      ref={list}
      data={checklistRows(category, may.arrange)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      // The web's default is twice this, and every row that is drawn makes each frame slower.
      drawDistance={DRAW_DISTANCE}
      overrideProps={ROWS_AT_ONCE}
      getItemType={(row) => row.type}
      // Otherwise the list scrolls after a row that is moved.
      maintainVisibleContentPosition={{ disabled: true }}
      CellRendererComponent={ListCell}
      ListHeaderComponent={<CategoryHeader kind={kind} />}
      contentContainerStyle={styles.list}
    />
  );
});

/** A new sub-category is empty and goes last, where it would be out of view. */
function useShowNewSubCategory({ subCategories }: Category, mayAdd: boolean) {
  const list = useRef<FlashListRef<ChecklistRow>>(null);
  const count = subCategories.length;
  const endsEmpty = subCategories.at(-1)?.items.length === 0;
  const countBefore = useRef(count);
  useEffect(() => {
    if (mayAdd && endsEmpty && count > countBefore.current) {
      list.current?.scrollToEnd({ animated: false });
    }
    countBefore.current = count;
  }, [count, endsEmpty, mayAdd]);
  return list;
}

const styles = StyleSheet.create({ list: { paddingBottom: size.toastOffset } });
