/** In points. */
export const PAPERS = {
  A4: { width: 595, height: 842, margin: 44 },
  Letter: { width: 612, height: 792, margin: 44 },
};

export type Paper = keyof typeof PAPERS;

const LETTER_REGIONS = 'US CA MX PH PR CL CO CR DO GT NI PA SV VE BZ'.split(' ');

export function usualPaper(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'Letter' : 'A4';
}
