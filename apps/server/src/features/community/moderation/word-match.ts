/** Scripts that put no spaces between words, so that any character can begin or end one. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;

/** A text's words without case, accents or invisible characters, with one space between them. */
export function foldWords(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFC')
    .replace(UNSPACED, ' $& ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** The listed words and phrases that stand in the text as whole words. */
export function listedIn<Word extends { folded: string }>(text: string, list: Word[]): Word[] {
  const words = ` ${foldWords(text)} `;
  return list.filter(({ folded }) => words.includes(` ${folded} `));
}
