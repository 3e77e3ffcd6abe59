export { ListedWords, ModerationLog, Reports } from './entities.ts';
export { moderationRoutes } from './routes.ts';
export { screenByWordList } from './word-list.ts';
