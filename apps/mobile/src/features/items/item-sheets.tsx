import { useLingui } from '@lingui/react/macro';
import {
  deleteItem,
  markNoneOwned,
  moveItem,
  renameItem,
  setItemDueDate,
  textRules,
} from '@tidy/domain';
import type { PlacedItem } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useDeletedPhotos } from '@/data/photos';
import { DueDateSheet, NameSheet } from '@/features/edit-forms';
import { isDefaultItem, itemTitle, subCategoryName, useChange } from '@/features/journeys';
import { Menu } from '@/ui';
import { SplitSheet } from './split-sheet';

export type ItemSheet = 'menu' | 'rename' | 'dueDate' | 'move' | 'split';

interface ItemSheetsProps {
  placed: PlacedItem;
  sheet: ItemSheet;
  onSheet: (sheet: ItemSheet | undefined) => void;
  /** Moving up and down is offered only where the list is there to show it. */
  inList?: boolean;
  onDelete?: () => void;
}

/** An item's menu and the sheets that it leads to. */
export function ItemSheets(props: ItemSheetsProps): ReactElement {
  const { placed, sheet, onSheet, inList = false, onDelete } = props;
  const { item, subCategory, category } = placed;
  const { t } = useLingui();
  const change = useChange();
  const { noteItems } = useDeletedPhotos();
  const title = itemTitle(item);
  const close = () => onSheet(undefined);

  if (sheet === 'dueDate') {
    return (
      <DueDateSheet
        title={title}
        subject={item}
        toEdits={(day) => setItemDueDate(item, day)}
        onClose={close}
      />
    );
  }

  if (sheet === 'split') return <SplitSheet placed={placed} onClose={close} />;

  if (sheet === 'rename') {
    return (
      <NameSheet
        title={t`Rename item`}
        label={t`Title`}
        submitLabel={t`Save`}
        rule={textRules.itemTitle}
        draftName={`title.${item.id}`}
        edits={{ field: 'title', text: title }}
        toEdits={(text) => renameItem(item, text)}
        confirmation={(name) => t`Renamed to ${name}`}
        onClose={close}
      />
    );
  }

  const elsewhere = category.subCategories.filter(({ id }) => id !== subCategory.id);
  if (sheet === 'move') {
    return (
      <Menu
        title={t`Move ${title} to`}
        onClose={close}
        actions={elsewhere.map((target) => {
          const name = subCategoryName(target);
          const move = () => moveItem(item, target, target.items.length);
          return {
            label: name,
            icon: 'folder-input',
            onPress: () => void change(move(), t`Moved to ${name}`),
          };
        })}
      />
    );
  }

  const index = subCategory.items.indexOf(item);
  const isOwn = !isDefaultItem(item);
  return (
    <Menu
      title={title}
      onClose={close}
      actions={[
        !item.done && {
          label: t`I don't have any`,
          icon: 'circle-slash',
          onPress: () => void change(markNoneOwned(item, new Date()), t`${title} done`),
        },
        { label: t`Change due date`, icon: 'calendar', onPress: () => onSheet('dueDate') },
        { label: t`Split into smaller items`, icon: 'split', onPress: () => onSheet('split') },
        isOwn && { label: t`Rename`, icon: 'pencil', onPress: () => onSheet('rename') },
        inList &&
          index > 0 && {
            label: t`Move up`,
            icon: 'arrow-up',
            onPress: () =>
              void change(moveItem(item, subCategory, index - 1), t`${title} moved up`),
          },
        inList &&
          index < subCategory.items.length - 1 && {
            label: t`Move down`,
            icon: 'arrow-down',
            onPress: () =>
              void change(moveItem(item, subCategory, index + 1), t`${title} moved down`),
          },
        elsewhere.length > 0 && {
          label: t`Move to another sub-category`,
          icon: 'folder-input',
          onPress: () => onSheet('move'),
        },
        isOwn && {
          label: t`Delete`,
          icon: 'trash',
          destructive: true,
          onPress: () => {
            onDelete?.();
            noteItems([item]);
            void change(deleteItem(item), t`${title} deleted`);
          },
        },
      ]}
    />
  );
}
