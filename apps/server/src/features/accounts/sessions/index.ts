export { labelOf } from './device-label.ts';
export { Sessions } from './entities.ts';
export { sessionRoutes } from './routes.ts';
export { purgeSessions, resumeSession, startSession } from './sessions.ts';
