import { type } from 'arktype';
import { NOTE_LINEAGE_LENGTH, textRules } from '../text.ts';
import { categoryKind, day, id, instant, orderKey, photoPhase, text } from './values.ts';

/** The date that the user set, and the one that a re-plan gave. With neither, it is derived. */
const dueDates = { dueDate: day.or('null'), plannedDate: day.or('null') } as const;

/** `templateKey` names the default checklist's entry, whose text follows the user's language. */
const listed = { templateKey: 'string | null', order: orderKey, deleted: 'boolean' } as const;

const plan = type({ startDate: day });

const category = type({
  kind: categoryKind,
  unlocked: 'boolean',
  completedAt: instant.or('null'),
  ...dueDates,
});

const subCategory = type({ categoryId: id, name: text(textRules.subCategoryName), ...listed });

const item = type({
  subCategoryId: id,
  title: text(textRules.itemTitle),
  notes: text(textRules.notes),
  /** The edits that `notes` was written on top of, so that a device can tell when it lost. */
  noteLineage: type(/^[\w-]{1,64}$/)
    .array()
    .atMostLength(NOTE_LINEAGE_LENGTH),
  done: 'boolean',
  doneAt: instant.or('null'),
  /** Done by "I don't have any". */
  noneOwned: 'boolean',
  reminderOn: 'boolean',
  ...dueDates,
  ...listed,
});

/** The server adds one when it has stored the file, so an entry never lacks its picture. */
const photo = type({
  itemId: id,
  phase: photoPhase,
  width: 'number.integer',
  height: 'number.integer',
  takenAt: instant,
  /** A ThumbHash in base64, to show while the picture loads. */
  placeholder: 'string',
  deleted: 'boolean',
});

/**
 * The fields of each type of record in a journey. Limits on text apply only to changes: an app
 * that held a newer server's records to its own limits could never sync again.
 */
export const recordFields = {
  plan,
  category,
  subCategory: subCategory.merge({ name: 'string' }),
  item: item.merge({ title: 'string', notes: 'string', noteLineage: 'string[]' }),
  photo,
};

/** What a change may set. `unlocked` only ever turns on, so no merge can undo it. */
export const settableFields = {
  plan: plan.partial().onUndeclaredKey('reject'),
  category: category.omit('kind').merge({ unlocked: 'true' }).partial().onUndeclaredKey('reject'),
  subCategory: subCategory.omit('templateKey').partial().onUndeclaredKey('reject'),
  item: item.omit('templateKey').partial().onUndeclaredKey('reject'),
  photo: photo.pick('deleted').partial().onUndeclaredKey('reject'),
};
