import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addItem, findItem, itemsOf } from '@tidy/domain';
import { imageMeta } from 'image-meta';
import { Linking, Platform } from 'react-native';
import { addMember, backend, mockApi, pass, press, refuse, renderApp, setOnline } from '@/testing';
import { jpegOf } from '@/testing/jpeg';
import { camera } from '@/testing/native/camera';
import { disk } from '@/testing/native/files';

const slot = (name) => screen.findByRole('button', { name });
const filesIn = (folder) => [...disk.files.keys()].filter((uri) => uri.includes(`/${folder}/`));

async function openItem(phases = []) {
  const ada = addMember();
  const [item, other] = itemsOf(ada.server.journey().categories[0]);
  const addElsewhere = (phase) => ada.server.addPhoto(randomUUID(), item.id, phase);
  phases.forEach(addElsewhere);
  const path = `/items/${item.id}`;
  await renderApp(path, { as: ada });
  await screen.findByRole('heading', { name: item.title });
  return {
    path,
    otherPath: `/items/${other.id}`,
    addElsewhere,
    stored: () => findItem(ada.server.journey(), item.id).item.photos,
  };
}

async function add(how = 'Choose from library') {
  await press('Add photo, before');
  await press(how);
}

test('a photo from the camera is asked for, shrunk, stripped and uploaded', async () => {
  const { stored } = await openItem();
  await add('Take photo');
  await waitFor(() => expect(stored()).toHaveLength(1));

  expect(camera.asked).toEqual([`${Platform.OS}.permission.CAMERA`]);
  const [{ bytes }] = backend.uploads.values();
  expect(imageMeta(bytes)).toMatchObject({ type: 'jpg', width: 2048, height: 1536 });
  expect(Buffer.from(bytes).includes('Helsinki')).toBe(false);
  expect(filesIn('cache')).toEqual([]);
});

test('the library asks for no permission, offers only the free places, and stops at four', async () => {
  await openItem(['before', 'before']);
  camera.picks = Array(5).fill(jpegOf(40, 30));
  await add();
  await slot(/^Before photo 4/);
  expect(await slot('Add photo, before')).toBeDisabled();
  expect(screen.getByText(/An item holds 4 before photos/)).toBeOnTheScreen();
  expect(screen.queryByText(/was not added/)).toBeNull();
  expect(camera.asked).toEqual([]);
});

test.each(['denied', 'blocked'])('a %s camera offers the library and settings', async (answer) => {
  await openItem();
  camera.permission = answer;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  await add('Take photo');
  await screen.findByText('Camera access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await press('Choose from library');
  expect(await slot(/^Before photo 1/)).toBeOnTheScreen();
});

test('denied photo access explains itself', async () => {
  await openItem();
  camera.errorCode = 'permission';
  await add();
  expect(await screen.findByText(/sees only the ones you choose/)).toBeOnTheScreen();
  expect(await slot('Open settings')).toBeOnTheScreen();
});

test('an offline photo outlives the picker’s file and a restart, and then uploads', async () => {
  const { path, stored } = await openItem();
  await setOnline(false);
  await add();
  await slot('Before photo 1, Pending');
  expect(filesIn('cache')).toEqual([]);

  await renderApp(path);
  await slot('Before photo 1, Pending');
  await screen.findByText("You're offline · 1 to send");
  await setOnline(true);
  await slot('Before photo 1');
  expect(stored()).toHaveLength(1);
});

test('a refused photo says why, and Retry sends it', async () => {
  const { stored } = await openItem();
  refuse('PUT /api/media', 'storage_full');
  await add();
  await slot('Before photo 1, Failed');
  expect(screen.getByText(/The server has no space.*within 1 minute/)).toBeOnTheScreen();
  mockApi.resetHandlers();
  await press('Retry');
  await waitFor(() => expect(stored()).toHaveLength(1));
});

test('a full device says so, and keeps the chosen photo for another try', async () => {
  await openItem();
  disk.full = true;
  await add();
  await screen.findByText(/This device has no space for it/);
  disk.full = false;
  await press('Try again');
  expect(await slot(/^Before photo 1/)).toBeOnTheScreen();
});

test('a photo of 100 megapixels is never decoded whole', async () => {
  await openItem();
  camera.picks = [jpegOf(10_000, 10_000)];
  await add();
  expect(await slot(/^Before photo 1/)).toBeOnTheScreen();
});

test('the picker’s copy of a refused photo goes with its notice', async () => {
  await openItem();
  camera.picks = [jpegOf(10_001, 10_000)];
  await add();
  await screen.findByText(/more than 100 megapixels/);
  expect(filesIn('cache')).toHaveLength(1);
  await press('Dismiss');
  expect(filesIn('cache')).toEqual([]);
});

test('a pending photo can be deleted and brought back', async () => {
  await openItem();
  await setOnline(false);
  await add();
  await press('Before photo 1, Pending');
  await press('Delete photo');
  await waitFor(() => expect(screen.getAllByText('0 of 4')).toHaveLength(2));
  await press('Undo');
  expect(await slot('Before photo 1, Pending')).toBeOnTheScreen();
});

test('an Undo that finds no room says so, by name and only on its item', async () => {
  const { stored, otherPath, addElsewhere } = await openItem(Array(4).fill('before'));
  await press('Before photo 1');
  await press('Delete photo');
  await waitFor(() => expect(stored()).toHaveLength(3));
  addElsewhere('before');
  await press('Undo');
  expect(
    await screen.findByText(/^A deleted photo of Tops and shirts could not come back/),
  ).toBeOnTheScreen();
  await renderApp(otherPath);
  await screen.findByLabelText('Notes');
  expect(screen.queryByText(/could not come back/)).toBeNull();
});

test('a pending photo whose item is deleted waits on the Dashboard, and can bring it back', async () => {
  const ada = addMember();
  const id = randomUUID();
  ada.server.edit(addItem(ada.server.journey().categories[0].subCategories[0], id, 'Scarves'));
  await renderApp(`/items/${id}`, { as: ada });
  await slot('Add photo, before');
  await pass(1000);
  await setOnline(false);
  await add();
  await slot('Before photo 1, Pending');
  await press('Options for Scarves');
  await press(/^Delete/);
  await setOnline(true);
  await waitFor(() => expect(findItem(ada.server.journey(), id)).toBeUndefined());

  await renderApp('/');
  await press('Bring the item back');
  await waitFor(() => expect(findItem(ada.server.journey(), id)?.item.photos).toHaveLength(1));
});

test('a screen reader moves the wipe', async () => {
  await openItem(['before', 'after']);
  await press('Compare before and after');
  const slider = await screen.findByRole('slider');
  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ text: '60% before, 40% after' });
});

test('signing out warns of a pending photo, and then wipes its files', async () => {
  await openItem();
  await setOnline(false);
  await add();
  await slot('Before photo 1, Pending');
  expect(filesIn('documents')).toHaveLength(2);

  await renderApp('/settings');
  await press('Sign out');
  await screen.findByText('1 photo is only on this device, and would be lost.');
  await press('Sign out anyway');
  await pass(1000);
  expect(filesIn('documents')).toEqual([]);
});
