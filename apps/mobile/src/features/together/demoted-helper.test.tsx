import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp, setOnline } from '@/testing';
import { household, SKIS, visitAda } from './testing/household';

jest.mock('@tidy/api/live', () => ({ openLive: jest.fn(() => () => {}) }));

test('ticks that the new role refuses are named, together on the list and each on its item', async () => {
  const { ben, visit } = household('helper');
  await visitAda(ben);
  await setOnline(false);
  await renderApp('/checklists/clothing');
  for (const title of ['Kimono', 'Ski suit']) await press(title, 'checkbox');
  visit.role = 'watcher';
  await setOnline(true);
  await renderApp('/checklists/clothing');
  await screen.findByText(/doesn’t allow your change to Kimono and 1 more$/);

  await renderApp(`/items/${SKIS}`);
  await screen.findByText(/doesn’t allow your change to Ski suit$/);
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText(/doesn’t allow/)).toBeNull());
});
