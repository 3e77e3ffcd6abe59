export { FollowingScreen as default } from '@/lazy-screens';
