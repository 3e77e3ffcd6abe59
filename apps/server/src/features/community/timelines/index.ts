export { deliverAuthor, deliverPost, withdrawAuthor } from './delivery.ts';
export { Timelines } from './entities.ts';
