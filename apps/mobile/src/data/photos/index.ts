export { fileName, keepImage, readImage, type PhotoVariant } from './image-files';

export type { DevicePhotos } from './device-photos';

export { photosAt } from './places';
export { useDevicePhotos, useItemPhotos, useQueuedPhotos, useUnsentPhotoCount } from './hooks';
export { itemPhotos, nextAttemptAt, type ItemPhoto } from './item-photos';
export { byTimeTaken, type QueuedPhoto } from './queue';
export { usePhotoUpkeep } from './use-photo-upkeep';
export { useDeletedPhotos } from './deleted-photos';
