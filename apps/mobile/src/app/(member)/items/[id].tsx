export { ItemScreen as default } from '@/lazy-screens';
