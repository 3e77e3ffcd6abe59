export { ListedWords, ModerationLog, Reports, SuspendedAddresses } from './entities.ts';
export { closeReportsOfDeleted } from './reports.ts';
export { moderationRoutes } from './routes.ts';
export {
  leaveSuspension,
  purgeSuspendedAddresses,
  resumeSuspension,
} from './suspended-addresses.ts';
export { createWordScreen } from './word-list.ts';
