import { screen, waitFor } from '@testing-library/react-native';
import { findItem, itemsOf } from '@tidy/domain';
import { addMember, pass, press, renderApp } from '@/testing';
import { jpegOf } from '@/testing/jpeg';
import { answerPicker, camera } from '@/testing/native/camera';
import { disk } from '@/testing/native/files';
import { dieBehindCamera, leaveUntil } from '@/testing/phone';

const LOST = /The app was closed before your photo arrived/;
const cached = () => [...disk.files.keys()].filter((uri) => uri.includes('/cache/'));

async function openSheet() {
  const ada = addMember();
  const [item] = itemsOf(ada.server.journey().categories[0]);
  await renderApp(`/items/${item.id}`, { as: ada });
  await press('Add photo, before');
  return { item, uploaded: () => findItem(ada.server.journey(), item.id).item.photos };
}

test('backing out of the library leaves the sheet ready for another try', async () => {
  const { uploaded } = await openSheet();
  camera.picks = [];
  await press('Choose from library');
  await pass(1000);
  expect(camera.aborted).toBe(false);

  camera.picks = [jpegOf(40, 30)];
  await press('Choose from library');
  await waitFor(() => expect(uploaded()).toHaveLength(1));
});

test('while a photo is loading, the sheet shows that and opens no second picker', async () => {
  const { uploaded } = await openSheet();
  camera.slow = true;
  for (const button of ['Choose from library', 'Choose from library', 'Take photo']) {
    await press(button);
    await pass(1000);
  }
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeBusy();

  answerPicker();
  expect(camera.aborted).toBe(false);
  await waitFor(() => expect(uploaded()).toHaveLength(1));
});

test('a photo that arrives after the user closed the sheet is not added, and leaves no file', async () => {
  const { uploaded } = await openSheet();
  camera.slow = true;
  await press('Choose from library');
  await press('Close');
  answerPicker();
  await pass(5000);
  expect(screen.getAllByText('0 of 4')).toHaveLength(2);
  expect([uploaded(), cached()]).toEqual([[], []]);
});

test('of the picker’s copies, only one that waits for another try stays', async () => {
  const { uploaded } = await openSheet();
  disk.full = true;
  await press('Choose from library');
  await screen.findByText(/This device has no space for it/);
  disk.full = false;
  await press('Add photo, before');
  await press('Choose from library');
  await waitFor(() => expect(uploaded()).toHaveLength(1));
  expect(cached()).toHaveLength(1);

  await press('Try again');
  await waitFor(() => expect(uploaded()).toHaveLength(2));
  expect(cached()).toEqual([]);
});

test('a photo that was taken just before leaving the app is uploaded', async () => {
  const { uploaded } = await openSheet();
  camera.slow = true;
  await press('Take photo');
  await pass(5000);
  answerPicker();
  await leaveUntil(() => expect(uploaded()).toHaveLength(1));
});

describe('after the system closed the app behind the camera', () => {
  let item;
  beforeEach(async () => {
    ({ item } = await openSheet());
    camera.slow = true;
    await press('Take photo');
    await dieBehindCamera();
  });

  test('it comes back to the item and says so, once', async () => {
    await renderApp('/');
    expect(await screen.findByRole('button', { name: 'Add photo, before' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: item.title })).toBeOnTheScreen();
    expect(await screen.findByText(LOST)).toBeOnTheScreen();
    expect(cached()).toEqual([]);

    await renderApp('/');
    await screen.findAllByRole('heading');
    await pass(1000);
    expect(screen.queryByRole('button', { name: 'Add photo, before' })).toBeNull();
  });

  test.each([
    ['by a link', '/bags', 0],
    ['the next day', '/', 24 * 3_600_000],
  ])('a start %s is left alone', async (_how, path, later) => {
    jest.setSystemTime(Date.now() + later);
    await renderApp(path);
    await screen.findAllByRole('heading');
    await pass(1000);
    expect(screen.queryByRole('button', { name: 'Add photo, before' })).toBeNull();
  });
});
