export { JourneysScreen as default } from '@/lazy-screens';
