import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { jpegOf } from '../jpeg';
import { disk } from './files';

// Follows react-native-image-picker's ImagePickerManager.mm and Utils.java.

export const camera = {};

/** The library keeps one callback, so each launch replaces that of the launch before. */
let latest;
const unanswered = [];

export function resetCamera(): void {
  for (const { call } of unanswered.splice(0)) call.resolve({ didCancel: true });
  Object.assign(camera, {
    permission: 'granted',
    errorCode: null,
    /** What the user chooses. With none they back out, by a swipe where that is possible. */
    picks: [jpegOf(4032, 3024)],
    /** Holds each answer back until `answerPicker`, as for a photo that is loading from iCloud. */
    slow: false,
    /** The permissions that the app requested. */
    asked: [],
    /** React Native ends the process when a callback is called twice. */
    aborted: false,
  });
}

function callBack(response): void {
  if (latest.called) camera.aborted = true;
  latest.called = true;
  latest.resolve(response);
}

function copyToCache(bytes): string {
  const prefix = Platform.OS === 'android' ? 'rn_image_picker_lib_temp_' : '';
  const uri = `file:///cache/${prefix}${randomUUID()}.jpg`;
  disk.files.set(uri, bytes);
  return uri;
}

function answer({ source, selectionLimit = 1, presentationStyle = 'pageSheet' }): void {
  if (camera.errorCode) return callBack({ errorCode: camera.errorCode });
  const assets = camera.picks.slice(0, selectionLimit).map((bytes, n) => {
    if (Platform.OS === 'android' && source === 'library') copyToCache(bytes);
    return { uri: copyToCache(bytes), fileName: `IMG_${n + 1}.jpg` };
  });
  if (assets.length > 0) return callBack({ assets });
  callBack({ didCancel: true });
  const swiped =
    Platform.OS === 'ios' && source === 'library' && presentationStyle !== 'fullScreen';
  if (swiped) callBack({ didCancel: true });
}

export function answerPicker(): void {
  unanswered.splice(0).forEach(answer);
}

/** Android's camera app writes its photo even when nobody is left to hear of it. */
export function dropPhoto(): void {
  if (Platform.OS === 'android') copyToCache(camera.picks[0]);
}

function launch(options) {
  latest = Promise.withResolvers();
  unanswered.push({ ...options, call: latest });
  if (!camera.slow) answerPicker();
  return latest.promise;
}

export const imagePicker = {
  launchCamera: (options) => launch({ ...options, source: 'camera' }),
  launchImageLibrary: (options) => launch({ ...options, source: 'library' }),
};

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
