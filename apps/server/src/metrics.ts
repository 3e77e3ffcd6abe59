import { collectDefaultMetrics, Gauge, Histogram, Registry } from '@prometheus-io/client';
import type { Middleware } from 'koa';
import { runChecks, runningSite } from './check/checks.ts';
import type { Context } from './context.ts';
import type { Job } from './db/job-queue.ts';
import { listen } from './http/listen.ts';

export interface Metrics {
  timeRequests: Middleware;
  timeJob: (job: Job) => Job;
  close: () => Promise<void>;
}

/**
 * They have a port of their own, so that the proxy in front of the app cannot make them public.
 * Labels hold only names from the code, so they tell nothing about anyone and stay few.
 */
export async function serveMetrics(
  context: Context,
  { host, port }: { host: string; port: number },
  print: (line: string) => void,
): Promise<Metrics> {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'tidy_request_seconds',
    help: 'How long requests took',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers,
  });
  const jobs = new Histogram({
    name: 'tidy_job_seconds',
    help: 'How long runs of jobs took',
    labelNames: ['name', 'outcome'],
    buckets: [0.1, 1, 10, 60],
    registers,
  });
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge<string> =>
    new Gauge({ name, help, labelNames, registers });
  const checkOk = gauge('tidy_check_ok', 'Whether a check of the status page passes', ['check']);
  const databaseUp = gauge('tidy_database_up', 'Whether the database answered this scrape');
  const backlog = gauge('tidy_backlog', 'Work that waits for any worker', ['work']);
  const diskFree = gauge('tidy_disk_free_bytes', 'Free space on the disk of DATA_DIR');

  async function scrape(): Promise<string> {
    const site = await runningSite(context);
    for (const { name, verdict } of await runChecks(site)) {
      checkOk.set({ check: name }, verdict === 'fail' ? 0 : 1);
    }
    databaseUp.set(site.readings ? 1 : 0);
    backlog.reset();
    for (const [work, { waiting }] of site.readings ? Object.entries(site.readings.backlogs) : []) {
      backlog.set({ work }, waiting);
    }
    diskFree.set(await context.scratch.freeBytes());
    return register.metrics();
  }

  const listener = await listen(host, port, 'METRICS_');
  listener.serve((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    scrape().then(
      (text) => response.writeHead(200, { 'Content-Type': register.contentType }).end(text),
      () => response.writeHead(503).end(),
    );
  });
  print(`Metrics at ${listener.url}/metrics`);

  return {
    async timeRequests(ctx, next) {
      const end = requests.startTimer();
      await next();
      const route: unknown = ctx.state.route;
      end({ route: typeof route === 'string' ? route : 'other', status: ctx.status });
    },

    timeJob: (job) => ({
      ...job,
      async run(stopping?: AbortSignal) {
        const end = jobs.startTimer({ name: job.name });
        await job.run(stopping).catch((error: unknown) => {
          end({ outcome: 'failed' });
          throw error;
        });
        end({ outcome: 'done' });
      },
    }),

    close: () => listener.close(),
  };
}
