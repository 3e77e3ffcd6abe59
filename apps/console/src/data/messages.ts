import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { ApiError, isOutage, type ErrorCode } from '@tidy/api';
import { MAX_QUOTES, textProblem, type TextRule } from '@tidy/domain';

export function failureMessage(error: unknown): string {
  if (isOutage(error)) return t`The server did not answer. Check your connection and try again.`;
  if (!(error instanceof ApiError)) return t`That did not work. Try again.`;
  const known: Partial<Record<ErrorCode, string>> = {
    wrong_code: t`That is not the code in the mail. Check it and try again.`,
    code_expired: t`That code has expired. Ask for a new one.`,
    too_many_tries: t`That code has had too many tries. Ask for a new one.`,
    not_found: t`This is no longer available.`,
    edit_conflict: t`Another editor has just changed this. Look at their version first.`,
    duplicate: t`This quote is already in the list.`,
    bad_image: t`That file could not be read as a picture. Choose a JPEG, PNG or WebP.`,
    ...(error.field === 'quotes' && {
      no_room: t`There is room for ${MAX_QUOTES} quotes. Delete some first.`,
    }),
  };
  const refusedFields: Partial<Record<string, string>> = {
    'draft.title': t`Nothing is saved until you correct the title.`,
    'draft.bodyMarkdown': t`Nothing is saved until you correct the text.`,
    'draft.imageDescription': t`Nothing is saved until you correct the picture description.`,
  };
  return known[error.code] ?? refusedFields[error.field ?? ''] ?? error.message;
}

export function textError(rule: TextRule, text: string): string | undefined {
  const { min, max } = rule;
  const problem = textProblem(rule, text);
  if (!problem) return undefined;
  return {
    blank: t`This cannot be empty.`,
    too_short: t`Use at least ${min} characters.`,
    too_long: t`Use at most ${max} characters.`,
    unreadable: t`This holds a character that cannot be saved.`,
  }[problem];
}

export function formatMoment(instant: string): string {
  return new Intl.DateTimeFormat(i18n.locales, { dateStyle: 'medium', timeStyle: 'short' }).format(
    new Date(instant),
  );
}
