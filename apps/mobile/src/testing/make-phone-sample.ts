// `npm run samples` runs this under Jest, the only place here where the phone's code runs.
import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { itemsOf, tickItem } from '@tidy/domain';
import { everyKindOfEdit, memoryServer } from '@tidy/sync/testing';
import { addGuest, addMember, fill, pass, press, renderApp, setOnline } from '.';
import { savePhoneStore } from './phone-store';

jest.mock('@tidy/api/live', () => ({ openLive: () => () => {} }));

test('a phone holds three journeys, a sitting under way, and an unsent note and photo', async () => {
  const ada = addMember();
  const [item, second] = itemsOf(ada.server.journey().categories[0]);
  ada.server.edit(tickItem(item, new Date()));
  for (const editsFor of everyKindOfEdit(new Date(), randomUUID)) {
    ada.server.edit(editsFor(ada.server.journey()));
  }
  ada.server.addFarewellPhoto(randomUUID(), ada.server.journey().farewells[0].id);
  ada.earlier = [memoryServer({ newId: randomUUID })];
  const bo = addMember({ email: 'bo@example.com', displayName: 'Bo', newId: randomUUID });
  addGuest(bo, ada, 'helper');

  await renderApp('/', { as: ada });
  for (const { journeyId } of [...ada.earlier, bo.server, ada.server]) {
    await renderApp(`/journeys/${journeyId}/home`);
    await screen.findByText(/^Good morning/);
    await pass(1000);
  }
  await setOnline(false);
  await renderApp(`/items/${second.id}`);
  await press('Start tidying');
  await press('Begin');
  await renderApp(`/items/${item.id}`);
  await fill('Notes', 'Written offline');
  await press('Add photo, before');
  await press('Choose from library');
  expect(await screen.findByRole('button', { name: 'Before photo 1, Pending' })).toBeOnTheScreen();
  await savePhoneStore(process.env.SAMPLES);
});
