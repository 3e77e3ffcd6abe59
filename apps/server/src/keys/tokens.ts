import { hash, randomBytes } from 'node:crypto';

/** 256 random bits that are safe in a URL and in a header. */
export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in a token's place. A token cannot be guessed, so a plain hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
