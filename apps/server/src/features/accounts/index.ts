export { findOrCreateAccount } from './actions.ts';
export { Users, type UserRow } from './entities.ts';
export { presentAccount } from './presenter.ts';
export type { Account } from './queries.ts';
export { accountRoutes } from './routes.ts';
