import { FlashList } from '@shopify/flash-list';
import type { Category } from '@tidy/domain';
import { createContext, memo, use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { subCategoryName } from '@/features/journey';
import { ListCell } from '@/platform/list-cell';
import { size, useWhileAwake } from '@/ui';
import { CategoryHeader } from './category-header';
import { checklistRows, sameRows } from './checklist-rows';
import type { CardEnds, ChecklistRow, Position } from './checklist-rows';
import type { OpenSheet } from './checklist-sheets';
import { ItemRow } from './item-row';
import { AddRow, HeadingRow } from './section-rows';

interface ChecklistProps {
  category: Category;
  onOpen: (sheet: OpenSheet) => void;
}

// A tick reaches its row and the header through this, so the list is not laid out again.
const LiveCategory = createContext<Category | null>(null);

export function Checklist(props: ChecklistProps): ReactElement {
  const category = useWhileAwake(props.category);
  return (
    <LiveCategory value={category}>
      <Rows category={category} onOpen={props.onOpen} />
    </LiveCategory>
  );
}

const Rows = memo(
  function Rows({ category, onOpen }: ChecklistProps) {
    function renderRow({ item: row }: { item: ChecklistRow }) {
      if (row.type === 'item') {
        const { type: _type, key: _key, ...place } = row;
        return <LiveItem {...place} onOpen={onOpen} />;
      }
      const { id, items } = row.subCategory;
      const name = subCategoryName(row.subCategory);
      if (row.type === 'add') {
        const add = () => onOpen({ of: 'subCategory', id, sheet: 'addItem' });
        return <AddRow name={name} first={items.length === 0} onAdd={add} />;
      }
      const openMenu = () => onOpen({ of: 'subCategory', id, sheet: 'menu' });
      return (
        <HeadingRow name={name} onMenu={category.status === 'locked' ? undefined : openMenu} />
      );
    }

    return (
      <FlashList
        data={checklistRows(category)}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        // Otherwise the list scrolls after a row that is moved.
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        ListHeaderComponent={LiveHeader}
        contentContainerStyle={styles.list}
      />
    );
  },
  (before, after) => before.onOpen === after.onOpen && sameRows(before.category, after.category),
);

function LiveHeader() {
  const category = use(LiveCategory);
  return category && <CategoryHeader category={category} />;
}

function LiveItem({
  section,
  index,
  ...row
}: Position & CardEnds & Pick<ChecklistProps, 'onOpen'>) {
  const category = use(LiveCategory);
  const item = category?.subCategories[section]?.items[index];
  if (!category || !item) return null;
  return (
    <ItemRow item={item} kind={category.kind} locked={category.status === 'locked'} {...row} />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: size.toastOffset } });
