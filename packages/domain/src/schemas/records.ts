import { type } from 'arktype';
import { CHECK_UP_ANSWERS, DESTINATIONS, FORECAST_DAYS, KOMONO_TOPICS } from '../choices.ts';
import { NOTE_LINEAGE_LENGTH, textRules } from '../text.ts';
import {
  categoryKind,
  day,
  id,
  instant,
  orderKey,
  pace,
  photoPhase,
  spacedIds,
  text,
  weekdays,
} from './values.ts';

/** The date that the user set, and one that another program proposed, until the next schedule. */
const dueDates = { dueDate: day.or('null'), plannedDate: day.or('null') } as const;

/** `templateKey` names the default checklist's entry, whose text follows the user's language. */
const listed = { templateKey: 'string | null', order: orderKey, deleted: 'boolean' } as const;

/** Above a journey's limit, which items added on two devices at once can pass for a while. */
const MAX_SCHEDULED = 6000;

const count = type('0 <= number.integer <= 1000000');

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

// A field that came after the first release is optional, with its default in `addedFields`.
const plan = type({
  startDate: day,
  'pace?': pace,
  'finishDate?': day.or('null'),
  'weekdays?': weekdays.atLeastLength(1),
  /** The latest. One field, so that a merge never mixes two pauses. */
  'pause?': pause.or('null'),
  /** Those before it that the forecast still looks back on. */
  'earlierPauses?': pause.array().atMostLength(FORECAST_DAYS),
  'schedule?': schedule.or('null'),
  /** Null until the questions are answered or declined. */
  'komonoAnswers?': komonoAnswers.or('null'),
  'checkUpsOn?': 'boolean',
});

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
  /** Only apps up to 0.2.0 wrote it. Their stored records and waiting changes still hold it. */
  noteLineage: type(/^[\w-]+$/)
    .atMostLength(64)
    .array()
    .atMostLength(NOTE_LINEAGE_LENGTH),
  done: 'boolean',
  doneAt: instant.or('null'),
  /** Done by "I don't have any". */
  noneOwned: 'boolean',
  reminderOn: 'boolean',
  /** The user whose task it is. */
  'assigneeId?': id.or('null'),
  /** The server sets it with a tick. It holds only while it has the same stamp as `done`. */
  'doneBy?': id.or('null'),
  /** Where what was kept now lives. */
  'home?': text(textRules.home),
  ...dueDates,
  ...listed,
});

/** The guest who added the record, and so may delete it. What the owner adds has none. */
const added = { 'addedBy?': id } as const;

/** The server adds one when it has stored the file, so an entry never lacks its picture. */
const photo = type({
  itemId: id,
  phase: photoPhase,
  width: 'number.integer',
  height: 'number.integer',
  takenAt: instant,
  /** A ThumbHash in base64, to show while the picture loads. */
  placeholder: 'string',
  ...added,
  deleted: 'boolean',
});

/** One stretch of tidying. Totals are sums, so two devices never overwrite each other's count. */
const sitting = type({
  itemId: id,
  startedAt: instant,
  seconds: count,
  kept: count,
  letGo: count,
  ...added,
  deleted: 'boolean',
});

/** Things on their way out of the home. */
const bag = type({
  planId: id,
  label: text(textRules.bagLabel),
  destination: type.enumerated(...DESTINATIONS),
  /** For the "not sure" box, the day of its review. */
  leaveBy: day,
  goneAt: instant.or('null'),
  deleted: 'boolean',
});

/** The answer to "does it still look so?", some days after a category was completed. */
const checkUp = type({
  categoryId: id,
  dueDate: day,
  answer: type.enumerated(...CHECK_UP_ANSWERS),
  deleted: 'boolean',
});

/** A page of the farewell album. */
const farewell = type({
  planId: id,
  line: text(textRules.farewellLine),
  madeAt: instant,
  deleted: 'boolean',
});

const farewellPhoto = photo.omit('itemId', 'phase', 'addedBy').merge({ farewellId: id });

/**
 * The fields of each type of record in a journey. Limits on text apply only to changes: an app
 * that held a newer server's records to its own limits could never sync again.
 */
export const recordFields = {
  plan,
  category,
  subCategory: subCategory.merge({ name: 'string' }),
  item: item.merge({
    title: 'string',
    notes: 'string',
    noteLineage: 'string[]',
    'home?': 'string',
  }),
  photo,
  sitting,
  bag: bag.merge({ label: 'string' }),
  checkUp,
  farewell: farewell.merge({ line: 'string' }),
  farewellPhoto,
};

/** A device sets one together with the title, when it adds a piece of the default checklist. */
const templateKey = type(/^[a-z-]{1,30}(\.[a-z-]{1,30}){2}$/)
  .atMostLength(92)
  .describe('a key of the default checklist, such as komono.pets.grooming');

/** What a change may set. `unlocked` only ever turns on, so no merge can undo it. */
export const settableFields = {
  plan: plan.partial().onUndeclaredKey('reject'),
  category: category.omit('kind').merge({ unlocked: 'true' }).partial().onUndeclaredKey('reject'),
  subCategory: subCategory.omit('templateKey').partial().onUndeclaredKey('reject'),
  item: item.merge({ templateKey }).partial().onUndeclaredKey('reject'),
  photo: photo.pick('deleted').partial().onUndeclaredKey('reject'),
  sitting: sitting.partial().onUndeclaredKey('reject'),
  bag: bag.partial().onUndeclaredKey('reject'),
  checkUp: checkUp.partial().onUndeclaredKey('reject'),
  farewell: farewell.partial().onUndeclaredKey('reject'),
  farewellPhoto: farewellPhoto.pick('deleted').partial().onUndeclaredKey('reject'),
};
