import type { Mailer } from './mailer.ts';

/** Prints each mail as one line. Scripts read that line, so its wording is fixed. */
export function createConsoleMailer(print: (line: string) => void): Mailer {
  return {
    async sendSignIn({ to, code, link }) {
      print(`Sign-in for ${to}: code ${code}, link ${link}`);
    },
  };
}
