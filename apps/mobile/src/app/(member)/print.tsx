export { PrintScreen as default } from '@/lazy-screens';
