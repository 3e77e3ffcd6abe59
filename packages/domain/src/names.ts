// A name stands in other people's sentences and lists, so it must not be able to draw outside
// its place, turn its neighbours round, or differ from another name only by what cannot be seen.

const UNSEEN = String.raw`\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\uFFF9-\uFFFC`;

/** Emoji, flags and scripts such as Persian are spelt with joiners, selectors or tags. */
const SPELLING = String.raw`\u{1F3F4}[\u{E0020}-\u{E007F}]{1,7}|[^\sA-Za-z${UNSEEN}](?:\u200C|\u200D|[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]){1,2}`;

const UNSEEN_UNLESS_SPELLING = new RegExp(`(${SPELLING})|[${UNSEEN}]`, 'gu');

const STACK_OF_MARKS = /(?:\p{M}|\u200C|\u200D){2,}/gu;
const STACK_OF_ACCENTS = /[\u0300-\u036F]{3,}/g;
const MARKS_ON_NOTHING = /(^|\s)(?:\p{M}|\u200C|\u200D)+/gu;

/** Burmese and Tibetan need this many on one letter. */
const MOST_MARKS = 6;
const MOST_ACCENTS = 2;

/** A member's name as it is stored: one line of visible letters, in any script. */
export function cleanName(typed: string): string {
  return typed
    .replace(/[^\S\u3000]/g, ' ')
    .replace(UNSEEN_UNLESS_SPELLING, '$1')
    .replace(STACK_OF_MARKS, (marks) => [...new Set(marks)].slice(0, MOST_MARKS).join(''))
    .replace(STACK_OF_ACCENTS, (accents) => accents.slice(0, MOST_ACCENTS))
    .replace(MARKS_ON_NOTHING, '$1')
    .replace(/(\s)\s+/g, '$1')
    .trim();
}

const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/**
 * A name for use inside a sentence. One that reads from right to left is fenced in, or it would
 * draw the words and numbers around it along. The mark in front keeps a sentence that begins with
 * it reading from the left, as all of the app's languages do.
 */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u200E\u2068${name}\u2069` : name;
}
