import type { PhotoPhase, Size } from '@tidy/domain';
import type { Rect } from '@/platform/combined-image-scene';

interface Shaped extends Size {
  readonly phase: PhotoPhase;
}

export interface Collage<Photo> extends Size {
  readonly cells: readonly { photo: Photo; frame: Rect }[];
}

type Cells<Photo> = Collage<Photo>['cells'];

const GAP = 12;
/** A photo can lose the rest of its area, at its edges, before anyone misses it. */
const KEPT_ENOUGH = 0.75;
const SHRINKINGS = [1, 0.9, 0.8, 0.7, 0.6, 0.5];

/** Larger is better, and cutting much off a photo costs more than showing it smaller. */
function merit(cells: Cells<Shaped>): number {
  return cells.reduce((sum, { photo, frame }) => {
    const stretch = (frame.width / frame.height) * (photo.height / photo.width);
    const kept = Math.min(stretch, 1 / stretch);
    const size = Math.log(frame.width * frame.height);
    // A sliver suits a panorama, but has no room for its label.
    const sliver = Math.min(frame.width, frame.height) < 150 ? 100 : 0;
    return sum + size + 2 * Math.log(Math.min(1, kept / KEPT_ENOUGH)) + kept / 10 - sliver;
  }, 0);
}

function best<Option>(options: Option[], cellsOf: (option: Option) => Cells<Shaped>): Option {
  return options.reduce((a, b) => (merit(cellsOf(b)) > merit(cellsOf(a)) ? b : a));
}

/** Side by side, and one above the other. */
function cuts(area: Rect, share: number): [Rect, Rect][] {
  const width = Math.round((area.width + GAP) * share) - GAP;
  const height = Math.round((area.height + GAP) * share) - GAP;
  return [
    [
      { ...area, width },
      { ...area, x: area.x + width + GAP, width: area.width - width - GAP },
    ],
    [
      { ...area, height },
      { ...area, y: area.y + height + GAP, height: area.height - height - GAP },
    ],
  ];
}

function fill<Photo extends Shaped>(photos: readonly Photo[], area: Rect): Cells<Photo> {
  if (photos.length <= 1) return photos.map((photo) => ({ photo, frame: area }));
  // Before and after get half each, however many photos they have.
  const turn = photos.findIndex(({ phase }) => phase !== photos[0]?.phase);
  const splits =
    turn > 0
      ? [{ at: turn, share: 0.5 }]
      : photos.slice(1).flatMap((_, index) => [
          { at: index + 1, share: 0.5 },
          { at: index + 1, share: (index + 1) / photos.length },
        ]);
  const options = splits.flatMap(({ at, share }) =>
    cuts(area, share).map(([first, second]) => [
      ...fill(photos.slice(0, at), first),
      ...fill(photos.slice(at), second),
    ]),
  );
  return best(options, (cells) => cells);
}

/** Tiles a rectangle no larger than `room` with the photos, those from before first. */
export function collage<Photo extends Shaped>(
  photos: readonly Photo[],
  room: Size,
): Collage<Photo> {
  const ordered = [
    ...photos.filter(({ phase }) => phase === 'before'),
    ...photos.filter(({ phase }) => phase === 'after'),
  ];
  const options = SHRINKINGS.flatMap((share) => [
    { width: room.width, height: Math.round(room.height * share) },
    { width: Math.round(room.width * share), height: room.height },
  ]).map((size) => ({ ...size, cells: fill(ordered, { x: 0, y: 0, ...size }) }));
  return best(options, ({ cells }) => cells);
}
