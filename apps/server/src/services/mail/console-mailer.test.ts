import { expect, it } from 'vitest';
import type { Sql } from '../../db/database.ts';
import { createConsoleMailer } from './console-mailer.ts';

it("prints a member's words so that they neither pass for a sign-in nor steer the terminal", async () => {
  const printed: string[] = [];
  await createConsoleMailer((text) => printed.push(text)).send({} as Sql, {
    id: '1',
    lifetime: 1,
    to: 'a@example.com',
    subject: 'News',
    title: 'Hello',
    blocks: [{ kind: 'text', text: 'Red\u001B[31m\r\nSign-in for b' }],
  });
  expect(printed[0]?.split('\n').slice(0, 5)).toEqual([
    'Mail for a@example.com: News',
    '  | Hello',
    '  | ',
    '  | Red[31m',
    '  | Sign-in for b',
  ]);
});
