import type { Size } from '@tidy/domain';

export function largestWithin(room: Size, { width, height }: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}
