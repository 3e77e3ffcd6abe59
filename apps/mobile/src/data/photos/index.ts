export { fileName, keepImage, type PhotoVariant } from './album';
export { findBestPair } from './best-pair';
export type { DevicePhotos } from './device-photos';
export { farewellPhoto } from './farewell-photo';
export { photosAt } from './places';
export {
  useDevicePhotos,
  useItemPhotos,
  usePhotoUri,
  useQueuedPhotos,
  useUnsentPhotoCount,
} from './hooks';
export { itemPhotos, nextAttemptAt, type ItemPhoto } from './item-photos';
export type { QueuedPhoto } from './queue';
export { usePhotoUpkeep } from './use-photo-upkeep';
export { useDeletedPhotos } from './deleted-photos';
