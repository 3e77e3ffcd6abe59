import { plural, t } from '@lingui/core/macro';
import { isRenamed, parentIdOf, type Deletion, type JourneyRecord } from '@tidy/domain';
import { bagName } from '@/features/bags';
import { categoryName, itemTitle, subCategoryName } from '@/features/journeys';
import type { Records } from './use-deletions';

function nameOf(record: JourneyRecord | undefined): string {
  if (record?.type === 'item') return itemTitle({ ...record.fields, renamed: isRenamed(record) });
  if (record?.type === 'subCategory')
    return subCategoryName({ ...record.fields, renamed: isRenamed(record) });
  return record?.type === 'category' ? categoryName(record.fields.kind) : '';
}

/** What the thing is called, and what it was or where it stood. */
export function deletionWords(
  { record, items }: Deletion,
  records: Records,
): { name: string; place: string } {
  const parentOf = (child?: JourneyRecord) => child && records.get(parentIdOf(child) ?? '');
  const parent = parentOf(record);
  switch (record.type) {
    case 'item':
      return { name: nameOf(record), place: nameOf(parentOf(parent)) };
    case 'subCategory': {
      const category = nameOf(parent);
      const count = items.length;
      const place = plural(count, {
        0: `Sub-category of ${category}`,
        one: `Sub-category of ${category}, with # item`,
        other: `Sub-category of ${category}, with # items`,
      });
      return { name: nameOf(record), place };
    }
    case 'photo':
      return {
        name: record.fields.phase === 'before' ? t`Before photo` : t`After photo`,
        place: nameOf(parent),
      };
    case 'bag':
      return { name: bagName(record.fields), place: t`Out the door` };
    case 'farewell':
      return { name: record.fields.line || t`A farewell`, place: t`Farewell album` };
  }
}
