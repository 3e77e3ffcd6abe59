import { findCategory, findItem, type CategoryKind } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { ItemSheets, type ItemSheet } from '@/features/items';
import { CategorySheets, type CategorySheet } from './category-sheets';
import { SubCategorySheets, type SubCategorySheet } from './sub-category-sheets';

/** Held by id, so that a sheet follows changes from another device, and closes on a deletion. */
export type OpenSheet =
  | { of: 'category'; sheet: CategorySheet }
  | { of: 'subCategory'; id: string; sheet: SubCategorySheet }
  | { of: 'item'; id: string; sheet: ItemSheet };

interface ChecklistSheetsProps {
  kind: CategoryKind;
  open: OpenSheet;
  onOpen: (open: OpenSheet | undefined) => void;
}

export function ChecklistSheets(props: ChecklistSheetsProps): ReactElement | undefined {
  const { kind, open, onOpen } = props;
  const journey = useJourney();
  const category = findCategory(journey, kind);
  if (!category) return undefined;
  switch (open.of) {
    case 'category':
      return (
        <CategorySheets
          journey={journey}
          category={category}
          sheet={open.sheet}
          onSheet={(sheet) => onOpen(sheet && { ...open, sheet })}
        />
      );
    case 'subCategory': {
      const subCategory = category.subCategories.find(({ id }) => id === open.id);
      return (
        subCategory && (
          <SubCategorySheets
            journey={journey}
            category={category}
            subCategory={subCategory}
            sheet={open.sheet}
            onSheet={(sheet) => onOpen(sheet && { ...open, sheet })}
          />
        )
      );
    }
    case 'item': {
      const placed = findItem(journey, open.id);
      return (
        placed && (
          <ItemSheets
            inList
            placed={placed}
            sheet={open.sheet}
            onSheet={(sheet) => onOpen(sheet && { ...open, sheet })}
          />
        )
      );
    }
  }
}
