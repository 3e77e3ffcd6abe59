export { TappedPushScreen as default } from '@/lazy-screens';
