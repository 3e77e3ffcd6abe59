import type { TestServer } from '../../../../testing/test-server.ts';

/** Asks for a new address, and reads the code that it is sent. */
export async function askToMove(server: TestServer, token: string, email: string) {
  await server.call('POST /api/me/address', { token, body: { email } }).expect(204);
  const block = server
    .mailsTo(email)
    .at(-1)
    ?.blocks.find(({ kind }) => kind === 'code');
  if (block?.kind !== 'code') throw new Error(`No code went to ${email}.`);
  return block.text;
}
