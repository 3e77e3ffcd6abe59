export const CODE_LENGTH = 6;
export const SIGN_IN_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
// No quotes, commas, brackets or spaces, so an address can never read as two in a mail header.
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/;

export function cleanEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export function isEmail(typed: string): boolean {
  const email = cleanEmail(typed);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);
}
