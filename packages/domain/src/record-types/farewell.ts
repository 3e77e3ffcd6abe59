import { textRules } from '../text.ts';
import { recordWithFields } from './declaration.ts';

export const MAX_FAREWELLS = 1000;

/** A page of the farewell album. */
export const farewell = recordWithFields(({ type, id, instant }) =>
  type({ planId: id, line: 'string', madeAt: instant, deleted: 'boolean' }),
).andRules({
  texts: { line: textRules.farewellLine },
  isPrivate: true,
  creation: {
    parent: { type: 'plan', field: 'planId' },
    limit: { count: MAX_FAREWELLS },
    byDevice: {
      required: ['madeAt'],
      blank: (createdAt) => ({
        planId: '',
        line: '',
        madeAt: new Date(createdAt).toISOString(),
        deleted: false,
      }),
    },
  },
});

export const farewellPhoto = recordWithFields(({ type, id, image }) =>
  type({ farewellId: id, ...image, deleted: 'boolean' }),
).andRules({
  settable: (fields) => fields.pick('deleted'),
  isPrivate: true,
  creation: {
    parent: { type: 'farewell', field: 'farewellId' },
    limit: { count: 1, per: ['farewellId'] },
    byDevice: null,
  },
});
