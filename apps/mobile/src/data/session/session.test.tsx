import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { serverUrl } from '@/platform/runtime/server-url';
import {
  addMember,
  backend,
  leaveAndReturn,
  mockApi,
  pass,
  press,
  refuse,
  renderApp,
  setOnline,
  setTimeZone,
  signInByLink,
} from '@/testing';
import { preferences } from '@/testing/native/stores';

const clothing = (percent) => screen.findByRole('button', { name: `Clothing, ${percent}% done` });
const doneOnServer = ({ server }) => server.journey().categories[0].doneCount;

async function tickOffline() {
  const ada = addMember();
  await renderApp('/', { as: ada });
  await clothing(0);
  await setOnline(false);
  await press('Mark done');
  await screen.findByText(/1 change saved here/);
  return ada;
}

test('a cached session opens the journey with no connection', async () => {
  await tickOffline();
  await renderApp('/');
  expect(await clothing(10)).toBeOnTheScreen();
});

test('a rejected token keeps unsent work from other accounts, and for its owner', async () => {
  const ada = await tickOffline();
  const bo = addMember({ email: 'bo@example.com', displayName: 'Bo' });
  backend.sessions.clear();
  await setOnline(true);
  await screen.findByText('Please sign in again');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');

  await signInByLink(bo.user.email);
  await clothing(0);
  await renderApp('/settings');
  await press('Sign out');
  expect([doneOnServer(ada), doneOnServer(bo)]).toEqual([0, 0]);

  await signInByLink(ada.user.email);
  await clothing(10);
  await waitFor(() => expect(doneOnServer(ada)).toBe(1));
});

test('a deleted account is wiped from the device', async () => {
  const ada = await tickOffline();
  refuse('POST /api/journeys/:id/sync', 'account_deleted');
  await setOnline(true);
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
  expect([...preferences.keys()].join()).not.toContain(ada.user.id);
});

test.each([
  [
    'a 401 from a hotel’s network',
    () =>
      mockApi.use(http.all(`${serverUrl}/*`, () => HttpResponse.html('Log in', { status: 401 }))),
  ],
  ['a database timeout', () => refuse('POST /api/journeys/:id/sync', 'unavailable')],
])('%s keeps the session and the queue, which is sent once it is over', async (_cause, begin) => {
  const ada = await tickOffline();
  begin();
  await setOnline(true);
  await pass(5000);
  expect(screen.getByText(/1 change saved here/)).toBeOnTheScreen();
  expect(doneOnServer(ada)).toBe(0);

  mockApi.resetHandlers();
  await waitFor(() => expect(doneOnServer(ada)).toBe(1), { timeout: 60_000 });
});

test('the time zone is reported at sign-in and when this device moves, and only then', async () => {
  const ada = addMember();
  await signInByLink(ada.user.email);
  await waitFor(() => expect(ada.user.timeZone).toBe('Europe/London'));

  ada.user = { ...ada.user, timeZone: 'Asia/Tokyo', displayName: 'Ada in Tokyo' };
  await leaveAndReturn();
  await screen.findByText('Good morning, Ada in Tokyo');
  expect(ada.user.timeZone).toBe('Asia/Tokyo');

  setTimeZone('Pacific/Auckland');
  await leaveAndReturn();
  await waitFor(() => expect(ada.user.timeZone).toBe('Pacific/Auckland'));
});
