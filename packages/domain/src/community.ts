import { textProblem, textRules } from './text.ts';

export const POST_TYPES = ['progress', 'question'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const MAX_PHOTOS_PER_POST = 4;
export const MAX_GOALS = 50;

/** The count of unread notifications stops here, and is then shown as "99+". */
export const MAX_UNREAD_COUNT = 100;

/** A question needs text. A progress post needs text or a photo. */
export function isEmptyPost(type: PostType, text: string, photoCount: number): boolean {
  const isBlank = textProblem({ ...textRules.postText, min: 1 }, text) === 'blank';
  return isBlank && (type === 'question' || photoCount === 0);
}
