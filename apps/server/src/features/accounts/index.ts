export { findOrCreateAccount } from './actions.ts';
export { Users, WANTS_WEEKLY_MAIL, type UserRow } from './entities.ts';
export { presentAccount } from './presenter.ts';
export { getAccount, lockAccount, type Account } from './queries.ts';
export { accountRoutes } from './routes.ts';
