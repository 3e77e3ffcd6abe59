export { entriesSeenBy, INTERACTION_KINDS, type EntryRow } from './queries.ts';
export { inboxRoutes } from './routes.ts';
