import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  addItem,
  deleteSubCategory,
  MAX_ITEMS,
  moveSubCategory,
  renameSubCategory,
  roomForItems,
  textRules,
} from '@tidy/domain';
import type { Category, Journey, SubCategory } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useDeletedPhotos } from '@/data/photos';
import { NameSheet } from '@/features/edit-forms';
import { isDefaultItem, subCategoryName, useChange, openReorder } from '@/features/journeys';
import { newId } from '@/platform/runtime/ids';
import { Menu, showToast } from '@/ui';

export type SubCategorySheet = 'menu' | 'addItem' | 'rename';

interface SubCategorySheetsProps {
  journey: Journey;
  category: Category;
  subCategory: SubCategory;
  sheet: SubCategorySheet;
  onSheet: (sheet: SubCategorySheet | undefined) => void;
}

export function SubCategorySheets(props: SubCategorySheetsProps): ReactElement {
  const { journey, category, subCategory, sheet, onSheet } = props;
  const { t } = useLingui();
  const change = useChange();
  const { noteItems } = useDeletedPhotos();
  const title = subCategoryName(subCategory);
  const close = () => onSheet(undefined);

  if (sheet === 'addItem') {
    const full = t`A journey holds up to ${MAX_ITEMS} items. Delete one to make room.`;
    return (
      <NameSheet
        title={t`Add an item to ${title}`}
        label={t`Title`}
        submitLabel={t`Add`}
        rule={textRules.itemTitle}
        draftName={`new-item.${subCategory.id}`}
        refusal={roomForItems(journey) === 0 ? full : undefined}
        toEdits={(text) => addItem(subCategory, newId(), text)}
        confirmation={(name) => t`${name} added`}
        onClose={close}
      />
    );
  }

  if (sheet === 'rename') {
    return (
      <NameSheet
        title={t`Rename sub-category`}
        label={t`Name`}
        submitLabel={t`Save`}
        rule={textRules.subCategoryName}
        draftName={`name.${subCategory.id}`}
        edits={{ field: 'name', text: title }}
        toEdits={(text) => renameSubCategory(subCategory, text)}
        confirmation={(name) => t`Renamed to ${name}`}
        onClose={close}
      />
    );
  }

  const count = subCategory.items.length;
  function remove() {
    // Default items can't be deleted, so they must not go down with a sub-category either.
    if (subCategory.items.some(isDefaultItem)) {
      return showToast(t`${title} holds items of the method. Move them out first.`);
    }
    const deleted = t`${plural(count, {
      0: `${title} deleted`,
      one: `${title} and its item deleted`,
      other: `${title} and its # items deleted`,
    })}`;
    noteItems(subCategory.items);
    void change(deleteSubCategory(subCategory), deleted);
  }

  const index = category.subCategories.indexOf(subCategory);
  const moveTo = (to: number, message: string) => () =>
    void change(moveSubCategory(subCategory, category, to), message);
  return (
    <Menu
      title={title}
      onClose={close}
      actions={[
        { label: t`Add an item`, icon: 'plus', onPress: () => onSheet('addItem') },
        count > 1 && {
          label: t`Reorder items`,
          icon: 'arrow-up-down',
          onPress: () => openReorder(subCategory),
        },
        subCategory.isCustom && {
          label: t`Rename`,
          icon: 'pencil',
          onPress: () => onSheet('rename'),
        },
        index > 0 && {
          label: t`Move up`,
          icon: 'arrow-up',
          onPress: moveTo(index - 1, t`${title} moved up`),
        },
        index < category.subCategories.length - 1 && {
          label: t`Move down`,
          icon: 'arrow-down',
          onPress: moveTo(index + 1, t`${title} moved down`),
        },
        subCategory.isCustom && {
          label: t`Delete`,
          icon: 'trash',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
