import { CHECK_UP_ANSWERS } from '../choices.ts';
import { EARLIEST_DAY } from '../days.ts';
import { recordWithFields } from './declaration.ts';

/** The answer to "does it still look so?", some days after a category was completed. */
export const checkUp = recordWithFields(({ type, id, day }) =>
  type({
    categoryId: id,
    dueDate: day,
    answer: type.enumerated(...CHECK_UP_ANSWERS),
    deleted: 'boolean',
  }),
).andRules({
  choice: { field: 'answer', known: CHECK_UP_ANSWERS, fallback: 'skipped' },
  listedAs: 'checkUps',
  creation: {
    parent: { type: 'category', field: 'categoryId' },
    limit: { count: 500 },
    byDevice: {
      required: ['dueDate', 'answer'],
      blank: () => ({
        categoryId: '',
        dueDate: EARLIEST_DAY,
        answer: 'skipped',
        deleted: false,
      }),
    },
  },
});
