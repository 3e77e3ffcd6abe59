export { LibraryScreen as default } from '@/lazy-screens';
