import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../scripts/free-port.ts';
import type { Scenario } from './scenario.ts';
import type { DatabaseKind, Stage } from './stage.ts';
import { eventually } from './wait.ts';
import { WriteLoad } from './write-load.ts';

const WRITERS = 6;
const LONGEST_LIFE_MS = 600;
/** Longer than a killed server's claim on a mail or a push lasts. */
const PAST_CLAIMS_MS = 150_000;

/** A mail server on loopback that only notes who was written to. */
async function startMailbox(
  stage: Stage,
  recipients: Set<string>,
): Promise<Record<string, string>> {
  const mailbox = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      stream.resume().on('end', () => {
        for (const { address } of envelope.rcptTo) recipients.add(address);
        done();
      });
    },
  });
  // Killed servers reset their connections.
  mailbox.on('error', () => {});
  const port = await freePort();
  mailbox.listen(port, '127.0.0.1');
  stage.afterwards(() => new Promise<void>((closed) => mailbox.close(closed)));
  return { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'tidy@example.com' };
}

export const kills =
  (kind: DatabaseKind): Scenario =>
  async ({ stage, sizes, random }) => {
    const storage = await stage.storage(kind);
    // This one prints its mails, which is how the members sign in.
    const first = await stage.server(storage);
    const load = await WriteLoad.prepare(first, WRITERS);
    await first.stop();

    const mailed = new Set<string>();
    const settings = { ...storage, ...(await startMailbox(stage, mailed)) };
    let printed = '';
    for (let round = 0; round < sizes.kills; round += 1) {
      const server = await stage.server(settings);
      const before = load.addresses.length;
      load.start(server);
      await eventually(() => assert(load.addresses.length > before || load.failureCount > 0));
      await setTimeout(random.below(LONGEST_LIFE_MS));
      assert.equal(load.failureCount, 0, 'A write failed before the kill.');
      await server.stop();
      await load.stop('no answer');
      printed += server.takeLines().join('\n');
    }

    const last = await stage.clockedServer(settings);
    await load.verify(last);
    await last.setClock(new Date(Date.now() + PAST_CLAIMS_MS));
    await eventually(() => {
      printed += last.takeLines().join('\n');
      assert.equal(
        load.comments.filter((text) => !printed.includes(text)).length,
        0,
        'Pushes were lost.',
      );
      assert.equal(load.addresses.filter((to) => !mailed.has(to)).length, 0, 'Mails were lost.');
    });
    const { changeCount, photoCount, comments, addresses } = load;
    return `${sizes.kills} kills lost none of ${changeCount} changes, ${photoCount} photos, ${comments.length} pushes and ${addresses.length} mails`;
  };
