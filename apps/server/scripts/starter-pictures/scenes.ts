import type { CategoryKind } from '@tidy/domain';
import {
  at,
  box,
  deep,
  disc,
  HEIGHT,
  line,
  pale,
  plant,
  room,
  shape,
  sprig,
  WIDTH,
  WOOD,
} from './shapes.ts';

const floor = (y: number): string => box(0, y, WIDTH, HEIGHT - y, deep.line, 0);

function garment(x: number, length: number, flare: number, color: string): string {
  const hem = 44 + flare;
  return at(x, 150, [
    line('M0 40V16C18 10 14-12 0-12C-8-12-12-6-12 0', deep.soft, 4),
    shape(
      `M-18 40Q0 62 18 40L52 54L72 118L48 126L42 106L${hem} ${length}H${-hem}L-42 106L-48 126L-72 118L-52 54Z`,
      color,
    ),
    ...[82, 112, 142].map((y) => disc(0, y, 4, deep.paper)),
  ]);
}

const clothing = room(pale.clothing, [
  floor(640),
  line('M250 650V150H950V650M210 652H290M910 652H990', WOOD, 14),
  garment(355, 410, 30, deep.clothing),
  garment(518, 320, 14, pale.papers),
  garment(681, 245, 4, deep.accent),
  garment(844, 205, 0, pale.clothing),
  ...[deep.books, pale.books, pale.sentimental, pale.clothing, deep.clothing].map((color, index) =>
    box(640 + index * 47, 500, 43, 100, color, 20),
  ),
  box(624, 556, 264, 100, deep.card, 10),
  box(726, 584, 60, 14, deep.line, 7),
  at(1070, 660, plant(deep.clothing)),
]);

function book(x: number, height: number, color: string): string {
  const bands = [24, 38].map((down) => box(x + 9, down - height, 26, 5, `${deep.paper}CC`, 2));
  return [box(x, -height, 44, height, color), ...bands].join('');
}

function shelf(y: number, parts: string[]): string {
  const brackets = [70, 650].map((x) => box(x, 16, 14, 34, deep.edge));
  return at(230, y, [...parts, ...brackets, box(0, 0, 740, 20, WOOD)]);
}

const books = room(pale.books, [
  shelf(335, [
    book(50, 200, deep.books),
    book(98, 180, pale.books),
    book(146, 192, deep.accent),
    book(194, 160, pale.papers),
    at(284, 0, [book(0, 170, deep.clothing)], -15),
    at(600, 0, plant(deep.card)),
  ]),
  shelf(610, [
    box(60, -36, 210, 36, deep.accent),
    box(78, -70, 180, 32, pale.clothing),
    line('M196-122C230-124 230-90 194-92', deep.books, 8),
    shape('M128-132H196V-96Q196-76 176-76H148Q128-76 128-96Z', deep.books),
    line('M152-152Q142-166 152-180M174-152Q164-166 174-180', deep.edge, 4),
    book(500, 150, pale.sentimental),
    book(548, 172, deep.papers),
    book(596, 186, pale.books),
    book(644, 204, deep.books),
  ]),
]);

function sheet(x: number, y: number, turn: number): string {
  const writing = line('M20 28H70M20 48H88M20 68H80', deep.line, 6);
  return at(
    x,
    y,
    [box(-2, -2, 112, 164, deep.line), box(0, 0, 108, 160, deep.card), writing],
    turn,
  );
}

function file(x: number, color: string, sheets: number): string {
  return at(x, 580, [
    ...Array.from({ length: sheets }, (_, index) =>
      sheet(6 + index * 5, -310 + index * 26, index * 3 - 3),
    ),
    box(0, -210, 132, 210, color, 10),
    box(26, -170, 80, 44, deep.paper),
    line('M42-148H90', color),
    disc(66, -48, 15, deep.paper),
  ]);
}

const papers = room(pale.papers, [
  box(150, 578, 900, 26, WOOD),
  box(210, 600, 24, 160, WOOD),
  box(966, 600, 24, 160, WOOD),
  line('M250 568L205 360L320 215', deep.accent, 12),
  box(195, 560, 120, 20, deep.accent, 10),
  at(
    320,
    210,
    [disc(0, 84, 24, pale.papers), shape('M-72 80Q-66 0 0 0Q66 0 72 80Z', deep.accent)],
    -28,
  ),
  box(338, 534, 126, 30, deep.card),
  box(328, 550, 146, 30, pale.clothing),
  file(520, pale.papers, 1),
  file(672, deep.papers, 3),
  file(824, deep.accent, 2),
]);

