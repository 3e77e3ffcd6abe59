import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@tidy/domain';

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** A million codes are quickly tried, so the hash needs a key that the database does not hold. */
export function hashCode(key: Buffer, email: string, code: string): string {
  return createHmac('sha256', key).update(`${email} ${code}`).digest('base64url');
}
