import type { Category, SubCategory } from '@tidy/domain';

/** FlashList would fill the screen two rows at a time, and lay the page out after each pair. */
export const ROWS_AT_ONCE = { initialDrawBatchSize: 16 };

/** The list is flat, so each row knows whether it draws the top or the bottom of its card. */
export interface CardEnds {
  first: boolean;
  last: boolean;
}

export type ChecklistRow =
  | { type: 'heading' | 'add'; key: string; subCategory: SubCategory }
  | ({ type: 'item'; key: string } & CardEnds);

export function checklistRows(
  { subCategories, status }: Category,
  mayAdd: boolean,
): ChecklistRow[] {
  const fixed = status === 'locked' || !mayAdd;
  const rows: ChecklistRow[] = [];
  for (const subCategory of subCategories) {
    const { id, items, isCustom } = subCategory;
    if (subCategories.length > 1 || isCustom) rows.push({ type: 'heading', key: id, subCategory });
    items.forEach((item, index) => {
      const last = fixed && index === items.length - 1;
      rows.push({ type: 'item', key: item.id, first: index === 0, last });
    });
    if (!fixed) rows.push({ type: 'add', key: `add.${id}`, subCategory });
  }
  return rows;
}

function sameList<T>(a: readonly T[], b: readonly T[], same: (a: T, b: T) => boolean): boolean {
  return (
    a.length === b.length &&
    a.every((each, index) => {
      const other = b[index];
      return other !== undefined && same(each, other);
    })
  );
}

/** Whether two states of a category have the same rows, whatever changed inside their items. */
export function sameRows(a: Category, b: Category): boolean {
  return (
    (a.status === 'locked') === (b.status === 'locked') &&
    sameList(
      a.subCategories,
      b.subCategories,
      (one, other) =>
        one.id === other.id &&
        one.name === other.name &&
        sameList(one.items, other.items, (item, twin) => item === twin || item.id === twin.id),
    )
  );
}
