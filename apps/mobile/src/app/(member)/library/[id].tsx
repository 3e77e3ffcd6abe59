export { ContentScreen as default } from '@/lazy-screens';
