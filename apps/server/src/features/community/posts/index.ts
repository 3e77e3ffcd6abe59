export { removePost, setPostState } from './actions.ts';
export { writingLimit } from './bursts.ts';
export { Posts } from './entities.ts';
export { presentPost } from './presenter.ts';
export { postColumns, refuseResponse, requireSeenPost, type SeenPost } from './queries.ts';
export { postsForReview } from './review.ts';
export { postRoutes } from './routes.ts';
