export { entriesSeenBy, type EntryRow } from './queries.ts';
export { inboxRoutes } from './routes.ts';
