import { t } from '@lingui/core/macro';
import {
  activeCategory,
  addItem,
  addSubCategory,
  findItem,
  isPrivateType,
  textProblem,
  textRules,
  writeNotes,
} from '@tidy/domain';
import type { Edit, Journey } from '@tidy/domain';
import type { Setback } from '@tidy/sync/device';
import { categoryName } from './categories';
import { itemTitle } from './checklist-text';
import { notAllowedMessage } from './use-change';

export interface Remedy {
  label: string;
  toEdits: (newId: string) => Edit[];
}

export function explainSetback({ reason, recordId, message }: Setback, journey: Journey): string {
  const placed = findItem(journey, recordId);
  switch (reason) {
    case 'note_overwritten': {
      const title = placed && itemTitle(placed.item);
      return title
        ? t`Another device changed the note on ${title}`
        : t`Another device changed a note of yours`;
    }
    case 'journey_full':
      return t`Not saved: your checklists are full`;
    case 'no_room':
      return t`A deleted photo could not come back: another has taken its place`;
    case 'forbidden':
      return notAllowedMessage();
    case 'not_found':
    case 'erased':
      return t`Not saved: what you changed is no longer available`;
    default:
      return message ? t`Not saved: ${message}` : t`A change could not be saved`;
  }
}

/** The ways to get the user's text back into their checklists. Each one keeps all of it. */
export function remediesFor({ text, type, recordId, reason }: Setback, journey: Journey): Remedy[] {
  if (text === null || textProblem(textRules.notes, text)) return [];
  // Private words are shown to be copied, and never moved into the checklist.
  if (isPrivateType(type)) return [];

  const item = findItem(journey, recordId)?.item;
  if (item) {
    const both = `${item.notes}\n\n${text}`.trim();
    const overwritten = reason === 'note_overwritten';
    const remedies: Remedy[] = [];
    if (!textProblem(textRules.notes, both)) {
      const label = overwritten ? t`Keep both` : t`Add to its notes`;
      remedies.push({ label, toEdits: () => writeNotes(item, both) });
    }
    if (overwritten) remedies.push({ label: t`Use mine`, toEdits: () => writeNotes(item, text) });
    return remedies;
  }

  const category = activeCategory(journey) ?? journey.categories[0];
  const subCategory = category?.subCategories[0];
  if (!category || !subCategory) return [];
  const name = categoryName(category.kind);
  const label = t`Add to ${name}`;
  if (type === 'subCategory')
    return [{ label, toEdits: (id) => addSubCategory(category, id, text) }];

  const fitsTitle = !text.includes('\n') && !textProblem(textRules.itemTitle, text);
  const toEdits = (id: string) =>
    fitsTitle
      ? addItem(subCategory, id, text)
      : [...addItem(subCategory, id, t`Recovered note`), ...writeNotes({ id }, text)];
  return [{ label, toEdits }];
}
