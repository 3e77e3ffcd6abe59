import type { ArkErrors } from 'arktype';

export interface InputProblem {
  readonly message: string;
  readonly field?: string;
}

const MAX_NAME_LENGTH = 80;

/** The first thing wrong with an input, as a sentence that names its field. */
export function firstProblem({ issues: [issue] }: ArkErrors, subject: string): InputProblem {
  const field = issue?.path.join('.').slice(0, MAX_NAME_LENGTH);
  const fault = issue?.message ?? 'is not valid';
  return field ? { message: `${field} ${fault}.`, field } : { message: `${subject} ${fault}.` };
}
