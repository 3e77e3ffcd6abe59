import { recordWithFields } from './declaration.ts';

const COUNT = '0 <= number.integer <= 1000000';

/** One stretch of tidying. Totals are sums, so two devices never overwrite each other's count. */
export const sitting = recordWithFields(({ type, id, instant, addedBy }) =>
  type({
    itemId: id,
    startedAt: instant,
    seconds: COUNT,
    kept: COUNT,
    letGo: COUNT,
    ...addedBy,
    deleted: 'boolean',
  }),
).andRules({
  listedAs: 'sittings',
  helper: {
    sets: ['startedAt', 'seconds', 'kept', 'letGo'],
    adds: ['itemId', 'addedBy'],
    deletesOwn: true,
  },
  creation: {
    parent: { type: 'item', field: 'itemId' },
    limit: { count: 10_000 },
    byDevice: {
      required: ['startedAt'],
      blank: (createdAt) => ({
        itemId: '',
        startedAt: new Date(createdAt).toISOString(),
        seconds: 0,
        kept: 0,
        letGo: 0,
        deleted: false,
      }),
    },
  },
});
