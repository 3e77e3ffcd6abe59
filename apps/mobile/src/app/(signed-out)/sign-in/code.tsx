export { CodeScreen as default } from '@/lazy-screens';
