import { CATEGORY_KINDS, type CategoryKind } from '../categories.ts';
import { blankRecord } from '../record-types/creation.ts';
import type { Day } from '../days.ts';
import { withOrderKeys } from '../order.ts';
import type { JourneyRecord } from '../records.ts';
import { defaultChecklist } from './checklist.ts';
import type { SubCategoryTemplate } from './template.ts';

function filled<R extends JourneyRecord>(blank: R, fields: Partial<R['fields']>): R {
  return { ...blank, fields: { ...blank.fields, ...fields } };
}

function subCategoryRecords(
  { key, name, items, order }: SubCategoryTemplate & { order: string },
  categoryId: string,
  newId: () => string,
): JourneyRecord[] {
  const subCategoryId = newId();
  const blank = blankRecord('subCategory', subCategoryId, 0);
  return [
    filled(blank, { categoryId, name, order, templateKey: key }),
    ...withOrderKeys(items).map((item) =>
      filled(blankRecord('item', newId(), 0), {
        subCategoryId,
        title: item.title,
        order: item.order,
        templateKey: item.key,
      }),
    ),
  ];
}

function categoryRecords(kind: CategoryKind, newId: () => string): JourneyRecord[] {
  const id = newId();
  const unlocked = kind === CATEGORY_KINDS[0];
  const fields = { kind, unlocked, completedAt: null, dueDate: null, plannedDate: null };
  return [
    { type: 'category', id, fields, stamps: {} },
    ...withOrderKeys(defaultChecklist[kind]).flatMap((template) =>
      subCategoryRecords(template, id, newId),
    ),
  ];
}

/** The records of a new journey, parents first. Its plan has the journey's own id. */
export function startingRecords(
  journeyId: string,
  startDate: Day,
  newId: () => string,
): JourneyRecord[] {
  return [
    { type: 'plan', id: journeyId, fields: { startDate }, stamps: {} },
    ...CATEGORY_KINDS.flatMap((kind) => categoryRecords(kind, newId)),
  ];
}
