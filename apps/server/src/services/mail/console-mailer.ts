import { wordsIn } from '../../languages/index.ts';
import type { Letter, Mailer } from './mailer.ts';
import { plainTextOf } from './plain-text.ts';

export function createConsoleMailer(print: (text: string) => void): Mailer {
  async function printLetter(letter: Letter): Promise<void> {
    const body = plainTextOf(letter, await wordsIn(letter.language));
    print(`Mail for ${letter.to}: ${letter.subject}\n${body.replace(/^/gm, '  | ')}`);
  }

  return {
    async send(_tx, { signIn, ...letter }) {
      // Scripts read the sign-in line, so its wording is fixed, and all other text is indented.
      if (signIn) print(`Sign-in for ${letter.to}: code ${signIn.code}, link ${signIn.link}`);
      else await printLetter(letter);
    },
    sendNow: (_id, letter) => printLetter(letter).then(() => true),
    drain: async () => {},
  };
}
