import { type } from 'arktype';

const CURSOR = /^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const cursor = type.string.narrow(
  (value, context) =>
    CURSOR.test(value) || context.reject({ message: 'must be the nextCursor of an earlier page' }),
);

export const pageQuery = type({ '+': 'reject', 'cursor?': cursor });

/** Null on the last page. */
export const nextCursor = type('string | null');
