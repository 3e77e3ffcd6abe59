import { screen, waitFor } from '@testing-library/react-native';
import { deviceStore } from '@/platform/storage/device-store';
import { openPhotoFiles } from '@/platform/storage/photo-files';
import {
  addMember,
  backend,
  fill,
  mockApi,
  pass,
  press,
  refuse,
  renderApp,
  setOnline,
  signInByLink,
} from '@/testing';
import { disk } from '@/testing/native/files';
import { preferences } from '@/testing/native/stores';
import { firstItem, tidy, WORK } from '../restore/testing/tidying';

const ADDRESS = 'ada@example.com';
const QUESTION = 'Bring back your earlier work?';

const tracesOf = ({ user }) =>
  [...preferences.keys(), ...disk.files.keys()].filter((name) => name.includes(user.id));

/** Ada has worked on this device, and another device has signed it out. */
async function signedOutElsewhere() {
  const ada = addMember();
  await tidy(ada);
  await setOnline(false);
  await press('Mark done');
  await pass(1000);
  backend.sessions.clear();
  await setOnline(true);
  await screen.findByText('Please sign in again');
  return ada;
}

function deleteAccount(ada) {
  backend.accounts.delete(ADDRESS);
  backend.deletedIds.add(ada.user.id);
}

function changeAddress(ada) {
  backend.accounts.delete(ADDRESS);
  ada.user = { ...ada.user, email: 'ada@new.example' };
  backend.accounts.set(ada.user.email, ada);
}

async function expectEmptyNewAccount() {
  await fill('Your name', 'Someone else');
  expect(screen.queryByText('Your work is still on this device')).toBeNull();
  await press('Start my journey');
  await press('Not now');
  await pass(5000);
  const newcomer = backend.accounts.get(ADDRESS);
  expect(firstItem(newcomer)).toMatchObject({ done: false, notes: '', photos: [] });
  expect(newcomer.earlier ?? []).toEqual([]);
}

test('a new account under a deleted one’s address gets nothing of it', async () => {
  const ada = await signedOutElsewhere();
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  deleteAccount(ada);
  await fill('Six-digit code', backend.mails.at(-1).code);
  await expectEmptyNewAccount();
  expect(tracesOf(ada)).toEqual([]);
});

test('work follows its account to a new address, and not the address to a new account', async () => {
  const ada = await signedOutElsewhere();
  changeAddress(ada);
  await signInByLink(ADDRESS);
  await expectEmptyNewAccount();

  await renderApp('/settings');
  await press('Sign out');
  await screen.findByText('Please sign in again');
  await signInByLink(ada.user.email);
  await waitFor(() => expect(firstItem(ada).done).toBe(true));
});

test('a lost account’s work goes nowhere without a yes, and is offered again', async () => {
  await signedOutElsewhere();
  backend.accounts.clear();
  await signInByLink(ADDRESS);
  await screen.findByText(QUESTION);
  await press('Go on without it');
  await expectEmptyNewAccount();

  await signInByLink(ADDRESS);
  await press('Bring it back');
  const again = backend.accounts.get(ADDRESS);
  await waitFor(() => expect(firstItem(again)).toMatchObject({ ...WORK, done: true }));
});

test('a sign-in that cannot learn what became of the account keeps its link', async () => {
  await signedOutElsewhere();
  backend.accounts.clear();
  refuse('GET /api/accounts/:id/state', 'unavailable');
  await signInByLink(ADDRESS);
  await screen.findByText(/Try again shortly/);
  mockApi.resetHandlers();
  await press('Sign in');
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('a signed-out device learns of the deletion, and wipes the account', async () => {
  const ada = await signedOutElsewhere();
  deleteAccount(ada);
  await renderApp();
  await screen.findByText('Your account is deleted');
  await waitFor(() => expect(tracesOf(ada)).toEqual([]));
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
});

test('the sign-in screen removes kept work, once it has said what would be lost', async () => {
  const ada = await signedOutElsewhere();
  await setOnline(false);
  await renderApp();
  await press('Remove from this device');
  await screen.findByText(/1 change has not reached the server/);
  await press('Remove');
  await waitFor(() => expect(tracesOf(ada)).toEqual([]));
  expect(screen.queryByText(/ada@example.com/)).toBeNull();
});

test('a wipe that was cut off is finished at the next start', async () => {
  await openPhotoFiles('gone').write('private.full.jpg', new Uint8Array(3));
  deviceStore.set('to-erase.gone', '');
  await renderApp();
  await waitFor(() => expect(tracesOf({ user: { id: 'gone' } })).toEqual([]));
});
