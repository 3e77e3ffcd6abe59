export { PostScreen as default } from '@/lazy-screens';
