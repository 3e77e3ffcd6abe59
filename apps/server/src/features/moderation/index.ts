export { ListedWords, ModerationLog, Reports } from './entities.ts';
export { closeReportsOfDeleted } from './reports.ts';
export { moderationRoutes } from './routes.ts';
export { createWordScreen } from './word-list.ts';
