import punycode from 'punycode.js';

const MAX_EMAIL_LENGTH = 254;
// No quotes, commas, brackets or spaces, so an address can never read as two in a mail header.
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/;

// Only what can be seen, so that an invisible character is refused and not made part of a name.
const DOMAIN = /@([\p{L}\p{M}\p{N}.。-]{1,253})$/u;

/**
 * The one ASCII form of an address, which names its account. Full-width letters, as Japanese
 * keyboards type them, become plain ones, and a domain such as müller.example its `xn--` form.
 */
export function cleanEmail(typed: string): string {
  const folded = typed.normalize('NFKC').trim().toLowerCase();
  return folded.replace(DOMAIN, (_, domain: string) => `@${punycode.toASCII(domain)}`);
}

export function isEmail(typed: string): boolean {
  const email = cleanEmail(typed);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);
}

/** An address as its owner writes it, since they would not recognise its `xn--` form. */
export function readableEmail(email: string): string {
  try {
    const readable = punycode.toUnicode(email);
    return cleanEmail(readable) === email ? readable : email;
  } catch {
    // A domain may begin with `xn--` and encode nothing.
    return email;
  }
}
