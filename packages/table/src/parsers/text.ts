import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

/** Accented Latin letters also pass for kanji, but those then stand in the midst of a word. */
const JAPANESE = /[ぁ-ヶ]|(?:^|[^a-z一-鿿])[一-鿿]{2,}(?![a-z一-鿿])/i;

/**
 * A byte-order mark decides. Without one, what is not UTF-8 is what Excel saves on Windows. The
 * detector chardet is no help here: it takes a short Japanese list with English headings for Latin.
 */
export function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, '');
  } catch {
    const japanese = legacyHookDecode(bytes, 'shift_jis');
    const fits = !japanese.includes('\uFFFD') && JAPANESE.test(japanese);
    return fits ? japanese : legacyHookDecode(bytes, 'windows-1252');
  }
}
