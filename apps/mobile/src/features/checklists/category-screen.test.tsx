import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addItem, deleteItem, findCategory, itemsOf, markAllDone } from '@tidy/domain';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { addMember, leaveAndReturn, press, renderApp, setDiskFull, setOnline } from '@/testing';

jest.mock('expo-haptics');

const user = userEvent.setup();
const checkbox = (name) => screen.findByRole('checkbox', { name });
const SCARVES = '00000000-0000-4000-8000-00000000aaaa';

async function openClothing(arrange = (_clothing) => []) {
  const ada = addMember();
  const stored = () => findCategory(ada.server.journey(), 'clothing');
  const titles = itemsOf(stored()).map(({ title }) => title);
  ada.server.edit(arrange(stored()));
  await renderApp('/checklists/clothing', { as: ada });
  await checkbox(titles[0]);
  return { ada, stored, titles };
}

const withScarves = (clothing) => addItem(clothing.subCategories[0], SCARVES, 'Scarves');
const allButThree = (clothing) => markAllDone(clothing, new Date()).slice(3);

beforeEach(() => {
  jest.mocked(Haptics.impactAsync).mockClear().mockResolvedValue();
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();
});

test('a screen reader finds a row by name, role and state, can tick it, and hears the result', async () => {
  const { titles, stored } = await openClothing();
  await user.press(screen.getByRole('checkbox', { name: titles[0], checked: false }));

  expect(await screen.findByRole('checkbox', { name: titles[0], checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Clothing, 10% done' })).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(stored().doneCount).toBe(1));
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    `${titles[0]} done`,
    { queue: true },
  );
});

test('Undo takes a tick back', async () => {
  const { titles } = await openClothing();
  await user.press(await checkbox(titles[1]));
  await press('Undo');
  expect(await screen.findByText(/^0 of 10/)).toBeOnTheScreen();
});

test('a tick that the device cannot store is taken back and explained', async () => {
  const { titles } = await openClothing();
  setDiskFull(true);
  await user.press(await checkbox(titles[0]));
  expect(await screen.findByText(/couldn’t save that/)).toBeOnTheScreen();
  expect(await checkbox(titles[0])).not.toBeChecked();
});

test('offline, it says how many changes are waiting', async () => {
  const { titles } = await openClothing();
  await setOnline(false);
  await user.press(await checkbox(titles[0]));
  await user.press(await checkbox(titles[1]));
  expect(await screen.findByText("You're offline · 2 changes saved here")).toBeOnTheScreen();
});

test('a blank or overlong title is refused with its cause, and the text outlives the sheet', async () => {
  await openClothing();
  await press(/^Add an item/);
  await press('Add');
  expect(screen.getByRole('alert')).toHaveTextContent('This can’t be blank.');

  await user.paste(screen.getByLabelText('Title'), 'x'.repeat(81));
  await press('Add');
  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten it to 80 characters/);
  await press('Close');
  await press(/^Add an item/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(81));
});

test('an item with an unknown key can be renamed and deleted, unlike one of the method', async () => {
  const { titles } = await openClothing((clothing) => [
    ...withScarves(clothing),
    { type: 'item', id: SCARVES, set: { templateKey: 'clothing.wardrobe.capes' } },
  ]);
  const offered = () => screen.queryAllByText(/^(Rename|Delete)$/);
  await press('Options for Scarves');
  expect(offered()).toHaveLength(2);
  await press('Close');
  await press(`Options for ${titles[0]}`);
  await screen.findByText('Change due date');
  expect(offered()).toEqual([]);
});

test('an own item is added at the end, renamed, deleted and brought back', async () => {
  const { stored } = await openClothing();
  await press(/^Add an item/);
  await user.paste(screen.getByLabelText('Title'), '  Scarfs ');
  await press('Add');
  await press('Options for Scarfs');
  await press('Rename');
  await user.paste(screen.getByLabelText('Title'), 'Scarves');
  await press('Save');
  await waitFor(() => expect(itemsOf(stored()).at(-1).title).toBe('Scarves'));

  await press('Options for Scarves');
  await press('Delete');
  await screen.findByText('Scarves deleted');
  expect(screen.queryByRole('checkbox', { name: 'Scarves' })).toBeNull();
  await press('Undo');
  expect(await checkbox('Scarves')).toBeOnTheScreen();
});

test('a default item can be neither renamed nor deleted, but one can own none of it', async () => {
  const { titles, stored } = await openClothing();
  await press(`Options for ${titles[0]}`);
  expect(screen.queryByRole('button', { name: /^(Rename|Delete)$/ })).toBeNull();
  await press("I don't have any");
  await waitFor(() => expect(itemsOf(stored())[0]).toMatchObject({ done: true, noneOwned: true }));
});

test('an item moves into an own sub-category, which cannot then be deleted with it', async () => {
  const { titles, stored } = await openClothing();
  await press('Options for Clothing');
  await press('Add a sub-category');
  await user.paste(screen.getByLabelText('Name'), 'Attic');
  await press('Add');
  await screen.findByRole('heading', { name: 'Attic' });
  await press(`Options for ${titles[0]}`);
  await press('Move to another sub-category');
  await press('Attic');
  await waitFor(() => expect(stored().subCategories[1]?.items[0]?.title).toBe(titles[0]));

  await press('Options for sub-category Attic');
  await press('Delete');
  expect(await screen.findByText(/Move them out first/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Attic' })).toBeOnTheScreen();
});

test('items are reordered with buttons', async () => {
  const { titles, stored } = await openClothing();
  await press('Options for Clothing');
  await press('Reorder items');
  await press(`Move ${titles[0]} down`);
  await waitFor(() =>
    expect(itemsOf(stored()).map(({ title }) => title)).toEqual([
      titles[1],
      titles[0],
      ...titles.slice(2),
    ]),
  );
});

test('an item stays where it is dropped', async () => {
  const { stored } = await openClothing();
  const [first, second, third, ...rest] = itemsOf(stored());
  await press('Options for Clothing');
  await press('Reorder items');
  const data = [third, first, second, ...rest];
  await fireEvent(await screen.findByTestId('sortable'), 'dragEnd', {
    data,
    fromIndex: 2,
    toIndex: 0,
  });
  await waitFor(() =>
    expect(itemsOf(stored()).map(({ id }) => id)).toEqual(data.map(({ id }) => id)),
  );
});

test('a category’s due date moves its items, and can be reset', async () => {
  await openClothing();
  await press('Options for Clothing');
  await press('Change due date');
  await press('Tomorrow');
  expect(await screen.findAllByText('Due tomorrow')).toHaveLength(10);

  await press('Options for Clothing');
  await press('Change due date');
  await press('Use the suggested date');
  expect(await screen.findAllByText('Due 8 March')).toHaveLength(10);
});

test('a locked category can be read but not changed', async () => {
  await renderApp('/checklists/books', { as: addMember() });
  expect(await screen.findByText('Finish the previous category first')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Unread' })).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { disabled: true })).toEqual(
    screen.getAllByRole('checkbox'),
  );
  expect(screen.queryByRole('button', { name: /^(Add|Options)/ })).toBeNull();
});

test('"Mark all done" earns the badge and leads on to the next category', async () => {
  await openClothing();
  await press('Options for Clothing');
  await press('Mark all done');
  expect(await screen.findByRole('heading', { name: 'Clothing complete' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Clothing badge' })).toBeOnTheScreen();
  await press('Go on to Books');
  expect(await screen.findByRole('button', { name: 'Add an item to Read' })).toBeOnTheScreen();
});

test('undoing "Mark all done" reopens only what it ticked', async () => {
  await openClothing(allButThree);
  await press('Options for Clothing');
  await press('Mark all done');
  await press('Undo');
  expect(await screen.findByText(/^7 of 10/)).toBeOnTheScreen();
});

test('deleting the last open item completes the category', async () => {
  await openClothing((clothing) => [
    ...withScarves(clothing),
    ...markAllDone(clothing, new Date()),
  ]);
  await press('Options for Scarves');
  await press('Delete');
  expect(await screen.findByRole('heading', { name: 'Clothing complete' })).toBeOnTheScreen();
});

test('a category completed on another device does not interrupt this one', async () => {
  const { ada, stored } = await openClothing();
  ada.server.edit(markAllDone(stored(), new Date()));
  await leaveAndReturn();
  expect(await screen.findByText('Completed today')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Clothing complete' })).toBeNull();
});

test('a new title for an item that is gone for good is refused, and comes back as a new item', async () => {
  const { ada, stored } = await openClothing(withScarves);
  await setOnline(false);
  await press('Options for Scarves');
  await press('Rename');
  await user.paste(screen.getByLabelText('Title'), 'Silk scarves');
  await press('Save');
  await checkbox('Silk scarves');
  ada.server.edit(deleteItem({ id: SCARVES }));
  ada.server.erase(SCARVES);
  await setOnline(true);

  await screen.findByText('Not saved: what you changed is no longer available');
  await press('Add to Clothing');
  await waitFor(() => expect(itemsOf(stored()).at(-1).title).toBe('Silk scarves'));
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});
