import { DESTINATIONS } from '../choices.ts';
import { EARLIEST_DAY } from '../days.ts';
import { textRules } from '../text.ts';
import { recordWithFields } from './declaration.ts';

export const MAX_BAGS = 2000;

/** Things on their way out of the home. */
export const bag = recordWithFields(({ type, id, day, instant }) =>
  type({
    planId: id,
    label: 'string',
    destination: type.enumerated(...DESTINATIONS),
    /** For the "not sure" box, the day of its review. */
    leaveBy: day,
    goneAt: instant.or('null'),
    deleted: 'boolean',
  }),
).andRules({
  texts: { label: textRules.bagLabel },
  choice: { field: 'destination', known: DESTINATIONS, fallback: 'notSure' },
  listedAs: 'bags',
  helper: { sets: ['label', 'destination', 'leaveBy', 'goneAt'], adds: ['planId'] },
  creation: {
    parent: { type: 'plan', field: 'planId' },
    limit: { count: MAX_BAGS },
    byDevice: {
      required: ['destination', 'leaveBy'],
      blank: () => ({
        planId: '',
        label: '',
        destination: 'donate',
        leaveBy: EARLIEST_DAY,
        goneAt: null,
        deleted: false,
      }),
    },
  },
});
