import { createInterface } from 'node:readline';
import { createClient } from '@tidy/api';
import { startServer, type RunningServer } from '../harness/running-server.ts';
import { announce, reportFailure } from '../progress.ts';
import { EDITOR, TIDIER } from './cast.ts';
import { seed } from './seed.ts';

async function signInLink(server: RunningServer, email: string): Promise<URL> {
  await createClient({ baseUrl: server.url })('POST /api/sign-in', { body: { email } });
  return new URL((await server.readMail(email)).link);
}

async function printLinks(server: RunningServer): Promise<void> {
  const app = await signInLink(server, TIDIER);
  const { hash } = await signInLink(server, EDITOR);
  console.log(`
This is a SAMPLE. Its members are made up, and it is deleted when you press Ctrl-C.

  The app, as Sample Tidier:      ${app.href}
  The console, as Sample Editor:  ${server.url}/console/${hash}

Each link works once, for 10 minutes. Press Enter for new ones.`);
}

announce('Starting a sample server, apart from your own data');
const server = await startServer({ EDITOR_EMAILS: EDITOR });
const stop = (): void => void server.stop().then(() => process.exit());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

try {
  announce('Filling it with a sample community');
  await seed(server, new Date());
  await printLinks(server);
  createInterface(process.stdin).on('line', () => void printLinks(server).catch(reportFailure));
} catch (error) {
  reportFailure(error);
  process.exitCode = 1;
  stop();
}
