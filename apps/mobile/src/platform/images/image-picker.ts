import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { create } from 'zustand';
import { deviceStore } from '../storage/device-store';
import { parseOwnJson } from '../storage/own-json';
import type { ImageSource, Picked, PickRequest } from './chosen-image';
import { deleteStrayCopies, holdImage } from './picker-files';

export { releaseImage } from './picker-files';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// As a sheet, iOS's library answers twice when it is swiped away, and React Native then aborts.
const OPTIONS = { mediaType: 'photo', presentationStyle: 'fullScreen' } as const;

/** iOS's library answers while it is still sliding away, when a sheet beneath it cannot close. */
const SLIDE_AWAY_MS = 500;

const UNDER_WAY_KEY = 'pick-under-way';
/** After this long, someone who opens the app has come for something else. */
const RETURN_WITHIN_MS = 30 * 60_000;

/** The picker that is showing, or that has closed and is still loading what was chosen. */
export const useOpenPicker = create<ImageSource | undefined>(() => undefined);

/** The system's photo picker hands over only what the user chose, so it needs no permission. */
async function launch({ source, most }: PickRequest): Promise<Picked> {
  if (source === 'camera') {
    const status = await request(CAMERA);
    if (status !== 'granted') return status === 'unavailable' ? status : 'denied';
  }
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit: most }));
  if (Platform.OS === 'ios' && source === 'library') {
    await new Promise((resolve) => setTimeout(resolve, SLIDE_AWAY_MS));
  }
  if (errorCode) return errorCode === 'permission' ? 'denied' : 'unavailable';
  return assets.flatMap(holdImage);
}

function noteUnderWay(pick: PickRequest | null): void {
  try {
    if (pick) deviceStore.set(UNDER_WAY_KEY, JSON.stringify({ pick, at: Date.now() }));
    else deviceStore.remove(UNDER_WAY_KEY);
  } catch (error) {
    // A full device is reported when the photo is stored, where it can be tried again.
    console.warn(error);
  }
}

/** One at a time: the library keeps only the latest callback, and would call that one twice. */
export async function pickImages(pick: PickRequest): Promise<Picked> {
  if (useOpenPicker.getState()) return [];
  useOpenPicker.setState(pick.source);
  noteUnderWay(pick);
  try {
    return await launch(pick);
  } finally {
    noteUnderWay(null);
    deleteStrayCopies();
    useOpenPicker.setState(undefined);
  }
}

/**
 * Removes the picker's leftover files, and returns the pick that was under way if the system closed
 * the app.
 */
export function takeInterruptedPick(): PickRequest | undefined {
  if (useOpenPicker.getState()) return undefined;
  deleteStrayCopies();
  const stored = deviceStore.get(UNDER_WAY_KEY);
  if (stored === null) return undefined;
  noteUnderWay(null);
  const { pick, at } = parseOwnJson<{ pick: PickRequest; at: number }>(stored);
  return Date.now() - at < RETURN_WITHIN_MS ? pick : undefined;
}

/** Null where the app cannot open them. */
export const openAppSettings: (() => Promise<void>) | null = () => Linking.openSettings();
