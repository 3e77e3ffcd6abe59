import * as fc from 'fast-check';
import { photoMarks } from '@/platform/images/combined-image-scene';
import { moveCover, newCover, resizeCover } from './covers';
import { layOutImage } from './image-layout';

const plain = {
  shape: 'square',
  category: { kind: 'books', name: 'Books' },
  title: 'Novels',
  text: '',
  phaseNames: { before: 'Before', after: 'After' },
  signature: 'Home Tidying Organizer',
};
const photo = (id, phase, width, height) => ({ id, phase, width, height, covers: [] });

const drag = fc.tuple(
  fc.constantFrom(moveCover, resizeCover),
  ...[0, 1].map(() => fc.double({ min: -2, max: 2, noNaN: true })),
);
const cover = fc
  .tuple(fc.nat(9), fc.array(drag, { maxLength: 4 }))
  .map(([nth, drags]) => drags.reduce((box, [adjust, x, y]) => adjust(box, x, y), newCover(nth)));
const side = fc.integer({ min: 1, max: 2048 });
const words = (maxLength) =>
  fc.oneof(
    fc.string({ unit: 'grapheme', maxLength, size: 'max' }),
    fc.string({ unit: fc.constantFrom('W', 'a', 'i', ' ', '\n'), maxLength, size: 'max' }),
  );
const compositions = fc
  .record({
    shape: fc.constantFrom('square', 'story'),
    title: words(80),
    text: words(500),
    photos: fc
      .array(
        fc.record({
          phase: fc.constantFrom('before', 'after'),
          width: side,
          height: side,
          covers: fc.array(cover, { maxLength: 2 }),
        }),
        { minLength: 1, maxLength: 4 },
      )
      .map((photos) => photos.map((each, nth) => ({ ...each, id: `photo${nth}` }))),
  })
  .map((parts) => ({ ...plain, ...parts }));

const always = (holds) =>
  fc.assert(
    fc.property(compositions, (composition) => holds(layOutImage(composition), composition)),
    { seed: 1, numRuns: 100 },
  );

const SLACK = 1e-6;
const inside = (a, b) =>
  a.x >= b.x - SLACK &&
  a.y >= b.y - SLACK &&
  a.x + a.width <= b.x + b.width + SLACK &&
  a.y + a.height <= b.y + b.height + SLACK;
const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
const textsOf = ({ marks }, font) =>
  marks.filter((mark) => mark.font === font).map(({ text }) => text);

test('everything lies within the image, and only labels lie on something else', async () => {
  await always((scene) => {
    const whole = { x: 0, y: 0, width: scene.width, height: scene.height };
    expect(scene.marks.filter(({ frame }) => !inside(frame, whole))).toEqual([]);
    const pills = new Set(
      scene.marks.filter(({ kind }) => kind === 'box').map(({ frame }) => frame),
    );
    const frames = scene.marks.map(({ frame }) => frame).filter((frame) => !pills.has(frame));
    expect(frames.filter((a) => frames.some((b) => a !== b && overlap(a, b)))).toEqual([]);
  });
});

test('each photo fills its frame unstretched, under its own label, with before ahead of after', async () => {
  await always((scene, { photos }) => {
    const shown = photoMarks(scene).map(({ photoId, frame, picture }) => {
      const { width, height, phase } = photos.find(({ id }) => id === photoId);
      expect(inside(frame, picture)).toBe(true);
      expect(picture.width / width).toBeCloseTo(picture.height / height);
      const labels = scene.marks.filter((mark) => mark.text && inside(mark.frame, frame));
      expect(labels.map(({ text }) => text)).toEqual([plain.phaseNames[phase]]);
      return phase;
    });
    expect(shown).toEqual(photos.map(({ phase }) => phase).sort((a, b) => b.localeCompare(a)));
  });
});

test('a cover hides the same part of its photo in every layout', async () => {
  await always((scene, { photos }) => {
    for (const { photoId, picture, covers } of photoMarks(scene)) {
      for (const [nth, box] of photos.find(({ id }) => id === photoId).covers.entries()) {
        const secret = {
          x: picture.x + box.x * picture.width,
          y: picture.y + box.y * picture.height,
          width: box.width * picture.width,
          height: box.height * picture.height,
        };
        expect(inside(secret, picture)).toBe(true);
        expect(inside(secret, covers[nth])).toBe(true);
        expect(covers[nth].width - secret.width).toBeLessThanOrEqual(2);
        expect(covers[nth].height - secret.height).toBeLessThanOrEqual(2);
      }
    }
  });
});

test.each([
  ['square', 1536, 2048, 'y'],
  ['story', 2048, 1536, 'x'],
])(
  'in a %s, a pair of %i × %i is the same size and shares its %s',
  (shape, width, height, axis) => {
    const photos = [photo('b', 'after', width, height), photo('a', 'before', width, height)];
    const [before, after] = photoMarks(layOutImage({ ...plain, shape, photos }));
    expect([before.photoId, after.photoId]).toEqual(['a', 'b']);
    expect(after.frame[axis]).toBe(before.frame[axis]);
    expect(Math.abs(after.frame.width - before.frame.width)).toBeLessThanOrEqual(1);
    expect(Math.abs(after.frame.height - before.frame.height)).toBeLessThanOrEqual(1);
  },
);

test.each(['square', 'story'])(
  'a %s holds 500 characters of prose, and marks what it cuts',
  (shape) => {
    const photos = [photo('a', 'before', 4, 3)];
    const prose = 'One Saturday, three boxes out, and I can see the wall again. '
      .repeat(9)
      .slice(0, 500);
    expect(textsOf(layOutImage({ ...plain, shape, photos, text: prose }), 'quote').join(' ')).toBe(
      prose,
    );
    const cut = textsOf(layOutImage({ ...plain, shape, photos, text: '👨‍👩‍👧'.repeat(500) }), 'quote');
    expect(cut.join('')).toMatch(/^(👨‍👩‍👧)+…$/u);
  },
);

test('photos of unlike shapes each keep at least 85% of their picture', async () => {
  const size = fc.constantFrom([4, 3], [3, 4], [16, 9], [9, 16], [1, 1], [9, 20]);
  const sizes = fc.array(fc.tuple(fc.constantFrom('before', 'after'), size), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.property(compositions, sizes, (composition, chosen) => {
      const photos = chosen.map(([phase, sides], nth) => photo(`photo${nth}`, phase, ...sides));
      for (const { frame, picture } of photoMarks(layOutImage({ ...composition, photos }))) {
        expect((frame.width * frame.height) / (picture.width * picture.height)).toBeGreaterThan(
          0.85,
        );
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
