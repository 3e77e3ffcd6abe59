import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { findItem, itemsOf, setHome, writeNotes } from '@tidy/domain';
import { journeyStorage } from '@/data/storage/journey-storage';
import { addMember, pass, pickDay, press, renderApp, setDiskFull, setOnline } from '@/testing';

const user = userEvent.setup();
const notes = () => screen.findByLabelText('Notes');
const home = () => screen.findByLabelText('Where it lives');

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

test('another device’s words wait for a pause in the typing, and leave the caret where it was', async () => {
  const { ada, item, stored } = await openItem();
  await setOnline(false);
  await fireEvent.changeText(await notes(), 'Men');
  ada.server.edit(writeNotes(item, 'Two bags'));
  await setOnline(true);
  await waitFor(() => expect(stored().notes).toBe('Men\nTwo bags'));
  expect(await notes()).toHaveDisplayValue('Men');

  await fireEvent.changeText(await notes(), 'Mend');
  const selection = { start: 4, end: 4 };
  await fireEvent(await notes(), 'selectionChange', { nativeEvent: { selection } });
  await pass(5000);
  await waitFor(() => expect(stored().notes).toBe('Mend\nTwo bags'));
  expect((await screen.findByDisplayValue(/^Mend\sTwo bags$/)).props).toMatchObject({ selection });
});

test('a home is saved without any timer, also with a space at its end', async () => {
  const { path } = await openItem();
  await setOnline(false);
  await fireEvent.changeText(await home(), 'Old place ');
  await pass(0);
  expect(screen.getByText(/1 change saved here/)).toBeOnTheScreen();
  await pass(5000);
  expect((await home()).props.value).toBe('Old place ');
  await renderApp(path);
  expect((await home()).props.value).toBe('Old place');
});

test('a home that lost to another device is offered back', async () => {
  const { ada, item, stored } = await openItem();
  await setOnline(false);
  await user.paste(await home(), 'Hall');
  await pass(5000);
  ada.server.edit(setHome(item, 'Loft'));
  await setOnline(true);

  await screen.findByText(`Another device changed “Where it lives” on ${item.title}`);
  await screen.findByDisplayValue('Loft');
  await press('Use mine');
  await waitFor(() => expect(stored().home).toBe('Hall'));
});

test('a home that was never saved does not replace a newer one, and is offered back', async () => {
  const { ada, item, path, stored } = await openItem();
  ada.server.edit(setHome(item, 'New place'));
  await pass(60_000);
  await renderApp('/');
  journeyStorage(ada.user, ada.user.journeyId).store.set(`draft.home.${item.id}`, 'Old place ');
  await renderApp(path);

  expect(await screen.findByText('Old place')).toBeOnTheScreen();
  await screen.findByDisplayValue('New place');
  await press('Back');
  await pass(5000);
  expect(stored().home).toBe('New place');
});

test('an overlong note says so in the footer, and leaving asks', async () => {
  await openItem();
  await user.paste(await notes(), 'x'.repeat(1050));
  expect(screen.getByText(/^Not saved: This is too long/, { hidden: true })).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  expect(await notes()).toHaveDisplayValue('x'.repeat(1050));

  await press('Back');
  await press('Discard it');
  await waitFor(() => expect(screen.queryByLabelText('Notes')).toBeNull());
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
