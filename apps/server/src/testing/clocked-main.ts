import { createInterface } from 'node:readline';
import { relaunchLean } from '../lean-launch.ts';

// The server with a clock that tests can move: each line of input is a time, from which it runs on.

relaunchLean();

const { runServer } = await import('../run-server.ts');
let ahead = 0;

await runServer(
  () => Date.now() + ahead,
  ({ boss }) => {
    createInterface(process.stdin).on('line', (time) => {
      ahead = Date.parse(time) - Date.now();
      // The schedule goes by the database's clock, which has not moved.
      void boss.send('weekly-mail').then(() => {
        for (const { id } of boss.getWipData()) boss.notifyWorker(id);
      });
      void boss.send('send-reminders').then(() => process.stdout.write(`Clock at ${time}\n`));
    });
    process.stdin.unref();
  },
);
