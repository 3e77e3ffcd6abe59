import { type } from 'arktype';
import { KOMONO_TOPICS } from '../choices.ts';
import {
  categoryKind,
  day,
  id,
  instant,
  orderKey,
  pace,
  photoPhase,
  spacedIds,
  weekdays,
} from './values.ts';

/** The date that the user set, and one that another program proposed, until the next schedule. */
const dueDates = { dueDate: day.or('null'), plannedDate: day.or('null') } as const;

/** `templateKey` names the default checklist's entry, whose text follows the user's language. */
const inChecklist = { templateKey: 'string | null', order: orderKey, deleted: 'boolean' } as const;

/** Above a journey's limit, which items added on two devices at once can pass for a while. */
const MAX_SCHEDULED = 6000;

/** `startDate` is the one that the dates were made for, so that they can move with it. */
const schedule = type({
  '+': 'reject',
  startDate: day,
  categories: {
    '+': 'reject',
    clothing: day,
    books: day,
    papers: day,
    komono: day,
    sentimental: day,
  },
  days: type({ '+': 'reject', day, itemIds: spacedIds(MAX_SCHEDULED) })
    .array()
    .atMostLength(MAX_SCHEDULED),
}).narrow(
  ({ days }, context) =>
    days.reduce((sum, { itemIds }) => sum + itemIds.split(' ').length, 0) <= MAX_SCHEDULED ||
    context.reject({ message: `must hold at most ${MAX_SCHEDULED} items` }),
);

/** Both days are part of it. */
const pause = type({ '+': 'reject', from: day, until: day });

const komonoAnswers = type
  .Record(type.enumerated(...KOMONO_TOPICS), 'boolean')
  .partial()
  .onUndeclaredKey('reject');

/** The guest who added the record, and so may delete it. What the owner adds has none. */
const addedBy = { 'addedBy?': id } as const;

const image = {
  width: 'number.integer',
  height: 'number.integer',
  takenAt: instant,
  /** A ThumbHash in base64, to show while the picture loads. */
  placeholder: 'string',
} as const;

/** What the declarations in `record-types` build their fields from. */
export const schemaParts = {
  type,
  id,
  day,
  instant,
  categoryKind,
  photoPhase,
  pace,
  weekdays,
  pause,
  schedule,
  komonoAnswers,
  dueDates,
  inChecklist,
  addedBy,
  image,
};

export type SchemaParts = typeof schemaParts;
