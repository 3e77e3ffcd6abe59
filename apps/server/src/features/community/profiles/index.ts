export { Goals } from './entities.ts';
export { profileRoutes } from './routes.ts';
