export { CategoryScreen as default } from '@/lazy-screens';
