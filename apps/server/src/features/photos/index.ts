export { cleanUpPhotos } from './clean-up.ts';
export { addContentPicture } from './content-pictures.ts';
export { Photos, type Photo } from './entities.ts';
export { fileKeysOf } from './photo-files.ts';
export { preparePostPhotos, presentPostedPhoto, type PostedPhoto } from './posted-photos.ts';
export { avatarUrl, mediaLinks, presentPhoto, reviewLinks, type MediaLink } from './presenter.ts';
export { photoRoutes } from './routes.ts';
export { discardPhotos, assignPhotos } from './usage.ts';
