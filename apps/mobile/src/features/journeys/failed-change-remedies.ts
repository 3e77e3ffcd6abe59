import { t } from '@lingui/core/macro';
import {
  activeCategory,
  addItem,
  addSubCategory,
  findItem,
  textProblem,
  textRules,
  writeNotes,
  writeText,
} from '@tidy/domain';
import type { Edit, Item, Journey } from '@tidy/domain';
import type { FailedChange } from '@tidy/sync/device';
import { categoryName } from './categories';
import { subjectOf } from './failed-change-words';

export interface Remedy {
  label: string;
  toEdits: (newId: string) => Edit[];
}

function addingToNotes(item: Item, text: string, label: string): Remedy[] {
  const both = `${item.notes}\n\n${text}`.trim();
  return textProblem(textRules.notes, both)
    ? []
    : [{ label, toEdits: () => writeNotes(item, both) }];
}

/** The ways to get the user's text back into their checklists. Each one keeps all of it. */
export function remediesFor(failedChange: FailedChange, journey: Journey): Remedy[] {
  const { text, type, recordId, field, reason } = failedChange;
  if (text === null || textProblem(textRules.notes, text)) return [];

  const item = findItem(journey, recordId)?.item;
  if (reason === 'overwritten' && field && subjectOf(failedChange, journey) !== undefined) {
    return [
      ...(item && field === 'notes' ? addingToNotes(item, text, t`Keep both`) : []),
      { label: t`Use mine`, toEdits: () => writeText({ type, recordId, field }, text) },
    ];
  }
  if (item) return addingToNotes(item, text, t`Add to its notes`);
  // Other words, such as a farewell's private ones, are shown to be copied and never become items.
  if (type !== 'item' && type !== 'subCategory') return [];

  const category = activeCategory(journey) ?? journey.categories[0];
  const subCategory = category?.subCategories[0];
  if (!category || !subCategory) return [];
  const name = categoryName(category.kind);
  const label = t`Add to ${name}`;
  if (type === 'subCategory')
    return [{ label, toEdits: (id) => addSubCategory(category, id, text) }];

  const fitsTitle =
    (field ?? 'title') === 'title' &&
    !text.includes('\n') &&
    !textProblem(textRules.itemTitle, text);
  const toEdits = (id: string) =>
    fitsTitle
      ? addItem(subCategory, id, text)
      : [...addItem(subCategory, id, t`Recovered note`), ...writeNotes({ id }, text)];
  return [{ label, toEdits }];
}
