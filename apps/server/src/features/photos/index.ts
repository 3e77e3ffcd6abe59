export { cleanUpPhotos } from './clean-up.ts';
export { Photos } from './entities.ts';
export { preparePostPhotos, presentPostedPhoto, type PostedPhoto } from './posted-photos.ts';
export { avatarUrl, mediaLinks, reviewLinks, type MediaLink } from './presenter.ts';
export { photoRoutes } from './routes.ts';
export { discardPhotos, usePhotos } from './usage.ts';
