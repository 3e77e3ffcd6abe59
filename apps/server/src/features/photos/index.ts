export { cleanUpPhotos } from './clean-up.ts';
export { Photos } from './entities.ts';
export { photoRoutes } from './routes.ts';
