import { screen, waitFor } from '@testing-library/react-native';
import { openLive } from '@tidy/api/live';
import { openJourneys } from '@/data/journeys/journeys';
import { currentSession } from '@/data/session';
import { accountStore } from '@/data/storage/account-store';
import { readUnsentWork } from '@/data/unsent-work';
import { openReplicaStorage } from '@/platform/storage/replica-storage';
import {
  addInvitation,
  backend,
  fill,
  pass,
  press,
  refuse,
  renderApp,
  setOnline,
  signInByLink,
} from '@/testing';
import { disk } from '@/testing/native/files';
import { household, serverSays, SKIS, skisOf, visitAda } from './testing/household';

jest.mock('@tidy/api/live', () => ({ openLive: jest.fn(() => () => {}) }));

async function tracesOf({ user: { journeyId } }, { user: { id } }) {
  const { rows } = await (await openReplicaStorage(`${id}.${journeyId}`)).load();
  const names = [...accountStore(id).keys(), ...disk.files.keys()];
  return rows.length + names.filter((name) => name.includes(journeyId)).length;
}

async function workOfflineAndGoHome(ben) {
  await visitAda(ben);
  await setOnline(false);
  await renderApp(`/items/${SKIS}`);
  await fill('Notes', 'Too small now');
  await press('Add photo, before');
  await press('Choose from library');
  await pass(2000);
  await renderApp('/journeys');
  await press(/Your journey.*overall/);
  await screen.findByText('This checklist is empty');
}

test('work in a journey that is not shown counts at sign-out, and is sent later', async () => {
  const { ada, ben } = household('helper');
  await workOfflineAndGoHome(ben);
  await renderApp('/settings');
  await screen.findByText('2 waiting');
  await press('Sign out');
  await screen.findByText(/1 change has not reached.*1 photo is only/);

  await renderApp();
  await setOnline(true);
  const sent = { notes: 'Too small now', photos: [{ phase: 'before' }] };
  await waitFor(() => expect(skisOf(ada)).toMatchObject(sent));
});

test('unsent work is found just after a start, before any store has been read', async () => {
  const { ben } = household('helper');
  await visitAda(ben);
  const foundAfresh = () => readUnsentWork(openJourneys(currentSession()), 'all');
  expect(await foundAfresh()).toMatchObject({ changes: 0, photos: 0 });
  await setOnline(false);
  await renderApp(`/items/${SKIS}`);
  await fill('Notes', 'Too small now');
  await pass(2000);
  expect(await foundAfresh()).toMatchObject({ changes: 1, photos: 0 });
});

test('the download warns of unsent work in one’s own journey, whichever is shown', async () => {
  const { ben } = household('helper');
  await workOfflineAndGoHome(ben);
  await renderApp('/settings');
  await press('Check-ups', 'switch');
  await press('Your journeys');
  await press(/Ada’s journey.*overall/);
  await screen.findByText(/^Good morning/);

  await renderApp('/settings');
  await screen.findByText('3 waiting');
  await press('Download everything');
  expect(await screen.findByText('1 change or photo would be missing')).toBeOnTheScreen();
});

test('signing out wipes every journey', async () => {
  const { ada, ben } = household('helper');
  await workOfflineAndGoHome(ben);
  expect(await tracesOf(ada, ben)).toBeGreaterThan(0);
  await renderApp('/settings');
  await screen.findByText('2 waiting');
  await press('Sign out');
  await press('Sign out anyway');
  await pass(1000);
  expect(await tracesOf(ada, ben)).toBe(0);
});

test('a removal clears the journey with a notice, and leaves the own one', async () => {
  const { ada, ben, visit } = household('helper');
  await visitAda(ben);
  await renderApp(`/items/${SKIS}`);
  await press('Add photo, before');
  await press('Choose from library');
  await waitFor(() => expect(skisOf(ada).photos).toHaveLength(1));

  visit.role = null;
  await serverSays({ type: 'journeys' });
  await screen.findByText('You are no longer part of Ada’s journey');
  await screen.findByText('This checklist is empty');
  await pass(1000);
  expect(await tracesOf(ada, ben)).toBe(0);
});

