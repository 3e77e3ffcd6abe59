import { createInterface } from 'node:readline';
import { createClient } from '@tidy/api';
import { startServer, type RunningServer } from '../harness/running-server.ts';
import { announce, reportFailure } from '../progress.ts';
import { EDITOR, TIDIER } from './cast.ts';
import { seed } from './seed.ts';

async function printWaysIn(server: RunningServer): Promise<void> {
  await createClient({ baseUrl: server.url })('POST /api/sign-in', { body: { email: TIDIER } });
  const { link } = await server.readMail(TIDIER);
  console.log(`
This is a SAMPLE. Its members are made up, and it is deleted when you press Ctrl-C.

The app, as Sample Tidier. The link works once, for 10 minutes; Enter prints a new one.
  ${link}

The editor console. Sign in as ${EDITOR}, and the code appears here.
  ${server.url}/console/`);
}

async function printEditorCodes(server: RunningServer): Promise<void> {
  for (;;) console.log(`\nThe code for ${EDITOR} is ${(await server.readMail(EDITOR)).code}`);
}

announce('Starting a sample server, apart from your own data');
const server = await startServer({ EDITOR_EMAILS: EDITOR });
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
  await printWaysIn(server);
  createInterface(process.stdin).on('line', () => void printWaysIn(server).catch(reportFailure));
  // Throws once the server has ended.
  await printEditorCodes(server);
} catch (error) {
  if (!interruption.signal.aborted) reportFailure(error);
}
await server.stop();
process.exit(interruption.signal.aborted ? 0 : 1);
