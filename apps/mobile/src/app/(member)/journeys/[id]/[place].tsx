export { JourneyLinkScreen as default } from '@/lazy-screens';
