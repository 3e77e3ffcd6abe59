import { fromRecordTypes } from '../record-types/all.ts';
import { parentIdOf } from '../record-types/creation.ts';
import type { Category } from '../journey.ts';
import type { JourneyRecord, RecordLists } from '../records.ts';
import { byId } from './tree.ts';

/** The ids of those parents of `records` that the checklist shows. */
function shownParents(
  records: readonly JourneyRecord[],
  categories: readonly Category[],
): string[] {
  if (records.length === 0) return [];
  const parents = new Set(records.map(parentIdOf));
  const lists = categories.flatMap(({ subCategories }) => subCategories);
  const levels: (readonly { id: string }[])[] = [
    categories,
    lists,
    ...lists.map(({ items }) => items),
  ];
  return levels.flatMap((level) => level.filter(({ id }) => parents.has(id))).map(({ id }) => id);
}

function viewListed({ id, fields }: JourneyRecord): { id: string } {
  const { deleted: _, planId: __, ...shown }: Readonly<Record<string, unknown>> = fields;
  return { id, ...shown };
}

/** The list of each type that has a `listedAs`. A record shows only while its parent does. */
export function viewLists(
  records: readonly JourneyRecord[],
  planId: string,
  categories: readonly Category[],
): RecordLists {
  const shown = new Set<string | null>([planId, ...shownParents(records, categories)]);
  return fromRecordTypes<RecordLists>((type, { listedAs }) => {
    if (!listedAs) return null;
    const listed = records.filter((each) => each.type === type && shown.has(parentIdOf(each)));
    for (const { id } of listed) shown.add(id);
    return [listedAs, listed.map(viewListed).sort(byId)];
  });
}
