import type { PhotoPhase, Size } from '@tidy/domain';
import type { Rect } from '@/platform/images/combined-image-scene';

interface Shaped extends Size {
  readonly phase: PhotoPhase;
}

export interface Collage<Photo> extends Size {
  readonly cells: readonly { photo: Photo; frame: Rect }[];
}

/** Some photos fitted edge to edge. In an area of its own `aspect`, each shows whole. */
interface Arrangement<Photo> {
  /** Width divided by height. */
  readonly aspect: number;
  readonly fill: (area: Rect) => Collage<Photo>['cells'];
}

const GAP = 12;
/** To fill the room better, each photo may lose about a tenth of its area at its edges. */
const MOST_STRETCH = 1.1;
/** A panorama is cut to this, since a thinner strip has no room for its label. */
const LONGEST_ASPECT = 3;

function alone<Photo extends Shaped>(photo: Photo): Arrangement<Photo> {
  const aspect = Math.min(Math.max(photo.width / photo.height, 1 / LONGEST_ASPECT), LONGEST_ASPECT);
  return { aspect, fill: (frame) => [{ photo, frame }] };
}

function sideBySide<Photo>(
  left: Arrangement<Photo>,
  right: Arrangement<Photo>,
): Arrangement<Photo> {
  const aspect = left.aspect + right.aspect;
  function fill(area: Rect) {
    const width = Math.round(((area.width - GAP) * left.aspect) / aspect);
    const rest = { ...area, x: area.x + width + GAP, width: area.width - width - GAP };
    return [...left.fill({ ...area, width }), ...right.fill(rest)];
  }
  return { aspect, fill };
}

function stacked<Photo>(upper: Arrangement<Photo>, lower: Arrangement<Photo>): Arrangement<Photo> {
  const aspect = 1 / (1 / upper.aspect + 1 / lower.aspect);
  function fill(area: Rect) {
    const height = Math.round(((area.height - GAP) * aspect) / upper.aspect);
    const rest = { ...area, y: area.y + height + GAP, height: area.height - height - GAP };
    return [...upper.fill({ ...area, height }), ...lower.fill(rest)];
  }
  return { aspect, fill };
}

/** Every arrangement that keeps the photos in order, with before and after each in one piece. */
function arrangements<Photo extends Shaped>(photos: readonly Photo[]): Arrangement<Photo>[] {
  if (photos.length <= 1) return photos.map(alone);
  const turn = photos.findIndex(({ phase }) => phase !== photos[0]?.phase);
  const splits = turn > 0 ? [turn] : photos.slice(1).map((_, index) => index + 1);
  return splits.flatMap((at) =>
    arrangements(photos.slice(0, at)).flatMap((first) =>
      arrangements(photos.slice(at)).flatMap((second) => [
        sideBySide(first, second),
        stacked(first, second),
      ]),
    ),
  );
}

/** The shorter sides are multiplied, so that one large photo cannot make up for a sliver. */
const merit = ({ cells }: Collage<unknown>): number =>
  cells.reduce((product, { frame }) => product * Math.min(frame.width, frame.height), 1);

/** Tiles a rectangle no larger than `room` with the photos, those from before first. */
export function collage<Photo extends Shaped>(
  photos: readonly Photo[],
  room: Size,
): Collage<Photo> {
  const ordered = [
    ...photos.filter(({ phase }) => phase === 'before'),
    ...photos.filter(({ phase }) => phase === 'after'),
  ];
  return arrangements(ordered)
    .map(({ aspect, fill }) => {
      const width = Math.min(room.width, Math.round(room.height * aspect * MOST_STRETCH));
      const height = Math.min(room.height, Math.round((room.width / aspect) * MOST_STRETCH));
      return { width, height, cells: fill({ x: 0, y: 0, width, height }) };
    })
    .reduce((best, each) => (merit(each) > merit(best) ? each : best));
}
