const PLAIN = /^[\n -~]*$/;
const ACCENTS = /[\u0300-\u036F]/g;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_ABOVE_HIRAGANA = 0x60;

/** Characters that Unicode does not take apart, as people type them without the key for it. */
const SPELLINGS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const RESPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/**
 * Text without case, accents, width or the difference between the two kana. Voicing marks are put
 * back on, since they make another word: かき is a persimmon and かぎ a key.
 */
export function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_ABOVE_HIRAGANA));
}

export function searchWords(query: string): string[] {
  return fold(query).match(/\S+/g) ?? [];
}
