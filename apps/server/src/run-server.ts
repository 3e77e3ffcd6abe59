import { createApp } from './app.ts';
import type { Context } from './context.ts';
import { loadKey, prepareDataFolder } from './data-folder.ts';
import { DATABASE_TIMEOUT } from './db/database.ts';
import { startJobQueue } from './db/job-queue.ts';
import { openDatabase } from './db/open.ts';
import { seedStarterArticles } from './features/content/index.ts';
import { createFeatures, entities } from './features/index.ts';
import { listen } from './http/listen.ts';
import { createLog } from './log.ts';
import { createConsoleMailer } from './services/console-mailer.ts';
import { openDiskMedia } from './services/disk-media-store.ts';
import { readSettings } from './settings.ts';

function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** The listeners stay, because npm passes on a Ctrl+C that the terminal has already delivered. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Reads the settings, picks the adapters and serves until a signal says to stop. */
export async function runServer(): Promise<void> {
  // All that the server writes is private to its own user.
  process.umask(0o077);
  const settings = readSettings(process.env);
  const log = createLog(settings.logLevel, process.stderr);
  const listener = await listen(settings.host, settings.port);
  await prepareDataFolder(settings.dataDir);

  const context: Context = {
    settings,
    publicUrl: settings.publicUrl ?? listener.url,
    log,
    clock: Date.now,
    mailer: createConsoleMailer(print),
    signInCodeKey: await loadKey(settings.dataDir, 'sign-in-code'),
    urlSigningKey: await loadKey(settings.dataDir, 'url-signing'),
    ...(await openDiskMedia(settings.dataDir)),
    db: await openDatabase(settings, { entities, timeout: DATABASE_TIMEOUT }, log),
  };
  // With Postgres, an unfinished file may be another server's, so it is left to the clean-up job.
  if (context.db.kind === 'embedded') await context.scratch.clear(context.clock());
  await seedStarterArticles(context);
  const features = createFeatures(context);
  const jobQueue = await startJobQueue(context.db, features.jobs, log);
  const stopped = stopSignal();
  listener.serve(createApp(context, features));
  print(`Open ${context.publicUrl}`);

  await stopped;
  await listener.close();
  await jobQueue.stop();
  await context.db.close();
}
