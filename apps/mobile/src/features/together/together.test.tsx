import { screen, waitFor } from '@testing-library/react-native';
import { openLive } from '@tidy/api/live';
import { tickItem } from '@tidy/domain';
import { setStringAsync } from 'expo-clipboard';
import {
  addGuest,
  addInvitation,
  addNotification,
  backend,
  fill,
  pass,
  press,
  renderApp,
  signInByLink,
} from '@/testing';
import { household, serverSays, SKIS, skisOf, visitAda } from './testing/household';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@tidy/api/live', () => ({ openLive: jest.fn(() => () => {}) }));
beforeEach(() => openLive.mockClear());

const control = (name) => screen.queryByRole('button', { name });

test('someone who tidies alone sees no switcher and keeps no live connection', async () => {
  await renderApp('/', { as: household().ada });
  await screen.findByText(/^Good morning/);
  await pass(2000);
  expect(control(/Your journey/)).toBeNull();
  expect(openLive).not.toHaveBeenCalled();
});

test('the owner makes a link and revokes it, and changes and removes whoever joins', async () => {
  const { ada, ben } = household();
  await renderApp('/settings', { as: ada });
  await press('Tidy together');
  await press('Invite someone');
  await press('Watcher', 'radio');
  await press('Make a link');
  await press('Copy link');
  const [{ token, role }] = backend.invitations;
  expect(role).toBe('watcher');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(`/join#token=${token}`));
  await press('Close');
  await press('Revoke');
  await waitFor(() => expect(backend.invitations).toEqual([]));

  const visit = addGuest(ada, ben, 'watcher');
  await waitFor(() => expect(openLive).toHaveBeenCalled());
  await serverSays({ type: 'journeys' });
  await press(/Ben/);
  await press('Helper', 'radio');
  await screen.findByRole('radio', { name: 'Helper', checked: true });
  expect(visit.role).toBe('helper');
  await press('Remove from this journey');
  await press('Remove');
  await screen.findByText('Ben was removed');
  expect(visit.role).toBeNull();
});

test('a newcomer follows the link through sign-in, gives a name and arrives', async () => {
  const { token } = addInvitation(household().ada, 'helper');
  await renderApp(`/join#token=${token}`);
  await screen.findByText(/Only Ada sees the farewell album/);
  await press('Sign in to join');
  expect(await screen.findByText(/bring you back to the invitation/)).toBeOnTheScreen();
  await signInByLink('cy@example.com');
  await fill('Your name', 'Cy');
  expect(backend.visits).toEqual([]);
  await press('Join this journey');
  await screen.findByText('Would you like reminders?');
  await press('Not now');
  await screen.findByText('You’re helping');
  expect(screen.getByText('Ski suit')).toBeOnTheScreen();

  await renderApp(`/join#token=${token}`);
  await screen.findByText('You are already in this journey');
  await press('Open the journey');
  await screen.findByText('Ski suit');

  await renderApp(`/join#token=${token}`, { as: backend.accounts.get('ben@example.com') });
  await screen.findByText('This invitation no longer works');
});

test('the owner is told whose link it is, and a watcher becomes a helper by it', async () => {
  const { ada, ben } = household('watcher');
  const link = `/join#token=${addInvitation(ada, 'helper').token}`;
  await renderApp(link, { as: ada });
  await screen.findByText('This is your own journey');
  expect(control('Join this journey')).toBeNull();

  await renderApp(link, { as: ben });
  await press('Join this journey');
  expect(await screen.findByText('You’re helping')).toBeOnTheScreen();
});

test('an assigned item names its person, and a helper ticks it but cannot re-plan', async () => {
  const { ada, ben } = household('helper');
  await renderApp(`/items/${SKIS}`, { as: ada });
  await press(/^Assigned to/);
  await press('Ben');
  await waitFor(() => expect(skisOf(ada).assigneeId).toBe(ben.user.id));

  await visitAda(ben);
  await renderApp('/checklists/clothing');
  await screen.findByText(/for Ben/);
  expect([control(/^Options/), control(/^Add an item/)]).toEqual([null, null]);
  await press('Ski suit', 'checkbox');
  await screen.findByText('Done by Ben');

  await renderApp('/plan');
  await screen.findByText('Not part of your role');
  await renderApp('/settings');
  await screen.findByText('Tidy together');
  expect([control(/^Start date/), control('Your plan')]).toEqual([null, null]);
});

test('a watcher has no controls, and sees a tick as soon as the server tells of it', async () => {
  const { ada, ben } = household('watcher');
  await visitAda(ben);
  await renderApp(`/items/${SKIS}`);
  await screen.findByText('You’re watching');
  const names = screen
    .getAllByRole('button')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  expect(names.filter(Boolean)).toEqual(['Back']);
  expect(screen.queryByLabelText('Notes')).toBeNull();

  await pass(2000);
  ada.server.edit(tickItem({ id: SKIS }, new Date()));
  await serverSays({ type: 'moved', journeyId: ada.user.journeyId });
  await screen.findByText('Done today');
  await renderApp('/checklists/clothing');
  await screen.findByText('Kimono');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a link to an item of another journey opens it there', async () => {
  await renderApp(`/items/${SKIS}`, { as: household('helper').ben });
  await screen.findByRole('heading', { name: 'Ski suit' });
  expect(screen.getByText('Ada’s journey')).toBeOnTheScreen();
});

test('a push about another journey opens in it', async () => {
  const { ada, ben } = household('helper');
  await renderApp(`/push/bags/${SKIS}?journey=${ada.user.journeyId}`, { as: ben });
  await screen.findByRole('button', { name: 'New bag' });
  expect(screen.getByText('Ada’s journey')).toBeOnTheScreen();
});

test('a helper’s whole sitting is recorded, while the Profile stays their own', async () => {
  const { ada, ben } = household('helper');
  await visitAda(ben);
  await press('Start tidying');
  await press(/^Begin/);
  await press(/^(Skip|Next)/);
  await waitFor(() => expect(ada.server.journey().sittings).toHaveLength(1));
  await press(/^(Skip|Next)/);
  await press(/^Keep/);
  await press(/^(Skip|Next)/);
  await waitFor(() => expect(ada.server.journey().sittings).toMatchObject([{ kept: 1 }]));

  await renderApp('/profile');
  expect(await screen.findByText('Farewell album')).toBeOnTheScreen();
});

test('news of a join opens the people of that journey', async () => {
  const { ada, ben } = household('helper');
  addNotification({
    kind: 'joined',
    actor: { id: ben.user.id, displayName: 'Ben', avatarPhotoId: null, avatarUrl: null },
    payload: { journeyId: ada.user.journeyId, joinedAs: 'helper' },
  });
  await renderApp('/notifications', { as: ada });
  await press(/Ben joined your journey/);
  expect(await screen.findByRole('button', { name: /Ben.*Helper/ })).toBeOnTheScreen();
});
