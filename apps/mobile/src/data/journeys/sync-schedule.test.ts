import { AFTER_EDIT_MS, createSyncSchedule, POLL_MS } from './sync-schedule';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

function start({ works = () => true, isVisible = () => true, isShared = () => false } = {}) {
  const began = Date.now();
  const attempts = [];
  const sync = async () => {
    attempts.push(Date.now() - began);
    return works();
  };
  return { attempts, schedule: createSyncSchedule({ sync, isVisible, isShared, random: () => 0 }) };
}

beforeEach(() => jest.useFakeTimers());

test('steady typing does not put the sync off', async () => {
  const { attempts, schedule } = start();
  for (let key = 0; key < 4; key++) {
    schedule.soon();
    await pass(AFTER_EDIT_MS.alone / 4);
  }
  expect(attempts).toEqual([AFTER_EDIT_MS.alone]);
});

test('an edit of a shared journey is sent sooner', async () => {
  const { attempts, schedule } = start({ isShared: () => true });
  schedule.soon();
  await pass(AFTER_EDIT_MS.alone);
  expect(attempts).toEqual([AFTER_EDIT_MS.shared]);
});

test('an edit made during a sync gets a sync of its own afterwards', async () => {
  const slow = () => new Promise((resolve) => setTimeout(resolve, 1000, true));
  const { attempts, schedule } = start({ works: slow });
  schedule.now();
  await pass(100);
  schedule.soon();
  await pass(5000);
  expect(attempts).toEqual([0, 1000 + AFTER_EDIT_MS.alone]);
});

test('it polls only while the app is visible', async () => {
  let visible = true;
  const { attempts, schedule } = start({ isVisible: () => visible });
  schedule.now();
  await pass(1);
  visible = false;
  await pass(POLL_MS * 5);
  expect(attempts).toEqual([0, POLL_MS]);
});

test('failures double the wait up to a minute, and edits do not shorten it', async () => {
  const { attempts, schedule } = start({ works: () => false });
  schedule.now();
  await pass(100);
  schedule.soon();
  await pass(200_000);
  expect(attempts).toEqual([0, 2, 6, 14, 30, 62, 122, 182].map((seconds) => seconds * 1000));
});

test('reconnecting cuts the wait short', async () => {
  const { attempts, schedule } = start({ works: () => false });
  schedule.now();
  await pass(500);
  schedule.now();
  await pass(1);
  expect(attempts).toEqual([0, 500]);
});

test('nothing runs after it is stopped', async () => {
  const { attempts, schedule } = start();
  schedule.soon();
  schedule.stop();
  schedule.now();
  await pass(POLL_MS);
  expect(attempts).toEqual([]);
});
