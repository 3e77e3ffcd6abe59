export { removePost, setPostState } from './actions.ts';
export { slowBursts, type WritingLimit } from './bursts.ts';
export { Posts } from './entities.ts';
export { presentPost } from './presenter.ts';
export {
  noSuchPost,
  POST_COLUMNS,
  requireSeenPost,
  respondingTo,
  type SeenPost,
} from './queries.ts';
export { postsForReview } from './review.ts';
export { postRoutes } from './routes.ts';
