import type { PhotoPhase } from '@tidy/domain';

/** Rows of two at most. Each before stands beside its after, and the rest follow in their order. */
export function photoRows<Photo extends { phase: PhotoPhase | null }>(
  photos: readonly Photo[],
): Photo[][] {
  const afters = photos.filter(({ phase }) => phase === 'after');
  const paired = photos
    .filter(({ phase }) => phase === 'before')
    .flatMap((before, nth) => (afters[nth] ? [before, afters[nth]] : []));
  const ordered = [...paired, ...photos.filter((photo) => !paired.includes(photo))];
  return ordered.flatMap((_, at) => (at % 2 === 0 ? [ordered.slice(at, at + 2)] : []));
}
