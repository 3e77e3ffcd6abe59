export { Follows } from './entities.ts';
export { PERSON_COLUMNS } from './queries.ts';
export { followRoutes } from './routes.ts';
