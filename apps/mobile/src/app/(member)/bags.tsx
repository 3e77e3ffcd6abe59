export { BagsScreen as default } from '@/lazy-screens';
