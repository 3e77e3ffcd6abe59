export { closeAccount } from './close.ts';
export { purgeDeletedAccounts } from './purge.ts';
export { accountDeletionRoutes } from './routes.ts';
