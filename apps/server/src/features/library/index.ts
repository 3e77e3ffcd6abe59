export { announceNews } from './actions.ts';
export { Content, Seeds } from './entities.ts';
export { contentRoutes } from './routes.ts';
export { seedStarterArticles } from './starter/seed.ts';
