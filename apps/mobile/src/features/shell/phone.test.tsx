import { screen } from '@testing-library/react-native';
import { findItem, itemsOf } from '@tidy/domain';
import { currentSession, reloadSession } from '@/data/session/session-state';
import { addMember, fill, pass, press, renderApp, signInByLink } from '@/testing';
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
