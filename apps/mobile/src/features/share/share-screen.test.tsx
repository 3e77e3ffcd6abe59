import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { itemsOf } from '@tidy/domain';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { addMember, fill, press, renderApp, setOnline } from '@/testing';
import { disk } from '@/testing/native/files';

const IMAGE = 'file:///tmp/combined.jpg';
const sheet = Platform.OS === 'ios' ? jest.spyOn(Share, 'share') : shareAsync;
const shareButton = () => screen.getByRole('button', { name: 'Share image' });
const hidden = { includeHiddenElements: true };

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue(IMAGE);
  sheet.mockReset().mockResolvedValue({ action: 'dismissedAction' });
});

async function openShare(phases = ['before', 'after']) {
  const ada = addMember();
  const [item] = itemsOf(ada.server.journey().categories[0]);
  const ids = phases.map(() => randomUUID());
  phases.forEach((phase, nth) => ada.server.addPhoto(ids[nth], item.id, phase));
  const files = ids.map(
    (id) => `file:///documents/photos/${ada.user.id}.${ada.user.journeyId}/${id}.full.jpg`,
  );
  for (const file of files) disk.files.set(file, new Uint8Array(1));
  const path = `/share/${item.id}`;
  await renderApp(`/items/${item.id}`, { as: ada });
  await press('Share');
  await screen.findByText('Choose photos');
  return { path, files };
}

async function drawPhotos(count) {
  await waitFor(() => expect(screen.getAllByTestId('combined-photo')).toHaveLength(count));
  for (const photo of screen.getAllByTestId('combined-photo')) await fireEvent(photo, 'load');
}

test('the chosen photos go to the share sheet as one JPEG, offline too', async () => {
  await openShare();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  expect(shareButton()).toBeDisabled();

  await setOnline(false);
  await press('Before photo 1', 'checkbox');
  await press('After photo 1', 'checkbox');
  await press('Story', 'radio');
  await fill('A few words', 'Three bags out ');
  await drawPhotos(2);
  await press('Share image');

  const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: 1080 / unit, height: 1920 / unit };
  expect(captureRef.mock.lastCall[1]).toEqual({ ...size, format: 'jpg', quality: 0.8 });
  expect(sheet.mock.calls).toEqual([
    Platform.OS === 'ios'
      ? [{ url: IMAGE, message: 'Three bags out' }]
      : [IMAGE, { mimeType: 'image/jpeg' }],
  ]);
  expect(screen.queryByText('The image could not be shared')).toBeNull();
});

test('four photos and 500 characters are the most', async () => {
  await openShare(['before', 'before', 'before', 'after', 'after']);
  for (const name of ['Before photo 1', 'Before photo 2', 'Before photo 3', 'After photo 2']) {
    await press(name, 'checkbox');
  }
  expect(screen.getByRole('checkbox', { name: 'After photo 1' })).toBeDisabled();
  await fill('A few words', '🧺'.repeat(500));
  await waitFor(() => expect(shareButton()).toBeEnabled());
  await fill('A few words', '🧺'.repeat(501));
  expect(screen.getByText('This is too long. Shorten it to 500 characters.')).toBeOnTheScreen();
  expect(shareButton()).toBeDisabled();
});

test('a box follows buttons and a finger, and survives a restart with the words', async () => {
  const { path } = await openShare();
  await press('Before photo 1', 'checkbox');
  await fill('A few words', 'Nearly there');
  await press(/^Cover private details/);
  const layout = { width: 400, height: 300 };
  await fireEvent(screen.getByTestId('cover-room'), 'layout', { nativeEvent: { layout } });
  for (const name of ['Add a box', 'Move left', 'Taller']) await press(name);
  const box = screen.getByRole('button', { name: 'Box 1' });
  await fireEvent(box, 'responderGrant', { nativeEvent: { pageX: 200, pageY: 200 } });
  await fireEvent(box, 'responderRelease', { nativeEvent: { pageX: 240, pageY: 140 } });

  await renderApp(path);
  expect(await screen.findByDisplayValue('Nearly there')).toBeOnTheScreen();
  await press('Before photo 1', 'checkbox');
  expect(screen.getAllByTestId('combined-cover')).toHaveLength(1);
  await press(/^Cover private details/);
  expect(screen.getByText('41% from the left, 20% down, 30% wide, 24% tall')).toBeOnTheScreen();
  await press('Remove box');
  expect(screen.queryByTestId('combined-cover', hidden)).toBeNull();
});

test('an image never goes out with a photo missing', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { files } = await openShare();
  disk.files.delete(files[1]);
  await setOnline(false);
  await press('After photo 1', 'checkbox');
  expect(await screen.findByText('A photo is not on this device yet')).toBeOnTheScreen();
  expect(shareButton()).toBeDisabled();

  disk.files.set(files[1], new Uint8Array(1));
  await press('Try again');
  await waitFor(() => expect(shareButton()).toBeEnabled());
  await press('Share image');
  expect(await screen.findByText('The image could not be shared')).toBeOnTheScreen();
  expect(sheet).not.toHaveBeenCalled();

  await drawPhotos(1);
  await press('Share image');
  expect(sheet).toHaveBeenCalledTimes(1);
});
