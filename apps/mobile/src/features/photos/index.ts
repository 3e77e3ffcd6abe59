export { BestPair } from './best-pair';
export { HeldPhotos } from './held-photos';
export { ItemPhotosSection } from './item-photos-section';
export { Picture } from './picture';
