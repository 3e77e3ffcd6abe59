import { CATEGORY_KINDS } from '../categories.ts';
import { orderByTime } from '../order.ts';
import { NOTE_LINEAGE_LENGTH, textRules } from '../text.ts';
import { recordWithFields } from './declaration.ts';

export const MAX_ITEMS = 5000;
export const MAX_SUB_CATEGORIES = 500;

export const category = recordWithFields(({ type, categoryKind, instant, dueDates }) =>
  type({ kind: categoryKind, unlocked: 'boolean', completedAt: instant.or('null'), ...dueDates }),
).andRules({
  // `unlocked` only ever turns on, so no merge can undo it.
  settable: (fields) => fields.omit('kind').merge({ unlocked: 'true' }),
  choice: { field: 'kind', known: CATEGORY_KINDS },
});

export const subCategory = recordWithFields(({ type, id, inChecklist }) =>
  type({ categoryId: id, name: 'string', ...inChecklist }),
).andRules({
  settable: (fields) => fields.omit('templateKey'),
  texts: { name: textRules.subCategoryName },
  creation: {
    parent: { type: 'category', field: 'categoryId' },
    limit: { count: MAX_SUB_CATEGORIES },
    byDevice: {
      required: ['name'],
      blank: (createdAt) => ({
        categoryId: '',
        name: '',
        templateKey: null,
        order: orderByTime(createdAt),
        deleted: false,
      }),
    },
  },
});

export const item = recordWithFields(({ type, id, instant, dueDates, inChecklist }) =>
  type({
    subCategoryId: id,
    title: 'string',
    notes: 'string',
    /** Only apps up to 0.2.0 wrote it. Their stored records and waiting changes still hold it. */
    noteLineage: 'string[]',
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
    'home?': 'string',
    ...dueDates,
    ...inChecklist,
  }),
).andRules({
  settable: (fields, { type }) =>
    fields.merge({
      /** A device sets one together with the title, when it adds a piece of the default checklist. */
      templateKey: type(/^[a-z-]{1,30}(\.[a-z-]{1,30}){2}$/)
        .atMostLength(92)
        .describe('a key of the default checklist, such as komono.pets.grooming'),
      noteLineage: type(/^[\w-]+$/)
        .atMostLength(64)
        .array()
        .atMostLength(NOTE_LINEAGE_LENGTH),
    }),
  texts: { title: textRules.itemTitle, notes: textRules.notes, home: textRules.home },
  defaults: { assigneeId: null, doneBy: null, home: '' },
  helper: { sets: ['done', 'doneAt', 'doneBy', 'noneOwned', 'notes', 'noteLineage', 'home'] },
  creation: {
    parent: { type: 'subCategory', field: 'subCategoryId' },
    limit: { count: MAX_ITEMS },
    byDevice: {
      required: ['title'],
      blank: (createdAt) => ({
        subCategoryId: '',
        title: '',
        notes: '',
        noteLineage: [],
        done: false,
        doneAt: null,
        noneOwned: false,
        reminderOn: true,
        dueDate: null,
        plannedDate: null,
        templateKey: null,
        order: orderByTime(createdAt),
        deleted: false,
      }),
    },
  },
});
