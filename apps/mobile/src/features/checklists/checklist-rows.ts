import type { Category, Item, SubCategory } from '@tidy/domain';

/** The list is flat, so each row knows whether it draws the top or the bottom of its card. */
export interface CardEnds {
  first: boolean;
  last: boolean;
}

export type ChecklistRow =
  | { type: 'heading'; key: string; subCategory: SubCategory }
  | ({ type: 'item'; key: string; item: Item } & CardEnds)
  | { type: 'add'; key: string; subCategory: SubCategory };

export function checklistRows({ subCategories, status }: Category): ChecklistRow[] {
  const locked = status === 'locked';
  const rows: ChecklistRow[] = [];
  for (const subCategory of subCategories) {
    const { id, items, isCustom } = subCategory;
    if (subCategories.length > 1 || isCustom) rows.push({ type: 'heading', key: id, subCategory });
    items.forEach((item, index) => {
      const last = locked && index === items.length - 1;
      rows.push({ type: 'item', key: item.id, item, first: index === 0, last });
    });
    if (!locked) rows.push({ type: 'add', key: `add.${id}`, subCategory });
  }
  return rows;
}
