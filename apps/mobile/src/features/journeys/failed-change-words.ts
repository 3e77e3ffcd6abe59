import { plural, t } from '@lingui/core/macro';
import { findFarewell, findItem, subCategoriesOf, type Journey } from '@tidy/domain';
import type { FailedChange } from '@tidy/sync/device';
import { itemTitle, subCategoryName } from './checklist-text';
import { notAllowedMessage } from './use-change';

/** The name of the thing whose change failed. Undefined when the journey no longer has it. */
export function subjectOf(
  { type, recordId, parentId }: FailedChange,
  journey: Journey,
): string | undefined {
  if (type === 'bag') return journey.bags.find(({ id }) => id === recordId)?.label;
  if (type === 'farewell') return findFarewell(journey, recordId)?.line;
  if (type === 'subCategory') {
    const list = subCategoriesOf(journey).find(({ id }) => id === recordId);
    return list && subCategoryName(list);
  }
  const placed = findItem(journey, type === 'item' ? recordId : (parentId ?? ''));
  return placed && itemTitle(placed.item);
}

function explainOverwritten({ field }: FailedChange, name: string | undefined): string {
  if (!name || field === 'line') return t`Another device changed a text of yours`;
  if (field === 'notes') return t`Another device changed the note on ${name}`;
  return field === 'home'
    ? t`Another device changed “Where it lives” on ${name}`
    : t`Another device chose the name “${name}”`;
}

/** `others` counts the further changes that failed for the same reason. */
export function explainFailedChange(
  failedChange: FailedChange,
  others: number,
  journey: Journey,
): string {
  const { reason, message } = failedChange;
  const first = subjectOf(failedChange, journey);
  const name =
    first && others > 0
      ? t`${plural(others, { one: `${first} and # more`, other: `${first} and # more` })}`
      : first;
  switch (reason) {
    case 'overwritten':
      return explainOverwritten(failedChange, name);
    case 'deleted':
      return t`Something that you wrote in has been deleted`;
    case 'changed':
      return name
        ? t`Not deleted: another device had changed ${name}`
        : t`Not deleted: another device had changed it`;
    case 'journey_full':
      return t`Not saved: your checklists are full`;
    case 'no_room':
      return name
        ? t`A deleted photo of ${name} could not come back: another has taken its place`
        : t`A deleted photo could not come back: another has taken its place`;
    case 'forbidden':
      return name
        ? t`Not saved: your role in this journey doesn’t allow your change to ${name}`
        : notAllowedMessage();
    case 'not_found':
    case 'erased':
      return t`Not saved: what you changed is no longer available`;
    default:
      return message ? t`Not saved: ${message}` : t`A change could not be saved`;
  }
}
