import { createInterface } from 'node:readline';
import { runServer } from '../cli/run-server.ts';

// The server with a clock that tests can move. Each line of input is one of the orders below.

const realNow = Date.now;
let ahead = 0;

await runServer(
  () => Date.now() + ahead,
  (queue) => {
    const orders: Record<string, (argument: string) => Promise<void>> = {
      async clock(time) {
        const { boss } = queue;
        ahead = Date.parse(time) - Date.now();
        // The schedule goes by the database's clock, which has not moved.
        void boss.send('weekly-mail').then(() => {
          for (const { id } of boss.getWipData()) boss.notifyWorker(id);
        });
        await boss.send('send-reminders');
      },
      async 'system-clock'(time) {
        const offset = Date.parse(time) - realNow();
        Date.now = () => realNow() + offset;
      },
      async job(name) {
        const job = queue.jobs.find((each) => each.name === name);
        if (!job) throw new Error(`There is no job ${name}.`);
        await Promise.allSettled([job.run()]);
      },
    };
    createInterface(process.stdin).on('line', (line) => {
      const [name = '', argument = ''] = line.split(' ');
      void orders[name]?.(argument).then(() => process.stdout.write(`Done: ${line}\n`));
    });
    process.stdin.unref();
  },
);
