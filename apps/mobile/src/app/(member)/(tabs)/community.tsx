export { FeedScreen as default } from '@/lazy-screens';
