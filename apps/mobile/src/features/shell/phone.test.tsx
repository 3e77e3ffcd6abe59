import { fireEvent, screen } from '@testing-library/react-native';
import { findItem, itemsOf } from '@tidy/domain';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { currentSession, reloadSession } from '@/data/session/session-state';
import {
  addMember,
  fill,
  pass,
  press,
  refuse,
  renderApp,
  setOnline,
  signInByLink,
} from '@/testing';
import { keychain, keystore } from '@/testing/native/stores';
import { leaveUntil } from '@/testing/phone';

async function openItem() {
  const ada = addMember();
  const [{ id, title }] = itemsOf(ada.server.journey().categories[0]);
  await renderApp(`/items/${id}`, { as: ada });
  await screen.findByRole('heading', { name: title });
  await pass(3000);
  return { ada, onServer: () => findItem(ada.server.journey(), id).item };
}

describe('on leaving the app, when no timer runs any more', () => {
  test('a tick is sent', async () => {
    const { onServer } = await openItem();
    await press('Mark done');
    expect(onServer().done).toBe(false);
    await leaveUntil(() => expect(onServer().done).toBe(true));
  });

  test('a note that was being typed is saved and sent', async () => {
    const { onServer } = await openItem();
    await fill('Notes', 'The blue one goes');
    await leaveUntil(() => expect(onServer().notes).toBe('The blue one goes'));
  });
});

describe('a keystore that throws', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());

  test('lets the app start, signed out', () => {
    jest.isolateModules(() => {
      jest.spyOn(require('expo-secure-store'), 'getItem').mockImplementationOnce(() => {
        throw new Error('Could not decrypt the value.');
      });
      expect(require('@/data/session/session-state').currentSession()).toBeNull();
    });
    expect(console.warn).toHaveBeenCalledWith(new Error('Could not decrypt the value.'));
  });

  test('does not end a session that is under way', async () => {
    await openItem();
    keystore.broken = true;
    reloadSession();
    expect(currentSession()).not.toBeNull();
  });

  test('still lets the user sign in and stay signed in', async () => {
    const { user } = addMember();
    keystore.broken = true;
    await signInByLink(user.email);
    await pass(5000);
    expect(currentSession().user.id).toBe(user.id);
  });

  test('does not undo signing out', async () => {
    await renderApp('/settings', { as: addMember() });
    keystore.broken = true;
    await press('Sign out');
    await screen.findByLabelText('E-mail address');

    keystore.broken = false;
    reloadSession();
    expect(currentSession()).toBeNull();
    expect(keychain.get('session')).toBeUndefined();
  });
});

describe('a toast', () => {
  const setKeyboard = (height) =>
    useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));
  afterEach(() => setKeyboard(0));

  async function heightOfToast({ inset = 0, keyboard = 0 }) {
    setKeyboard(keyboard);
    const nativeEvent = { insets: { top: 0, left: 0, right: 0, bottom: inset } };
    for (const provider of screen.container.queryAll(({ props }) => props.onInsetsChange)) {
      await fireEvent(provider, 'insetsChange', { nativeEvent });
    }
    let height = 0;
    for (let view = await screen.findByRole('button', { name: 'Undo' }); view; view = view.parent) {
      height += StyleSheet.flatten(view.props.style)?.bottom ?? 0;
    }
    return height;
  }

  test('rises by the home bar’s strip, or by the keyboard that covers it', async () => {
    await openItem();
    await press('Mark done');
    const usual = await heightOfToast({});
    expect(await heightOfToast({ inset: 34 })).toBe(usual + 34);
    expect(await heightOfToast({ inset: 21, keyboard: 300 })).toBe(usual + 300);
  });
});

describe('a screen reader', () => {
  const say = AccessibilityInfo.announceForAccessibilityWithOptions;
  const said = () => say.mock.calls.map(([words]) => words);
  // Android reads a live region by itself, and would otherwise say it twice.
  const onIos = (words) => (Platform.OS === 'ios' ? words : []);
  beforeEach(() => void say.mockClear());

  test('hears a field’s error', async () => {
    await renderApp('/sign-in');
    await fill('E-mail address', 'ada');
    await press('Send me a code');
    expect(said()).toHaveLength(1);
    expect(screen.getByRole('alert')).toHaveTextContent(said()[0]);
  });

  test('hears why a request failed', async () => {
    refuse('POST /api/sign-in', 'unavailable');
    await renderApp('/sign-in');
    await fill('E-mail address', 'ada@example.com');
    await press('Send me a code');
    await screen.findByText(/Try again shortly/);
    expect(said().join()).toMatch(/Try again shortly/);
  });

  test('hears that the app is offline, once and from the open screen alone', async () => {
    await openItem();
    expect(said()).toEqual([]);
    await setOnline(false);
    await screen.findByText("You're offline");
    await pass(10_000);
    expect(said()).toEqual(onIos(["You're offline"]));
  });

  test('hears how many items a search finds', async () => {
    await renderApp('/search', { as: addMember() });
    await fill('Items, notes and homes', 'xyzzy');
    await screen.findByText('Nothing found');
    expect(said().slice(-1)).toEqual(onIos(['Nothing found']));
  });
});
