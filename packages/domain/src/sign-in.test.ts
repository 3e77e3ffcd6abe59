import { expect, it } from 'vitest';
import { isSignInTarget } from './sign-in.ts';

it('lets a link carry only a path of the app', () => {
  expect(['/posts/1-a', '/join#token=a_B'].every(isSignInTarget)).toBe(true);
  const others = ['//evil.example', 'https://evil.example', '/a?b', '/sign-in/link#token=a', ''];
  expect(others.some(isSignInTarget)).toBe(false);
});
