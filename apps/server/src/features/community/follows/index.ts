export { Follows } from './entities.ts';
export { isFollowing } from './queries.ts';
export { followRoutes } from './routes.ts';
