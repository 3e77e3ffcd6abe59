import { MAX_PHOTOS_PER_PHASE, PHOTO_PHASES } from '../photos.ts';
import { recordWithFields } from './declaration.ts';

/** The server adds one when it has stored the file, so a record never lacks its picture. */
export const photo = recordWithFields(({ type, id, photoPhase, image, addedBy }) =>
  type({ itemId: id, phase: photoPhase, ...image, ...addedBy, deleted: 'boolean' }),
).andRules({
  settable: (fields) => fields.pick('deleted'),
  choice: { field: 'phase', known: PHOTO_PHASES },
  helper: { deletesOwn: true },
  creation: {
    parent: { type: 'item', field: 'itemId' },
    limit: { count: MAX_PHOTOS_PER_PHASE, per: ['itemId', 'phase'] },
    byDevice: null,
  },
});
