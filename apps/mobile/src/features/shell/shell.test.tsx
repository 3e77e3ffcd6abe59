import { act, screen } from '@testing-library/react-native';
import {
  addMember,
  fill,
  mockApi,
  pass,
  press,
  refuse,
  renderApp,
  setDiskFull,
  setOnline,
  sendMail,
  signInByLink,
} from '@/testing';

const heading = (name) => screen.findByRole('heading', { name });
// The router keeps the function that it finds on its first start.
const listen = jest.spyOn(require('expo-linking'), 'addEventListener');

describe('a link’s target', () => {
  beforeEach(async () => {
    await renderApp('/settings');
    await screen.findByLabelText('E-mail address');
  });

  test('survives sign-in and onboarding, and is used once', async () => {
    await signInByLink('new@example.com');
    await fill('Your name', 'Mina');
    await press('Start my journey');
    await press('Not now');
    expect(await heading('Settings')).toBeOnTheScreen();

    await press('Sign out');
    await signInByLink('new@example.com');
    expect(await heading('Good morning, Mina')).toBeOnTheScreen();
  });

  test('is forgotten after an hour', async () => {
    await pass(61 * 60_000);
    await signInByLink(addMember().user.email);
    expect(await heading('Good morning, Ada')).toBeOnTheScreen();
  });
});

test.each(['/sign-in', '/sign-in/code', '/onboarding'])(
  'a member at %s is sent Home',
  async (path) => {
    await renderApp(path, { as: addMember() });
    expect(await heading('Good morning, Ada')).toBeOnTheScreen();
  },
);

test('an unknown address says so and leads Home', async () => {
  await renderApp('/no/such/place', { as: addMember() });
  await heading('There is nothing here');
  await press('Go to Home');
  expect(await heading('Good morning, Ada')).toBeOnTheScreen();
});

test('the links that a phone hands over sign in by their fragment, and reach the target', async () => {
  const open = (url) => act(() => listen.mock.lastCall[1]({ url }));
  await renderApp('/');
  await screen.findByLabelText('E-mail address');
  await open('hometidying://settings');
  await pass(1000);
  const { linkToken } = sendMail(addMember().user.email);
  await open(`https://tidy.example.com/sign-in/link#token=${linkToken}`);
  await press('Sign in');
  expect(await heading('Settings')).toBeOnTheScreen();

  await open('hometidying://account/address');
  expect(await heading('There is nothing here')).toBeOnTheScreen();
});

describe('a new device', () => {
  test('that is offline says so, and carries on by itself once connected', async () => {
    await setOnline(false);
    await renderApp('/', { as: addMember() });
    await heading("You're offline");
    await setOnline(true);
    expect(await heading('Good morning, Ada')).toBeOnTheScreen();
  });

  test('that is refused can try again', async () => {
    refuse('POST /api/journeys/:id/sync', 'rate_limited');
    await renderApp('/', { as: addMember() });
    await heading('Your checklists did not arrive');
    mockApi.resetHandlers();
    await press('Try again');
    expect(await heading('Good morning, Ada')).toBeOnTheScreen();
  });

  test('whose disk is full names the storage as the cause', async () => {
    setDiskFull(true);
    await renderApp('/', { as: addMember() });
    await heading(/storage cannot be opened/);
    setDiskFull(false);
    await press('Try again');
    expect(await heading('Good morning, Ada')).toBeOnTheScreen();
  });
});
