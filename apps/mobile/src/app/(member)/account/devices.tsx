export { DevicesScreen as default } from '@/lazy-screens';
