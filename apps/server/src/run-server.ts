import { createApp } from './app.ts';
import { startJobQueue, type JobQueue } from './db/job-queue.ts';
import { seedStarterArticles } from './features/content/index.ts';
import { createFeatures } from './features/index.ts';
import { listen } from './http/listen.ts';
import { readLaunch } from './launch.ts';
import { closeContext, openContext } from './open-context.ts';

/** The listeners stay, because npm passes on a Ctrl+C that the terminal has already delivered. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Serves until a signal says to stop. */
export async function runServer(
  clock = Date.now,
  onStart?: (jobQueue: JobQueue) => void,
): Promise<void> {
  const launch = readLaunch();
  const { settings, log, print } = launch;
  const listener = await listen(settings.host, settings.port);
  const context = await openContext(launch, settings.publicUrl ?? listener.url, clock);
  // With Postgres, an unfinished file may be another server's, so it is left to the clean-up job.
  if (context.db.kind === 'embedded') await context.scratch.clear(context.clock());
  await seedStarterArticles(context);
  const features = createFeatures(context);
  const jobQueue = await startJobQueue(context.db, features.jobs, log);
  onStart?.(jobQueue);
  const stopped = stopSignal();
  listener.serve(createApp(context, features));
  print(`Open ${context.publicUrl}`);

  await stopped;
  await listener.close();
  await jobQueue.stop();
  await closeContext(context);
}
