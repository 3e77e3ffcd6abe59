import { wordsIn } from '../../languages/index.ts';
import type { Mailer } from './mailer.ts';
import { plainTextOf } from './plain-text.ts';

export function createConsoleMailer(print: (text: string) => void): Mailer {
  return {
    async send(_tx, mail) {
      const { to, subject, signIn } = mail;
      const words = await wordsIn(mail.language);
      // Scripts read the sign-in line, so its wording is fixed, and all other text is indented.
      print(
        signIn
          ? `Sign-in for ${to}: code ${signIn.code}, link ${signIn.link}`
          : `Mail for ${to}: ${subject}\n${plainTextOf(mail, words).replace(/^/gm, '  | ')}`,
      );
    },
    drain: async () => {},
  };
}
