import { act, screen } from '@testing-library/react-native';
import { openLive } from '@tidy/api/live';
import { addItem, itemsOf } from '@tidy/domain';
import { addGuest, addMember, press, renderApp } from '@/testing';

export const SKIS = '00000000-0000-4000-8000-00000000ffff';

export const skisOf = ({ server }) =>
  itemsOf(server.journey().categories[0]).find(({ id }) => id === SKIS);

/** Only Ada's journey has the item "Ski suit", and Ben has the given role in it. */
export function household(role?: string) {
  const keep = ({ type }) => type !== 'item';
  const ada = addMember({ keep });
  const ben = addMember({ email: 'ben@example.com', displayName: 'Ben', keep });
  for (const [id, title] of [
    [SKIS, 'Ski suit'],
    [SKIS.replace('ffff', 'fffe'), 'Kimono'],
  ]) {
    ada.server.edit(addItem(ada.server.journey().categories[0].subCategories[0], id, title));
  }
  return { ada, ben, visit: role && addGuest(ada, ben, role) };
}

export async function visitAda(ben) {
  await renderApp('/journeys', { as: ben });
  await press(/Ada’s journey/);
  await screen.findByText(/^Good morning/);
}

/** For a test file that has mocked `openLive`. */
export const serverSays = (event) => act(() => openLive.mock.lastCall[0].onEvent(event));
