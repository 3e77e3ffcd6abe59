import { type, type Out, type Type } from 'arktype';
import { CATEGORY_KINDS } from '../categories.ts';
import { PACES } from '../choices.ts';
import { EARLIEST_DAY, isDay, LATEST_DAY } from '../days.ts';
import { LANGUAGES } from '../languages.ts';
import { isOrderKey } from '../order.ts';
import { PHOTO_PHASES } from '../photos.ts';
import { cleanEmail, isEmail } from '../email.ts';
import {
  cleanText,
  textProblem,
  UNITS_PER_CHARACTER,
  type TextProblem,
  type TextRule,
} from '../text.ts';
import { isTimeZone } from '../time-zones.ts';

const SHORT_TEXT = 100;

/** The length is checked first, so no check that is added to this meets a longer text. */
const stringUpTo = (length: number, message: string): Type<string> =>
  type.string.atMostLength({ rule: length, meta: { message } });

/** `message` ends a sentence that begins with the field's name. */
export function stringThat(
  isValid: (value: string) => boolean,
  message: string,
  maxLength = SHORT_TEXT,
): Type<string> {
  return stringUpTo(maxLength, message).narrow(
    (value, context) => isValid(value) || context.reject({ message }),
  );
}

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const UUID_LENGTH = 36;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const id = stringThat((value) => UUID.test(value), 'must be a UUID in lower case');

export const spacedIds = (most: number): Type<string> =>
  stringThat(
    (value) => value === '' || value.split(' ').every((each) => UUID.test(each)),
    `must be UUIDs in lower case, with one space between them, and at most ${most}`,
    most * (UUID_LENGTH + 1),
  );

export const day = stringThat(
  isDay,
  `must be a real date written YYYY-MM-DD, from ${EARLIEST_DAY} to ${LATEST_DAY}`,
);

export const instant = stringThat(
  (value) => INSTANT.test(value) && isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)),
  'must be a real ISO 8601 time with its zone, such as 2027-03-01T09:00:00Z',
);

export const timeZone = stringThat(isTimeZone, 'must be an IANA time zone, such as Europe/Paris');

export const orderKey = stringThat(isOrderKey, 'must be a fractional index, such as a0', 1000);

export const email = stringThat(isEmail, 'must be an e-mail address', 1000).pipe(cleanEmail);

export const language = type.enumerated(...LANGUAGES);
export const categoryKind = type.enumerated(...CATEGORY_KINDS);

export const pace = type.enumerated(...PACES);

/** 0 is Sunday. */
export const weekdays = type('0 <= number.integer <= 6').array().atMostLength(7);

export const photoPhase = type.enumerated(...PHOTO_PHASES);

function describe(problem: TextProblem, { min, max }: TextRule): string {
  const messages: Record<TextProblem, string> = {
    blank: 'must not be blank',
    too_short: `must be at least ${min} characters`,
    too_long: `must be at most ${max} characters`,
    unreadable: 'must not hold a NUL or half of a character',
  };
  return messages[problem];
}

/** Users' text, checked against one of `textRules` and cleaned for storing. */
export function text(rule: TextRule): Type<(In: string) => Out<string>> {
  return stringUpTo(rule.max * UNITS_PER_CHARACTER, describe('too_long', rule))
    .narrow((value, context) => {
      const problem = textProblem(rule, value);
      return problem === null || context.reject({ message: describe(problem, rule) });
    })
    .pipe((value) => cleanText(rule, value));
}
