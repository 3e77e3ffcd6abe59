import { type } from 'arktype';
import { listViews, recordFields } from './records.ts';
import { categoryKind } from './values.ts';

export const photoView = recordFields.photo.omit('deleted').merge({ id: 'string' });

export const farewellView = type({
  id: 'string',
  line: 'string',
  madeAt: 'string',
  /** Null until the device that made the entry has uploaded it. */
  photo: recordFields.farewellPhoto.omit('deleted').merge({ id: 'string' }).or('null'),
});

export const itemView = type({
  id: 'string',
  subCategoryId: 'string',
  title: 'string',
  templateKey: 'string | null',
  isCustom: 'boolean',
  /** The stored title was written by a person, so no translation replaces it. */
  renamed: 'boolean',
  notes: 'string',
  home: 'string',
  done: 'boolean',
  doneAt: 'string | null',
  /** Null until the server has the tick. Like `assigneeId`, it may name someone who has left. */
  doneBy: 'string | null',
  assigneeId: 'string | null',
  noneOwned: 'boolean',
  dueDate: 'string',
  dueDateEdited: 'boolean',
  reminderOn: 'boolean',
  order: 'string',
  updatedAt: 'string | null',
  /** Oldest first. */
  photos: photoView.array(),
});

export const subCategoryView = type({
  id: 'string',
  categoryId: 'string',
  name: 'string',
  templateKey: 'string | null',
  isCustom: 'boolean',
  renamed: 'boolean',
  order: 'string',
  items: itemView.array(),
});

export const categoryView = type({
  id: 'string',
  kind: categoryKind,
  order: 'number.integer',
  status: "'locked' | 'active' | 'completed'",
  percent: 'number.integer',
  doneCount: 'number.integer',
  itemCount: 'number.integer',
  dueDate: 'string',
  dueDateEdited: 'boolean',
  /** When it was last completed. It stays while the category is open again. */
  completedAt: 'string | null',
  subCategories: subCategoryView.array(),
});

/** A journey as people see it, with every derived value filled in. */
export const journeyView = recordFields.plan.required().merge({
  id: 'string',
  completedCount: 'number.integer',
  overallPercent: 'number.integer',
  categories: categoryView.array(),
  // Each of these is in the order of its ids.
  ...listViews,
  /** Newest first, and the owner's alone. */
  farewells: farewellView.array(),
});
