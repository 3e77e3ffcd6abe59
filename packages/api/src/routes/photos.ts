import { type } from 'arktype';
import { id, instant, photoPhase } from '@tidy/domain/schemas';
import { idParams, type RouteTable } from './route.ts';

/** The URLs expire, so cache a picture by its id. */
const shownPhoto = type({
  url: 'string',
  thumbnailUrl: 'string',
  width: 'number.integer',
  height: 'number.integer',
});

/** `placeholder` is a ThumbHash in base64. */
export const listedPhoto = shownPhoto.merge({ id: 'string', placeholder: 'string' });

const itemUpload = type({
  '+': 'reject',
  id,
  purpose: "'item'",
  itemId: id,
  phase: photoPhase,
  'takenAt?': instant,
  'journeyId?': id,
});

const farewellUpload = type({
  '+': 'reject',
  id,
  purpose: "'farewell'",
  farewellId: id,
  'takenAt?': instant,
  'journeyId?': id,
});

const postUpload = type({
  '+': 'reject',
  id,
  purpose: "'post'",
  'phase?': photoPhase.or('null'),
  /** The item photo that this was drawn from, which need not have been uploaded. */
  'copyOf?': id,
});

const contentUpload = type({ '+': 'reject', id, purpose: "'content'" });
const avatarUpload = type({ '+': 'reject', id, purpose: "'avatar'" });

export const photoRoutes = {
  'POST /api/uploads': {
    summary: "Get a URL to PUT a photo's bytes to. Safe to repeat, also after the upload",
    access: 'member',
    body: type.or(itemUpload, farewellUpload, postUpload, avatarUpload, contentUpload),
    reply: type({ url: 'string' }),
  },
  'GET /api/photos/:id': {
    summary: "Get a photo's size, and URLs that show it for 10 to 20 minutes",
    access: 'member',
    params: idParams,
    reply: shownPhoto,
  },
  'PUT /api/media': {
    summary: 'Store a JPEG, PNG or WebP image. Repeating it changes nothing',
    access: 'signed',
    image: 'in',
  },
  'GET /api/media': { summary: 'Get a photo or its thumbnail', access: 'signed', image: 'out' },
} satisfies RouteTable;
