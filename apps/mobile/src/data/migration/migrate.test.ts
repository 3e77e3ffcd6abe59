import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { writeNotes } from '@tidy/domain';
import { deviceStore } from '@/platform/storage/device-store';
import { openPhotoFiles } from '@/platform/storage/photo-files';
import * as replicas from '@/platform/storage/replica-storage';
import { accountOf, addMember, pass, press, renderApp, setDiskFull, setOnline } from '@/testing';
import { openSession } from '@/testing/backend';
import { disk, File } from '@/testing/native/files';
import { preferences } from '@/testing/native/stores';
import { asBeforeMigration, resetPhone } from '@/testing/phone';
import { heldJourneys, loadPhoneStore } from '@/testing/phone-store';
import { firstItem, WORK } from '../restore/testing/tidying';
import { awaitedCode, currentSession } from '../session';
import { saveSession } from '../session/session-state';
import { accountStore } from '../storage/account-store';
import { isMigrated, migrate } from './migrate';

jest.mock('@tidy/api/live', () => ({ openLive: () => () => {} }));
afterEach(() => jest.restoreAllMocks());

function loadSample() {
  resetPhone();
  loadPhoneStore(join(__dirname, '../../../../../samples/0.2.0'));
}

const allStored = async () => ({
  // The value of a `held.` key is random.
  keys: new Set([...preferences].map(([key, text]) => (key.includes('.held.') ? key : key + text))),
  files: new Map(disk.files),
  journeys: await heldJourneys(),
  leftOver: (await (await replicas.openReplicaStorage(currentSession().user.id)).load()).rows,
});

async function migratedInOneGo() {
  loadSample();
  await migrate();
  return allStored();
}

/** As when the app is closed: the given number of steps happen, and none after them. */
function dieAfter(steps) {
  const calls = [
    [deviceStore, 'set'],
    [deviceStore, 'remove'],
    [File.prototype, 'move'],
    [replicas, 'openReplicaStorage'],
    [replicas, 'eraseReplicaStorage'],
  ];
  let left = steps;
  for (const [owner, name] of calls) {
    const real = owner[name];
    jest.spyOn(owner, name).mockImplementation(function (...given) {
      left -= 1;
      if (left < 0) throw new Error('The app was closed.');
      return real.apply(this, given);
    });
  }
}

test("nothing of the first journey stays under the account's name, and no photo is copied", async () => {
  loadSample();
  const { id } = currentSession().user;
  const first = accountStore(id).get('first-journey');
  disk.full = true;
  await migrate();

  const { files, leftOver } = await allStored();
  const inItsFolder = expect.stringContaining(`/${id}.${first}/`);
  expect([...files.keys()]).toEqual([inItsFolder, inItsFolder]);
  expect(leftOver).toEqual([]);
  const keys = accountStore(id).keys();
  expect(keys.filter((key) => /^(first-journey|photo|sitting)/.test(key))).toEqual([]);
  expect(keys).toContain(`journey.${first}.sitting`);
});

test('a migration that is cut off at any step ends the same at the next start', async () => {
  const expected = await migratedInOneGo();
  let steps = 0;
  for (let wasCutOff = true; wasCutOff; steps += 1) {
    loadSample();
    dieAfter(steps);
    await migrate().catch(() => {});
    jest.restoreAllMocks();
    wasCutOff = !isMigrated();
    await migrate();
    expect(await allStored()).toEqual(expected);
  }
  expect(steps).toBeGreaterThan(10);
});

test('two migrations at once end as one does', async () => {
  const expected = await migratedInOneGo();
  loadSample();
  await Promise.all([migrate(), migrate()]);
  expect(await allStored()).toEqual(expected);
});

test('a full disk is named, and the app opens once there is room', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  loadSample();
  await setOnline(false);
  setDiskFull(true);
  await renderApp('/');
  await screen.findByText('This device’s storage cannot be opened');
  setDiskFull(false);
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Go on tidying' })).toBeOnTheScreen();
});

test('a code that was asked for before the update is still awaited', async () => {
  const mail = { email: 'ada@example.com', sentAt: Date.now() };
  asBeforeMigration();
  preferences.set('account.guest.mail', JSON.stringify(mail));
  await migrate();
  expect(awaitedCode()).toEqual(mail);
});

test('a lost journey that 0.1.0 set aside goes into the new one, with its photo', async () => {
  const former = addMember({ email: 'former@example.com' });
  former.server.edit(writeNotes(firstItem(former), WORK.notes));
  const { id, startDate, categories } = former.server.journey();
  const takenAt = new Date().toISOString();
  const place = { itemId: firstItem(former).id, phase: 'before' };
  const photo = { id: former.user.id, ...place, takenAt, width: 4, height: 3, failures: 0 };
  const setAside = JSON.stringify(
    { user: former.user, journey: { id, startDate, categories }, queuedPhotos: [photo] },
    (key, value) => (['home', 'doneBy', 'assigneeId'].includes(key) ? undefined : value),
  );
  loadSample();
  const [jpeg] = disk.files.values();
  resetPhone();
  await pass(1000);
  const ada = accountOf('ada@example.com');
  saveSession(openSession(ada));
  asBeforeMigration();
  accountStore(ada.user.id).set('earlier-journey', setAside);
  await openPhotoFiles(ada.user.id).write(`${photo.id}.full.jpg`, jpeg);

  await renderApp('/');
  await screen.findByText('Your work is still on this device');
  await press('Start my journey');
  await press('Not now');
  await waitFor(() => expect(firstItem(ada)).toMatchObject({ ...WORK, home: '' }));
});
