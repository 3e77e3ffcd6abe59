export { removeComment, setCommentState } from './actions.ts';
export { Comments } from './entities.ts';
export { seenComment } from './queries.ts';
export { commentRoutes } from './routes.ts';
