import { CODE_LENGTH } from '@tidy/domain';

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** The code in what was typed or pasted, which may be spaced out or a whole line of the mail. */
export function readCode(typed: string): string {
  // Japanese and Chinese keyboards type full-width digits.
  const text = typed.normalize('NFKC');
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
