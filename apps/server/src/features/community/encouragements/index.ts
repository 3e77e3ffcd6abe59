export { Encouragements } from './entities.ts';
export { encouragementRoutes } from './routes.ts';