const spoon = (x: number): string =>
  `${line(`M${x} 100V330`, deep.edge, 13)}<ellipse cx="${x}" cy="84" rx="24" ry="40" fill="${deep.edge}"/>`;

const pencil = (y: number, color: string): string =>
  at(32, y, [shape('M250 4L282 11L250 18Z', WOOD), box(0, 0, 252, 22, color, 4)]);

const spool = (x: number, color: string): string =>
  at(x, 44, [
    box(0, 0, 64, 116, WOOD),
    box(-2, 14, 68, 88, color, 8),
    line('M8 36L56 44M8 56L56 64M8 76L56 84', `${deep.paper}80`, 3),
  ]);

const komono = room(pale.komono, [
  box(530, 630, 140, 44, deep.accent, 20),
  box(200, 110, 800, 530, WOOD, 24),
  box(222, 132, 756, 486, deep.sunken, 12),
  at(240, 150, [box(0, 0, 220, 450, deep.card, 12), at(0, 36, [48, 110, 172].map(spoon))]),
  at(476, 150, [
    box(0, 0, 210, 270, pale.komono, 12),
    line(
      'M56 216V120C56 40 170 40 170 120C170 190 78 190 78 122C78 70 148 70 148 122V216',
      deep.card,
      8,
    ),
    box(44, 208, 24, 38, deep.accent),
    box(136, 208, 24, 38, deep.accent),
  ]),
  at(702, 150, [
    box(0, 0, 258, 270, deep.card, 12),
    spool(20, deep.clothing),
    spool(97, pale.books),
    spool(174, pale.papers),
    ...[52, 129, 206].flatMap((x) => [
      disc(x, 212, 22, pale.sentimental),
      disc(x - 7, 212, 4, deep.card),
      disc(x + 7, 212, 4, deep.card),
    ]),
  ]),
  at(476, 436, [
    box(0, 0, 340, 164, deep.card, 12),
    pencil(32, deep.komono),
    pencil(71, pale.papers),
    pencil(110, deep.books),
  ]),
  at(832, 436, [
    box(0, 0, 128, 164, deep.accent, 12),
    disc(64, 52, 26, pale.papers),
    disc(64, 48, 9, deep.accent),
    line('M64 76V134H82M64 114H78', pale.papers, 10),
  ]),
]);

function frame(width: number, height: number, picture: string[]): string[] {
  return [
    box(0, 0, width, height, WOOD),
    box(12, 12, width - 24, height - 24, deep.card, 2),
    ...picture,
  ];
}

const letter = (x: number, turn: number, color: string): string =>
  at(
    x,
    432,
    [
      box(0, 0, 170, 120, color),
      line('M8 8L85 66L162 8', deep.line),
      disc(85, 64, 12, deep.clothing),
    ],
    turn,
  );

const sentimental = room(pale.sentimental, [
  at(
    300,
    120,
    frame(290, 220, [
      box(32, 32, 226, 156, pale.books, 0),
      disc(206, 76, 22, deep.paper),
      shape('M36 184V150Q90 80 160 150Q210 120 254 150V184Z', deep.komono),
    ]),
  ),
  at(
    625,
    170,
    frame(150, 170, [shape('M75 122C10 80 48 36 75 70C102 36 140 80 75 122Z', pale.clothing)]),
  ),
  box(170, 620, 860, 26, WOOD),
  box(200, 644, 800, 110, deep.line, 0),
  letter(360, -10, deep.card),
  letter(500, 7, deep.sunken),
  box(330, 510, 360, 112, deep.sentimental, 10),
  box(468, 546, 84, 38, deep.paper),
  line('M488 565H532', deep.sentimental),
  at(870, 620, [
    at(0, -140, [sprig(130, 18, pale.komono), sprig(170, -8)]),
    shape('M-18-150H18V-116C70-90 60-4 32-4H-32C-60-4-70-90-18-116Z', pale.papers),
  ]),
]);

export const scenes: Record<CategoryKind, string> = {
  clothing,
  books,
  papers,
  komono,
  sentimental,
};
