import { SERIF_FALLBACKS } from '@tidy/tokens';

export function withFallbacks(family: string): string {
  return `${family}, ${SERIF_FALLBACKS}`;
}

/** A browser picks from the fallbacks letter by letter. */
export function titleFontInstead(): undefined {
  return undefined;
}
