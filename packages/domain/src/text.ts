import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { cleanName } from './names.ts';

/** Lengths count characters as people see them: one emoji is one. */
export interface TextRule {
  readonly min: number;
  readonly max: number;
  readonly multiline?: boolean;
  /** Takes the place of the usual cleaning. */
  readonly clean?: (typed: string) => string;
}

export const textRules = {
  displayName: { min: 2, max: 40, clean: cleanName },
  deviceLabel: { min: 1, max: 60 },
  idealLifeGoal: { min: 0, max: 300, multiline: true },
  bio: { min: 0, max: 300, multiline: true },
  comment: { min: 1, max: 500, multiline: true },
  goal: { min: 1, max: 200 },
  journeyName: { min: 1, max: 60 },
  itemTitle: { min: 1, max: 80 },
  subCategoryName: { min: 1, max: 80 },
  notes: { min: 0, max: 1000, multiline: true },
  home: { min: 0, max: 80 },
  bagLabel: { min: 0, max: 80 },
  farewellLine: { min: 0, max: 140 },
  postText: { min: 0, max: 500, multiline: true },
  contentTitle: { min: 0, max: 120 },
  contentBody: { min: 0, max: 20_000, multiline: true },
  imageDescription: { min: 0, max: 200 },
  quote: { min: 1, max: 280 },
  sourceBook: { min: 1, max: 120 },
  reportNote: { min: 0, max: 500, multiline: true },
  listedWord: { min: 1, max: 60 },
} as const satisfies Record<string, TextRule>;

/** How many earlier edits a note remembers: one for each device that wrote it. */
export const NOTE_LINEAGE_LENGTH = 16;

export type TextProblem = 'blank' | 'too_short' | 'too_long' | 'unreadable';

/** The longest emoji take 15 UTF-16 units. Without a cap, one character could fill a disk. */
export const UNITS_PER_CHARACTER = 16;
const INVISIBLE = /^[\s\u200B-\u200F\u2060\u2800\u3164]*$/;
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function splitCharacters(text: string): string[] {
  return Array.from(splitGraphemes(text));
}

/** Text as it is stored. Multiline text is saved while it is typed, so it stays as it is. */
export function cleanText(rule: TextRule, text: string): string {
  if (rule.clean) return rule.clean(text);
  return rule.multiline ? text : text.replace(/[\t\n\r\u2028\u2029]+/g, ' ').trim();
}

/** The one check that forms and the server share. Null means that the text is fine. */
export function textProblem(rule: TextRule, typed: string): TextProblem | null {
  if (typed.length > rule.max * UNITS_PER_CHARACTER) return 'too_long';
  if (typed.includes('\0') || UNPAIRED_SURROGATE.test(typed)) return 'unreadable';
  const text = cleanText(rule, typed);
  if (rule.min > 0 && INVISIBLE.test(text)) return 'blank';
  if (rule.min <= 1 && text.length <= rule.max) return null;
  const length = countCharacters(text);
  if (length < rule.min) return 'too_short';
  return length > rule.max ? 'too_long' : null;
}
