import { randomUUID } from 'node:crypto';
import { jpegOf } from '../jpeg';
import { disk } from './files';

/** What the user answers and picks. `asked` lists the permissions that the app requested. */
export const camera = {};

export function resetCamera(): void {
  Object.assign(camera, {
    permission: 'granted',
    errorCode: null,
    picks: [jpegOf(4032, 3024)],
    asked: [],
  });
}

async function pick({ selectionLimit = 1 }) {
  if (camera.errorCode) return { errorCode: camera.errorCode };
  const assets = camera.picks.slice(0, selectionLimit).map((bytes, n) => {
    const uri = `file:///cache/${randomUUID()}`;
    disk.files.set(uri, bytes);
    return { uri, fileName: `IMG_${n + 1}.jpg` };
  });
  return assets.length > 0 ? { assets } : { didCancel: true };
}

export const imagePicker = { launchCamera: pick, launchImageLibrary: pick };

export const permissions = {
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.permission.CAMERA' },
    ANDROID: { CAMERA: 'android.permission.CAMERA' },
  },
  async request(permission) {
    camera.asked.push(permission);
    return camera.permission;
  },
};
