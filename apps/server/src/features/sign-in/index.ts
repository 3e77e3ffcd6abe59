export { SignIns } from './entities.ts';
export { purgeSignIns } from './queries.ts';
export { signInRoutes } from './routes.ts';
