import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  addSubCategory,
  markAllDone,
  MAX_SUB_CATEGORIES,
  roomForSubCategories,
  setCategoryDueDate,
  textRules,
} from '@tidy/domain';
import type { Category, Journey } from '@tidy/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DueDateSheet, NameSheet } from '@/features/edit-forms';
import { categoryName, subCategoryName, useChange, openReorder } from '@/features/journeys';
import { QuestionsSheet } from '@/features/komono';
import { newId } from '@/platform/runtime/ids';
import { Menu } from '@/ui';
import { useListLinks } from './list-links';

export type CategorySheet = 'menu' | 'dueDate' | 'addSubCategory' | 'reorder' | 'questions';

interface CategorySheetsProps {
  journey: Journey;
  category: Category;
  sheet: CategorySheet;
  onSheet: (sheet: CategorySheet | undefined) => void;
}

export function CategorySheets(props: CategorySheetsProps): ReactElement {
  const { journey, category, sheet, onSheet } = props;
  const { t } = useLingui();
  const change = useChange();
  const listLinks = useListLinks(category.kind);
  const title = categoryName(category.kind);
  const close = () => onSheet(undefined);

  if (sheet === 'dueDate') {
    return (
      <DueDateSheet
        title={title}
        subject={category}
        hint={
          journey.pace === 'weekEach'
            ? t`Its items follow this date, unless you gave them their own.`
            : t`Its items are due by then. Re-plan to spread them up to it.`
        }
        toEdits={(day) => setCategoryDueDate(category, day)}
        onClose={close}
      />
    );
  }

  if (sheet === 'questions') return <QuestionsSheet onClose={close} />;

  if (sheet === 'addSubCategory') {
    const full = t`A journey holds up to ${MAX_SUB_CATEGORIES} sub-categories. Delete one to make room.`;
    return (
      <NameSheet
        title={t`Add a sub-category`}
        label={t`Name`}
        submitLabel={t`Add`}
        rule={textRules.subCategoryName}
        draftName={`new-sub-category.${category.id}`}
        refusal={roomForSubCategories(journey) === 0 ? full : undefined}
        toEdits={(text) => addSubCategory(category, newId(), text)}
        confirmation={(name) => t`${name} added`}
        onClose={close}
      />
    );
  }

  const sortable = category.subCategories.filter(({ items }) => items.length > 1);
  if (sheet === 'reorder') {
    return (
      <Menu
        title={t`Reorder the items in`}
        onClose={close}
        actions={sortable.map((subCategory) => ({
          label: subCategoryName(subCategory),
          icon: 'arrow-up-down',
          onPress: () => openReorder(subCategory),
        }))}
      />
    );
  }

  const [firstSortable] = sortable;
  const left = category.itemCount - category.doneCount;
  return (
    <Menu
      title={title}
      onClose={close}
      actions={[
        { label: t`Change due date`, icon: 'calendar', onPress: () => onSheet('dueDate') },
        firstSortable !== undefined && {
          label: t`Reorder items`,
          icon: 'arrow-up-down',
          onPress: () => (sortable.length > 1 ? onSheet('reorder') : openReorder(firstSortable)),
        },
        { label: t`Add a sub-category`, icon: 'plus', onPress: () => onSheet('addSubCategory') },
        category.kind === 'komono' && {
          label: t`Make it fit my home`,
          icon: 'house',
          onPress: () => onSheet('questions'),
        },
        ...listLinks,
        {
          label: t`Recently deleted`,
          icon: 'rotate-ccw',
          onPress: () => router.navigate('/recently-deleted'),
        },
        left > 0 && {
          label: t`Mark all done`,
          icon: 'check-check',
          onPress: () =>
            void change(
              markAllDone(category, new Date()),
              t`${plural(left, { one: '# item', other: '# items' })} done`,
            ),
        },
      ]}
    />
  );
}
