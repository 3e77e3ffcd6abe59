import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, vi } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../durations.ts';
import { newAddress } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createOutboxMailer } from './outbox-mailer.ts';
import { claimMail } from './outbox.ts';
import { mailingServer } from './testing/mailing-server.ts';

const server = await startTestServer();
const waiting = () => server.rows('SELECT * FROM mail_outbox');
afterEach(() => server.rows('DELETE FROM mail_outbox'));

async function start(timeout?: number) {
  const mailing = await mailingServer(server, timeout);
  const ask = (email = newAddress()) => mailing.call('POST /api/sign-in', { body: { email } });
  return { ...mailing, ask };
}

it('stores a mail unreadably, and erases it once it is sent', async () => {
  const { ask, drain, smtp } = await start();
  await ask().expect(204);
  const [row] = await waiting();
  await drain();
  const [, token = ''] = /#token=(\S+)/.exec(smtp.received[0]?.text ?? '') ?? [];
  await server.call('POST /api/sessions', { body: { linkToken: token } }).expect(200);
  expect(Buffer.from(row?.sealed).includes(token)).toBe(false);
  expect(await waiting()).toEqual([]);
});

it.each([
  ['MAIL', 421],
  ['MAIL', 550],
  ['RCPT', 451],
  ['RCPT', 530],
  ['RCPT', '554 5.7.1 Relay access denied'],
  ['DATA', 452],
  ['RCPT', 'hang up'],
  ['DATA', 'hang up'],
  ['DATA', 'stall'],
] as const)('tries again within seconds when %s meets %s', async (step, fault) => {
  const { ask, drain, smtp } = await start(fault === 'stall' ? 2 * SECOND : undefined);
  const email = newAddress();
  smtp.faults[step].push(fault);
  await ask(email).expect(204);
  await drain();
  expect(smtp.received).toEqual([]);
  server.advance(2 * SECOND);
  await drain();
  expect(smtp.received).toMatchObject([{ to: { text: email } }]);
  expect(server.logLines.join()).not.toContain(email);
});

it('keeps a mail while the SMTP server is down, and sends it once there is one', async () => {
  const { ask, drain, smtp } = await start();
  await smtp.close();
  await ask().expect(204);
  for (let minute = 0; minute < 9; minute += 1) {
    await drain();
    server.advance(MINUTE);
  }
  const mended = await start();
  await mended.drain();
  expect(mended.smtp.received).toHaveLength(1);
});

it('sends a mail that a crashed server had taken', async () => {
  const { ask, drain, smtp } = await start();
  await ask().expect(204);
  await claimMail(server.db, new Date(server.clock()), new Date(server.clock() + MINUTE));
  await drain();
  expect(smtp.received).toEqual([]);
  server.advance(MINUTE);
  await drain();
  expect(smtp.received).toHaveLength(1);
});

it('lets a new mail pass one that is stalled', async () => {
  const { ask, drain, smtp } = await start();
  smtp.faults.RCPT.push('stall');
  await ask().expect(204);
  const draining = drain();
  await vi.waitFor(() => expect(smtp.faults.RCPT).toEqual([]), 10_000);
  await ask('second@example.com').expect(204);
  await vi.waitFor(() => expect(smtp.received).toHaveLength(1), 10_000);
  expect(await waiting()).toContainEqual(expect.objectContaining({ attempts: 1 }));
  await smtp.close();
  await draining;
});

it('sends each mail once when two servers drain together', async () => {
  const both = [await start(), await start()];
  for (let count = 0; count < 12; count += 1) await both[0]?.ask().expect(204);
  await Promise.all(both.map(({ drain }) => drain()));
  const ids = both.flatMap(({ smtp }) => smtp.received.map(({ messageId }) => messageId));
  expect([ids.length, new Set(ids).size]).toEqual([12, 12]);
});

it.each(['RCPT', 'DATA'] as const)(
  'does not count a mail that was refused for good at %s as a live link',
  async (step) => {
    const { ask, drain, smtp } = await start();
    const email = newAddress();
    for (let count = 0; count < 5; count += 1) {
      smtp.faults[step].push(550);
      await ask(email).expect(204);
    }
    await ask(email).expect(429);
    await drain();
    expect(await waiting()).toEqual([]);
    await ask(email).expect(204);
  },
);

it('drops a sign-in mail that has expired, also once SMTP is switched off', async () => {
  const { ask, drain, smtp } = await start();
  for (const erase of [drain, () => server.runJob('purge-expired')]) {
    await ask().expect(204);
    server.advance(10 * MINUTE);
    await erase();
    expect([await waiting(), smtp.received]).toEqual([[], []]);
  }
});

it('keeps no mail whose cause was rolled back, and drops one sealed under a lost key', async () => {
  const { drain, smtp } = await start();
  const mailer = createOutboxMailer({ ...server, relay: async () => null, key: Buffer.alloc(32) });
  const mail = {
    id: randomUUID(),
    to: newAddress(),
    subject: 'A',
    title: 'A',
    blocks: [],
    lifetime: DAY,
  };
  const failing = server.db.transaction(async (tx) => {
    await mailer.send(tx, mail);
    throw new Error('The cause failed.');
  });
  await expect(failing).rejects.toThrow('The cause failed.');
  expect(await waiting()).toEqual([]);

  await mailer.send(server.db, mail);
  await drain();
  expect([await waiting(), smtp.received]).toEqual([[], []]);
});
