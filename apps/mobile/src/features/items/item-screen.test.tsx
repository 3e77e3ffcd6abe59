import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { findItem, itemsOf, writeNotes } from '@tidy/domain';
import { addMember, pass, pickDay, press, renderApp, setDiskFull, setOnline } from '@/testing';

const user = userEvent.setup();
const notes = () => screen.findByLabelText('Notes');

async function openItem(categoryIndex = 0) {
  const ada = addMember();
  const [item] = itemsOf(ada.server.journey().categories[categoryIndex]);
  const path = `/items/${item.id}`;
  await renderApp(path, { as: ada });
  await screen.findByRole('heading', { name: item.title });
  return { ada, item, path, stored: () => findItem(ada.server.journey(), item.id).item };
}

test('the reminder and done are saved', async () => {
  const { stored } = await openItem();
  await user.press(screen.getByRole('switch', { name: 'Remind me', checked: true }));
  await press('Mark done');
  expect(await screen.findByText('Done today')).toBeOnTheScreen();
  await waitFor(() => expect(stored()).toMatchObject({ done: true, reminderOn: false }));
});

test('the day chosen in the phone’s own picker becomes the due date', async () => {
  const { stored } = await openItem();
  await press(/^Due date/);
  await pickDay('Due date', '2027-03-20');
  await press('Save');
  expect(await screen.findByText('20 March')).toBeOnTheScreen();
  await waitFor(() => expect(stored().dueDate).toBe('2027-03-20'));
});

test('notes save as they are typed, and when the screen is left mid-word', async () => {
  const { stored } = await openItem();
  await fireEvent.changeText(await notes(), 'Two bags');
  await waitFor(() => expect(stored().notes).toBe('Two bags'));

  await fireEvent.changeText(await notes(), 'Two bags to don');
  await press('Back');
  await waitFor(() => expect(stored().notes).toBe('Two bags to don'));
});

test('an overlong note stays in the field with its error, also after a restart', async () => {
  const { stored, path } = await openItem();
  await user.paste(await notes(), '🧦'.repeat(1001));
  await pass(5000);
  await renderApp(path);

  expect(await notes()).toHaveDisplayValue('🧦'.repeat(1001));
  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten it to 1,000 characters/);
  expect(stored().notes).toBe('');
  await user.paste(await notes(), '🧦'.repeat(1000));
  await waitFor(() => expect(stored().notes).toBe('🧦'.repeat(1000)));
});

test('a note that the device cannot store stays in the field, and is saved once there is room', async () => {
  const { stored } = await openItem();
  setDiskFull(true);
  await user.paste(await notes(), 'Top shelf');
  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t save that/);
  expect(await notes()).toHaveDisplayValue('Top shelf');

  setDiskFull(false);
  await press('Back');
  await waitFor(() => expect(stored().notes).toBe('Top shelf'));
});

test('a note that was also written on another device keeps both texts', async () => {
  const { ada, item, stored } = await openItem();
  await setOnline(false);
  await user.paste(await notes(), 'From the phone');
  await pass(5000);
  ada.server.edit(writeNotes(item, 'From the tablet'));
  await setOnline(true);

  await waitFor(() => expect(stored().notes).toBe('From the phone\nFrom the tablet'));
  expect(await screen.findByDisplayValue(/From the phone\sFrom the tablet/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Another device/)).toBeNull();
});

test('an item of a locked category shows its tip and offers no change', async () => {
  await openItem(1);
  expect(screen.getByText(/^Take them all off the shelf/)).toBeOnTheScreen();
  expect(screen.getByText('Finish the previous category first')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
});

test('a link to an item that is gone says so and leads to the checklists', async () => {
  await renderApp('/items/gone', { as: addMember() });
  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
  await press('Go to your checklists');
  expect(await screen.findByRole('heading', { name: 'Checklists' })).toBeOnTheScreen();
});
