import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { ChosenImage, ImageSource, Picked } from './chosen-image';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

/** iOS's library answers while it is still sliding away, when a sheet beneath it cannot close. */
const SLIDE_AWAY_MS = 500;

function toChosen({ uri, fileName = '' }: Asset): ChosenImage[] {
  if (uri === undefined) return [];
  const file = new File(uri);
  return [{ name: fileName, uri, byteLength: file.size, bytes: () => file.bytes() }];
}

/** The system's photo picker hands over only what the user chose, so it needs no permission. */
export async function pickImages(source: ImageSource, most: number): Promise<Picked> {
  if (source === 'camera') {
    const status = await request(CAMERA);
    if (status !== 'granted') return status === 'unavailable' ? status : 'denied';
  }
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: most }));
  if (errorCode) return errorCode === 'permission' ? 'denied' : 'unavailable';
  if (Platform.OS === 'ios' && source === 'library' && assets.length > 0) {
    await new Promise((resolve) => setTimeout(resolve, SLIDE_AWAY_MS));
  }
  return assets.flatMap(toChosen);
}

/** The picker's copy still holds the photo's location, so it goes once the app has its own. */
export function releaseImage({ uri }: ChosenImage): void {
  if (uri?.startsWith('file:') && new File(uri).exists) new File(uri).delete();
}

/** Null where the app cannot open them. */
export const openAppSettings: (() => Promise<void>) | null = () => Linking.openSettings();
