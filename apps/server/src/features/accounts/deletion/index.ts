export { closeAccount } from './close.ts';
export { deleteAccountRows, purgeDeletedAccounts } from './purge.ts';
export { accountDeletionRoutes } from './routes.ts';
