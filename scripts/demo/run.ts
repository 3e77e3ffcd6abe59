import { createInterface } from 'node:readline';
import { createClient } from '@tidy/api';
import { startServer, type RunningServer } from '../harness/running-server.ts';
import { announce, reportFailure } from '../progress.ts';
import { EDITOR, TIDIER } from './cast.ts';
import { seed } from './seed.ts';

const WAYS_IN = [
  { email: TIDIER, opens: 'app', name: 'The app, as Sample Tidier' },
  { email: EDITOR, opens: 'console', name: 'The editor console' },
] as const;

async function askForLinks({ url }: RunningServer): Promise<void> {
  const api = createClient({ baseUrl: url });
  for (const { email, opens } of WAYS_IN) {
    await api('POST /api/sign-in', { body: { email, opens } }).catch(reportFailure);
  }
}

/** Prints those asked for on a sign-in screen too. Throws once the server has ended. */
async function printMails(server: RunningServer, email: string, name: string): Promise<void> {
  for (;;) {
    const { link, code } = await server.readMail(email);
    console.log(`\n${name} (${email}, code ${code})\n  ${link}`);
  }
}

announce('Starting a sample server, apart from your own data');
const server = await startServer({ EDITOR_EMAILS: EDITOR, PORT: process.env.PORT || '0' }).catch(
  (error: unknown) => {
    reportFailure(error);
    process.exit(1);
  },
);
const interruption = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    interruption.abort();
    void server.stop();
  });
}

try {
  announce('Filling it with a sample community');
  await seed(server, new Date());
  console.log(`
This is a SAMPLE. Its members are made up, and it is deleted when you press Ctrl-C.
Each link works once, for 10 minutes. Enter prints new ones.`);
  await askForLinks(server);
  createInterface(process.stdin).on('line', () => void askForLinks(server));
  await Promise.all(WAYS_IN.map(({ email, name }) => printMails(server, email, name)));
} catch (error) {
  if (!interruption.signal.aborted) reportFailure(error);
}
await server.stop();
process.exit(interruption.signal.aborted ? 0 : 1);
