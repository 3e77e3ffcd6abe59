import type { CategoryKind, PhotoPhase } from '@tidy/domain';
import sharp from 'sharp';
import {
  at,
  box,
  deep,
  HEIGHT,
  line,
  pale,
  plant,
  room,
  shape,
  WIDTH,
  WOOD,
} from '../../apps/server/scripts/starter-pictures/shapes.ts';

const COLORS = [
  deep.clothing,
  pale.books,
  pale.papers,
  deep.komono,
  pale.sentimental,
  deep.books,
  pale.clothing,
];
const LEFT = 270;
const SPAN = 660;

/** Draws the thing of this number, resting on or hanging from the origin. */
type Thing = (color: string, number: number) => string[];

const book: Thing = (color, number) => {
  const height = 150 + ((number * 37) % 60);
  return [box(-22, -height, 44, height, color), box(-22, 24 - height, 44, 8, deep.paper, 0)];
};

const shirt: Thing = (color) => [
  line('M0 0V26L-46 50H46L0 26', deep.soft),
  shape('M-20 44Q0 64 20 44L54 58L72 108L48 116L44 100V250H-44V100L-48 116L-72 108L-54 58Z', color),
];

const binder: Thing = (color) => [
  box(-32, -200, 64, 200, color),
  box(-20, -180, 40, 84, deep.card),
  line('M-10-158H10M-10-138H10', deep.edge, 4),
];

const scenes = {
  wardrobe: {
    wall: pale.clothing,
    thing: shirt,
    levels: [70, 400],
    kept: 4,
    gap: 150,
    stands: false,
  },
  bookshelf: { wall: pale.books, thing: book, levels: [330, 650], kept: 8, gap: 50, stands: true },
  binders: { wall: pale.papers, thing: binder, levels: [330, 650], kept: 4, gap: 72, stands: true },
};

export type Scene = keyof typeof scenes;

/** Scatters things the same way every time. Between -1 and 1. */
const scatter = (number: number): number => Math.sin(number * 12.9898);

function drawLevel(scene: Scene, phase: PhotoPhase, y: number): string[] {
  const { thing, kept, gap, stands } = scenes[scene];
  const place = (number: number, x: number, lift = 0, turn = 0): string =>
    at(x, y - lift, thing(COLORS[(number + y) % COLORS.length] ?? WOOD, number), turn);
  const board = box(LEFT - 20, y, SPAN + 40, 16, WOOD);

  if (phase === 'after') {
    const tidy = Array.from({ length: kept }, (_, number) =>
      place(number, LEFT + 100 + number * gap),
    );
    return [board, ...tidy, stands ? at(LEFT + SPAN - 90, y, plant(deep.late)) : ''];
  }
  const crammed = Array.from({ length: 18 }, (_, number) =>
    place(number, LEFT + 20 + (number * SPAN) / 18, 0, scatter(number + y) * 16),
  );
  const heaped = [0, 1, 2, 3].map((number) =>
    place(number + 3, LEFT + number * 150, 205 + (number % 2) * 36, 90 + scatter(number) * 12),
  );
  return [board, ...crammed, ...(stands ? heaped : [])];
}

type Jpeg = Uint8Array<ArrayBuffer>;

async function square(svg: string): Promise<Jpeg> {
  const middle = { left: (WIDTH - HEIGHT) / 2, top: 0, width: HEIGHT, height: HEIGHT };
  return new Uint8Array(
    await sharp(Buffer.from(svg)).extract(middle).jpeg({ quality: 90 }).toBuffer(),
  );
}

/** A drawing, which nobody could take for a photo of a real home. */
export function drawPicture(scene: Scene, phase: PhotoPhase): Promise<Jpeg> {
  const { wall, levels } = scenes[scene];
  return square(
    room(
      wall,
      levels.flatMap((y) => drawLevel(scene, phase, y)),
    ),
  );
}

export function drawAvatar(color: CategoryKind): Promise<Jpeg> {
  const large = `<g transform="translate(${WIDTH / 2} 660) scale(2.4)">${plant(deep[color]).join('')}</g>`;
  return square(room(deep[color], [box(0, 0, WIDTH, HEIGHT, pale[color]), large]));
}
