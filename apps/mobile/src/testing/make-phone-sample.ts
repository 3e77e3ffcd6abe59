// e2e/testing/make-samples.ts runs this under Jest, the only place here where the phone's code runs.
import { screen } from '@testing-library/react-native';
import { itemsOf, tickItem } from '@tidy/domain';
import { addMember, fill, press, renderApp, setOnline } from '.';
import { savePhoneStore } from './phone-store';

test('a phone holds a tick from the server, and an unsent note and photo', async () => {
  const ada = addMember();
  const [item] = itemsOf(ada.server.journey().categories[0]);
  ada.server.edit(tickItem(item, new Date()));
  await renderApp(`/items/${item.id}`, { as: ada });
  await screen.findByRole('heading', { name: item.title });
  await setOnline(false);
  await fill('Notes', 'Written offline');
  await press('Add photo, before');
  await press('Choose from library');
  expect(await screen.findByRole('button', { name: 'Before photo 1, Pending' })).toBeOnTheScreen();
  savePhoneStore(process.env.SAMPLES);
});
