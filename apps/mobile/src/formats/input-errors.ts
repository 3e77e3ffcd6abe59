import { plural, t } from '@lingui/core/macro';
import { cleanText, countCharacters, isDay, textProblem, type TextRule } from '@tidy/domain';

/** The error to show beside a field, or undefined when the text keeps its rule. */
export function textError(rule: TextRule, text: string): string | undefined {
  const { min, max } = rule;
  switch (textProblem(rule, text)) {
    case null:
      return undefined;
    case 'blank':
      return t`This can’t be blank.`;
    case 'too_short':
      return plural(min, { one: 'Use at least # character.', other: 'Use at least # characters.' });
    case 'too_long':
      return plural(max, {
        one: 'This is too long. Shorten it to # character.',
        other: 'This is too long. Shorten it to # characters.',
      });
    case 'unreadable':
      return t`This holds a character that can’t be saved. Try typing it instead of pasting.`;
  }
}

/** A `TextField`'s count, once the text comes near enough to its limit to matter. */
export function characterCount(
  rule: TextRule,
  text: string,
): { used: number; limit: number } | undefined {
  const used = countCharacters(cleanText(rule, text));
  return used >= rule.max * 0.75 ? { used, limit: rule.max } : undefined;
}

export function dayError(day: string): string | undefined {
  return isDay(day) ? undefined : t`That isn’t a date we can use. Check the day, month and year.`;
}
