export { Quotes } from './entities.ts';
export { quoteRoutes } from './routes.ts';
