export { FollowersScreen as default } from '@/lazy-screens';
