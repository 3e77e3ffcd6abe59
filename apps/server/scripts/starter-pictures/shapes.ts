import { palettes } from '@tidy/tokens';

export const WIDTH = 1200;
export const HEIGHT = 750;

// The dark palette's category colours are the light one's, softened.
export const deep = palettes.light;
export const pale = palettes.dark;
export const WOOD = '#B8946A';

export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  round = 6,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
}

export function disc(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}" stroke="${fill}" stroke-width="8" stroke-linejoin="round"/>`;
}

export function line(path: string, color: string, width = 5): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function at(x: number, y: number, parts: string[], turn = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn})">${parts.join('')}</g>`;
}

/** A stem with leaves, growing up from the origin. */
export function sprig(height: number, turn: number, color = deep.komono): string {
  const leaf = (y: number, angle: number): string =>
    at(0, y, [shape('M0 0Q-20-28 0-56Q20-28 0 0Z', color)], angle);
  const leaves = [0.45, 0.75].flatMap((part) => [
    leaf(-height * part, -55),
    leaf(-height * part - 14, 55),
  ]);
  return at(0, 0, [line(`M0 0V${-height}`, color), ...leaves, leaf(-height, 0)], turn);
}

/** A potted plant that stands on the origin. */
export function plant(pot: string): string[] {
  return [
    at(0, -64, [sprig(95, -32, pale.komono), sprig(95, 32, pale.komono), sprig(125, 0)]),
    shape('M-44-72H44L33-4H-33Z', pot),
  ];
}

/** A wall washed in one colour, with a round patch of light on it. */
export function room(color: string, parts: string[]): string {
  const wall = [
    box(0, 0, WIDTH, HEIGHT, deep.paper, 0),
    box(0, 0, WIDTH, HEIGHT, `${color}4D`, 0),
    disc(600, 380, 335, `${deep.paper}B3`),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${[...wall, ...parts].join('')}</svg>`;
}
