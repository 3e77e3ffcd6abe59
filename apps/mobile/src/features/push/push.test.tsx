import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  accountOf,
  addContent,
  addMember,
  addNotification,
  backend,
  fill,
  leaveAndReturn,
  pass,
  press,
  renderApp,
  setOnline,
  signInByLink,
} from '@/testing';
import { pushSystem, receivePush, rollToken, tapPush } from '@/testing/native/notifications';

const heading = (name) => screen.findByRole('heading', { name });
const registered = () => [...backend.pushTokens.values()];
const expectRegistered = (token = pushSystem.token) =>
  waitFor(() => expect(registered()).toEqual([{ platform: Platform.OS, token }]));

describe('the end of Onboarding', () => {
  beforeEach(async () => {
    await renderApp('/', { as: accountOf('mina@example.com') });
    await fill('Your name', 'Mina');
    await press('Start my journey');
    await heading('Would you like reminders?');
  });

  test('gives its reasons before the system asks, and then registers the token', async () => {
    expect(pushSystem.prompts).toBe(0);
    await press('Turn on notifications');
    await heading('Good morning, Mina');
    expect(pushSystem.prompts).toBe(1);
    await expectRegistered();
  });

  test('outlasts a restart, and once skipped is offered only in Settings', async () => {
    await renderApp('/');
    await press('Not now');
    await renderApp('/settings');
    expect(pushSystem.prompts).toBe(0);
    await press('Turn on notifications');
    await expectRegistered();
    expect(screen.queryByText('Notifications are off on this device')).toBeNull();
  });

  test('moves on after a refusal, which Settings shows until the system allows them', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    pushSystem.answer = 'denied';
    await press('Turn on notifications');
    await heading('Good morning, Mina');
    await renderApp('/settings');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(registered()).toEqual([]);

    pushSystem.permission = 'granted';
    await leaveAndReturn();
    await expectRegistered();
    expect(screen.queryByText('Notifications are blocked on this device')).toBeNull();
  });
});

describe('where they are already allowed', () => {
  beforeEach(() => void (pushSystem.permission = 'granted'));

  test('each session registers, and signing out offline gives the token up at once', async () => {
    await renderApp('/settings', { as: addMember() });
    await expectRegistered();
    await setOnline(false);
    await press('Sign out');
    await waitFor(() => expect(pushSystem.registered).toBe(false));

    await setOnline(true);
    await signInByLink(addMember({ email: 'ben@example.com' }).user.email);
    await waitFor(() => expect(backend.pushTokens.size).toBe(2));
    expect(pushSystem.prompts).toBe(0);
  });

  test('a token that changes offline is sent on reconnecting', async () => {
    await renderApp('/', { as: addMember() });
    await expectRegistered();
    await act(() => rollToken('cd'.repeat(32)));
    await expectRegistered('cd'.repeat(32));
    await setOnline(false);
    await act(() => rollToken('ef'.repeat(32)));
    await pass(5000);
    await setOnline(true);
    await expectRegistered('ef'.repeat(32));
  });

  test('Settings says when the system gives no token, and tries again', async () => {
    pushSystem.token = null;
    await renderApp('/settings', { as: addMember() });
    await screen.findByText('Notifications cannot reach this device yet');
    await pass(1000);
    pushSystem.token = 'cd'.repeat(32);
    await press('Try again');
    await expectRegistered();
  });
});

function news() {
  const { id: refId, title } = addContent({ title: 'A new library' });
  addNotification({ kind: 'news', refId, payload: { title } });
  return { kind: 'news', refId, notificationId: backend.notifications[0].id };
}

async function expectNewsRead() {
  expect(await heading('A new library')).toBeOnTheScreen();
  await waitFor(() => expect(backend.notifications[0].read).toBe(true));
}

test('a push in the foreground refreshes the bell, and its tap opens the target as read', async () => {
  await renderApp('/', { as: addMember() });
  await screen.findByRole('button', { name: 'Notifications' });
  await pass(1000);
  const data = news();
  await act(() => receivePush(data));
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await act(() => tapPush(data));
  await expectNewsRead();
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('a tap that starts the app opens its target, once', async () => {
  tapPush(news());
  await renderApp('/', { as: addMember() });
  await expectNewsRead();
  await renderApp('/');
  expect(await heading('Good morning, Ada')).toBeOnTheScreen();
});

test('a tap while signed out opens its target after sign-in', async () => {
  tapPush(news());
  await renderApp('/');
  await screen.findByLabelText('E-mail address');
  await signInByLink(addMember().user.email);
  await expectNewsRead();
});

test('a tap that names its journey outlasts sign-in too', async () => {
  const { user } = addMember();
  await renderApp('/');
  await screen.findByLabelText('E-mail address');
  await act(() => tapPush({ kind: 'bags', notificationId: '1', journeyId: user.journeyId }));
  await signInByLink(user.email);
  expect(await heading('Out the door')).toBeOnTheScreen();
});

test.each([
  ['a reminder of several items', { kind: 'reminder', notificationId: '1' }, 'Checklists'],
  ['a kind that this version lacks', { kind: 'parcel', refId: 7 }, 'Notifications'],
])('a tap on %s opens the nearest list', async (_, data, list) => {
  await renderApp('/settings', { as: addMember() });
  await heading('Settings');
  await act(() => tapPush(data));
  expect(await heading(list)).toBeOnTheScreen();
});
