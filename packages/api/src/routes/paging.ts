import { stringThat } from '@tidy/domain/schemas';
import { type } from 'arktype';

const CURSOR = /^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const cursor = stringThat(
  (value) => CURSOR.test(value),
  'must be the nextCursor of an earlier page',
);

export const pageQuery = type({ '+': 'reject', 'cursor?': cursor });

/** Null on the last page. */
export const nextCursor = type('string | null');
