export { TogetherScreen as default } from '@/lazy-screens';
