import { setTimeout } from 'node:timers/promises';
import { createApp } from '../app.ts';
import { dump } from '../backup/dump.ts';
import { takeReadings } from '../check/readings.ts';
import { requireSafeAddress } from '../config/public-address.ts';
import { startJobQueue, type JobQueue } from '../db/job-queue.ts';
import { isOutage } from '../db/outage.ts';
import { createFeatures } from '../features/index.ts';
import { seedStarterArticles } from '../features/library/index.ts';
import { saveDeletions } from '../features/tombstones/index.ts';
import { listen, originOf } from '../http/listen.ts';
import { answerCommand } from '../services/command-sockets.ts';
import { MediaOutage } from '../services/media/media-store.ts';
import { readLaunch } from './launch.ts';
import { closeContext, openContext } from './open-context.ts';
import { withServerJobs } from './server-jobs.ts';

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
  requireSafeAddress(settings.publicUrl ?? originOf(settings.host, settings.port), settings);
  const listener = await listen(settings.host, settings.port);
  const context = await openContext(launch, settings.publicUrl ?? listener.url, clock);
  // With Postgres, an unfinished file may be another server's, so it is left to the clean-up job.
  if (context.db.kind === 'embedded') await context.scratch.clear(context.clock());
  // Checklists need no photo store, so the server starts even if that is unreachable. It also
  // starts if the seeding times out behind another server that is waiting for the store.
  await seedStarterArticles(context).catch((err: unknown) => {
    if (!(err instanceof MediaOutage || isOutage(err))) throw err;
    log.error({ err }, 'The starter articles will be added at the next start');
  });
  const stopping = new AbortController();
  const features = createFeatures(context, stopping.signal);
  const metrics =
    settings.metrics &&
    (await (await import('../metrics.ts')).serveMetrics(context, settings.metrics, print));
  const allJobs = withServerJobs(context, features.jobs);
  const jobs = metrics ? allJobs.map(metrics.timeJob) : allJobs;
  const jobQueue = settings.role === 'serve' ? null : await startJobQueue(context.db, jobs, log);
  if (jobQueue) onStart?.(jobQueue);
  const closeBackupSocket = await answerCommand(context, 'backup', () => dump(context, clock()));
  const closeCheckSocket = await answerCommand(context, 'check', async function* () {
    yield await takeReadings((config) => context.db.query(config), clock());
  });
  const stopped = stopSignal();
  listener.serve(createApp(context, features, metrics?.timeRequests), features.upgrades);
  print(`Open ${context.publicUrl}`);

  await stopped;
  // `/ready` fails from here on, and a load balancer is given time to notice.
  stopping.abort();
  await setTimeout(settings.drainTime);
  closeBackupSocket();
  closeCheckSocket();
  await Promise.all([listener.close(), jobQueue?.stop(), metrics?.close()]);
  await saveDeletions(context).catch((err: unknown) => {
    log.warn({ err }, 'The last deletions will be saved beside the database at the next start');
  });
  await closeContext(context);
}
