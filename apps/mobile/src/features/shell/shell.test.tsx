import { screen } from '@testing-library/react-native';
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
  signInByLink,
} from '@/testing';

const heading = (name) => screen.findByRole('heading', { name });

describe('a link’s target', () => {
  beforeEach(async () => {
    await renderApp('/settings');
    await screen.findByLabelText('E-mail address');
  });

  test('survives sign-in and onboarding, and is used once', async () => {
    await signInByLink('new@example.com');
    await fill('Your name', 'Mina');
    await press('Start my journey');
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
