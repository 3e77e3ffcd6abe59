export { purgeDeletedAccounts } from './purge.ts';
export { accountDeletionRoutes } from './routes.ts';
