import { fontFiles } from './font-files';

for (const [family, url] of Object.entries(fontFiles)) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
}

/** A browser draws at once, and swaps each font in when it arrives. */
export function useCanDrawText(): boolean {
  return true;
}