test('a journey that a restored server does not know stays, until the guest leaves it', async () => {
  const { ada, ben } = household('helper');
  await visitAda(ben);
  backend.visits.length = 0;
  await renderApp('/together');
  await pass(2000);
  await press('Leave this journey');
  await press('Leave');
  await screen.findByText('You have left that journey');
  expect(await tracesOf(ada, ben)).toBe(0);
});

test('a new journey keeps the old one to look back on, also through a sign-in', async () => {
  const { ada } = household();
  await renderApp('/settings', { as: ada });
  await press('Your journeys');
  await press('Begin a new journey');
  await fill('Name (optional)', 'Harbour Road');
  await press('Start the new journey');
  await screen.findByText(/^Good morning/);
  expect(screen.queryByText('Ski suit')).toBeNull();

  await signInByLink(ada.user.email);
  await press('Harbour Road');
  await setOnline(false);
  await press(/Your journey from/);
  await screen.findByText('Ski suit');
});

test('a calendar’s link opens its own journey, whichever was shown', async () => {
  const { ada, ben } = household('helper');
  await renderApp(`/journeys/${ada.user.journeyId}/clothing`, { as: ben });
  expect(await screen.findByRole('checkbox', { name: 'Ski suit' })).toBeOnTheScreen();

  await renderApp(`/journeys/${ben.user.journeyId}/home`);
  expect(await screen.findByText('This checklist is empty')).toBeOnTheScreen();
});

test('notes and photos are not called private in a journey with guests', async () => {
  const { ada } = household('watcher');
  await renderApp(`/items/${SKIS}`, { as: ada });
  expect(await screen.findByText(/^Everyone in this journey can read this/)).toBeOnTheScreen();
  await press('Add photo, before');
  await screen.findByText('Everyone in this journey can see it.');
  expect(screen.queryByText(/Private to you|Only you/)).toBeNull();
});

test('someone who is invited again is no longer told that they were removed', async () => {
  const { ada, ben, visit } = household('helper');
  await visitAda(ben);
  await waitFor(() => expect(openLive).toHaveBeenCalled());
  visit.role = null;
  await serverSays({ type: 'journeys' });
  await screen.findByText('You are no longer part of Ada’s journey');

  await renderApp(`/join#token=${addInvitation(ada, 'helper').token}`);
  await press('Join this journey');
  await screen.findByText('You’re helping');
  await pass(1000);
  expect(screen.queryByText(/no longer part/)).toBeNull();
});

test('what a restore lost comes back also from a journey that is not shown', async () => {
  const { ada, ben } = household('helper');
  const backup = ada.server.stored();
  const work = { notes: 'Too small now', photos: [{ phase: 'before' }] };
  await workOfflineAndGoHome(ben);
  await setOnline(true);
  await waitFor(() => expect(skisOf(ada)).toMatchObject(work));
  await pass(5000);

  ada.server.restore(backup);
  await renderApp();
  await waitFor(() => expect(skisOf(ada)).toMatchObject(work));
});

test('a photo that the role no longer allows is not blamed on the server', async () => {
  await visitAda(household('helper').ben);
  refuse('POST /api/uploads', 'forbidden');
  await renderApp(`/items/${SKIS}`);
  await press('Add photo, before');
  await press('Choose from library');
  expect(await screen.findByText(/^Your role in this journey no longer allows/)).toBeOnTheScreen();
});

test.each([
  ['in the journey that they help in, while their own is dormant', true],
  ['in their own journey once they use it', undefined],
])('on a new device a helper lands %s', async (_, dormant) => {
  const { ben } = household('helper');
  backend.journeyFacts.set(ben.user.journeyId, { dormant });
  await signInByLink(ben.user.email);
  expect(
    await screen.findByText(dormant ? 'Ski suit' : 'This checklist is empty'),
  ).toBeOnTheScreen();
});
