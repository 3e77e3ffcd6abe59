import { File, Paths } from 'expo-file-system';
import type { Asset } from 'react-native-image-picker';
import type { ChosenImage } from './chosen-image';

// The picker's copies still hold each photo's location, so none stays longer than it is needed.

/** How react-native-image-picker names its files in Android's cache folder. */
const PICKER_PREFIX = 'rn_image_picker_lib_temp_';

const namesInUse = new Set<string>();

/** Keeps the picker's file until `releaseImage`. */
export function holdImage({ uri, fileName = '' }: Asset): ChosenImage[] {
  if (uri === undefined) return [];
  const file = new File(uri);
  namesInUse.add(file.name);
  return [{ name: fileName, uri, byteLength: file.size, bytes: () => file.bytes() }];
}

export function releaseImage({ uri }: ChosenImage): void {
  if (!uri?.startsWith('file:')) return;
  const file = new File(uri);
  namesInUse.delete(file.name);
  if (file.exists) file.delete();
}

/** On Android the picker copies each chosen photo twice, and tells of only one copy. */
export function deleteStrayCopies(): void {
  try {
    for (const file of Paths.cache.list()) {
      if (file.name.startsWith(PICKER_PREFIX) && !namesInUse.has(file.name)) file.delete();
    }
  } catch (error) {
    // The system may be emptying the same folder. What is left goes the next time.
    console.warn(error);
  }
}
